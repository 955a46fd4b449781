import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {QueryView} from '../../../components/QueryView';
import {Screen} from '../../../components/Screen';
import {ScreenHeader} from '../../../components/ScreenHeader';
import {useGetSettingsQuery} from '../../../redux/endpoints/adminEndpoints';
import {ConnectionGate} from '../components/ConnectionGate';
import {SettingsForm} from './SettingsForm';

export function OperatorSettingsScreen(): ReactElement {
  const {t} = useTranslation();
  const query = useGetSettingsQuery();
  if (query.data) {
    return <SettingsForm settings={query.data} />;
  }
  return (
    <Screen header={<ScreenHeader title={t('admin.settings.title')} />}>
      <ConnectionGate>
        <QueryView query={query}>{() => null}</QueryView>
      </ConnectionGate>
    </Screen>
  );
}
