import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {SyncBadge} from '../../components/SyncBadge';
import {MoreMenu} from './components/MoreMenu';

export function OffShiftMenuScreen(): ReactElement {
  const {t} = useTranslation();
  return (
    <Screen header={<ScreenHeader title={t('more.title')} trailing={<SyncBadge />} />}>
      <MoreMenu />
    </Screen>
  );
}
