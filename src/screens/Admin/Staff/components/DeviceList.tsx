import type {Device} from '@curbmark/domain/device';
import {MINUTE_MS} from '@curbmark/domain/time';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {CardList} from '../../../../components/CardList';
import {EmptyState} from '../../../../components/EmptyState';
import {IconButton} from '../../../../components/IconButton';
import {ListRow} from '../../../../components/ListRow';
import {QueryView} from '../../../../components/QueryView';
import {ConfirmSheet} from '../../../../components/sheets/ConfirmSheet';
import {StatusPill} from '../../../../components/StatusPill';
import {useFormatter} from '../../../../context/LocaleContext';
import {useAsyncAction} from '../../../../hooks/useAsyncAction';
import {useCurrentTime} from '../../../../hooks/useCurrentTime';
import {useSession} from '../../../../hooks/useSession';
import {joinParts} from '../../../../i18n/joinParts';
import {
  useListDevicesQuery,
  useSignOutDeviceMutation,
} from '../../../../redux/endpoints/staffEndpoints';

export function DeviceList(): ReactElement {
  const {t} = useTranslation();
  const {formatRecentTime} = useFormatter();
  const session = useSession();
  const now = useCurrentTime(MINUTE_MS);
  const query = useListDevicesQuery();
  const [requestSignOut] = useSignOutDeviceMutation();
  const [selectedId, setSelectedId] = useState<string | null>(null);

  const [signOutDevice, isSigningOut] = useAsyncAction(async (deviceId: string) => {
    await requestSignOut(deviceId).unwrap();
    setSelectedId(null);
  });

  function renderTrailing({id: deviceId, isSignedIn}: Device): ReactElement {
    if (deviceId === session.deviceId) {
      return <StatusPill tone="accent" icon="cellphone" label={t('staff.thisDevice')} />;
    }
    if (!isSignedIn) {
      return <StatusPill tone="neutral" icon="logout" label={t('staff.signedOut')} />;
    }
    return (
      <IconButton
        icon="logout"
        color="danger"
        label={t('staff.signOut.action', {deviceId})}
        onPress={() => setSelectedId(deviceId)}
      />
    );
  }

  function renderDevice(device: Device): ReactElement {
    const lastSyncText = device.lastSyncAt
      ? t('staff.lastSync', {time: formatRecentTime(device.lastSyncAt, now)})
      : t('staff.neverSynced');
    return (
      <ListRow
        title={device.id}
        titleVariant="mono"
        subtitle={joinParts([device.officerName, device.model, lastSyncText], '\n')}
        trailing={renderTrailing(device)}
      />
    );
  }

  return (
    <>
      <QueryView query={query}>
        {devices => (
          <CardList
            items={devices}
            renderRow={renderDevice}
            emptyState={
              <EmptyState
                icon="cellphone"
                title={t('staff.noDevicesTitle')}
                message={t('staff.noDevicesMessage')}
              />
            }
          />
        )}
      </QueryView>
      {selectedId !== null && (
        <ConfirmSheet
          title={t('staff.signOut.title', {deviceId: selectedId})}
          message={t('staff.signOut.message')}
          confirmAction={{
            label: t('staff.signOut.confirm'),
            variant: 'danger',
            onPress: () => signOutDevice(selectedId),
            isLoading: isSigningOut,
          }}
          onClose={() => setSelectedId(null)}
        />
      )}
    </>
  );
}
