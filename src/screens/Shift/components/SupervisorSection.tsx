import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ListRow} from '../../../components/ListRow';
import {RowGroup} from '../../../components/RowGroup';
import {SetupChecklist} from '../../Admin/Setup/SetupChecklist';

export function SupervisorSection(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <SetupChecklist />
      <RowGroup>
        <ListRow
          icon="view-grid"
          title={t('admin.open')}
          subtitle={t('admin.openHint')}
          onPress={() => navigation.navigate('OffShiftMenu')}
        />
      </RowGroup>
    </>
  );
}
