import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ListRow} from '../../../components/ListRow';
import {RowGroup} from '../../../components/RowGroup';
import {useAppSelector} from '../../../hooks/useAppSelector';
import {useLastSyncText} from '../../../hooks/useLastSyncText';
import {useSession} from '../../../hooks/useSession';
import {selectHasOpenShift} from '../../../redux/slices/shiftSlice';
import {AdminGrid} from '../../Admin/components/AdminGrid';
import {SetupChecklist} from '../../Admin/Setup/SetupChecklist';
import {ChangeZoneRow} from './ChangeZoneRow';
import {PasskeysRow} from './PasskeysRow';
import {PrinterSetupRow} from './PrinterSetupRow';
import {SignOutRow} from './SignOutRow';

export function MoreMenu(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isSupervisor = useSession().officer.role === 'supervisor';
  const hasOpenShift = useAppSelector(selectHasOpenShift);
  const lastSyncText = useLastSyncText('sync.lastSync');
  return (
    <>
      {isSupervisor && hasOpenShift && <SetupChecklist />}
      {isSupervisor && <AdminGrid />}
      <RowGroup>
        {hasOpenShift && <ChangeZoneRow />}
        <ListRow
          icon="cloud-sync"
          title={t('sync.title')}
          subtitle={lastSyncText}
          onPress={() => navigation.navigate('SyncStatus')}
        />
        <PrinterSetupRow />
        <PasskeysRow />
        <ListRow
          icon="cog"
          title={t('more.settings.title')}
          subtitle={t('more.settings.summary')}
          onPress={() => navigation.navigate('Settings')}
        />
        <SignOutRow />
      </RowGroup>
    </>
  );
}
