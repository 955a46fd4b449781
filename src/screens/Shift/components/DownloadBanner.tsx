import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../../components/Banner';
import {Button} from '../../../components/Button';
import {useServices} from '../../../context/ServicesContext';
import {useAppSelector} from '../../../hooks/useAppSelector';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {getFailureMessage} from '../../../i18n/getFailureMessage';
import {selectIsOnline} from '../../../redux/slices/syncSlice';

/** Offline mode, a failed download, or the progress of the first one. */
export function DownloadBanner(): ReactElement | null {
  const {t} = useTranslation();
  const isOnline = useAppSelector(selectIsOnline);
  const {cachedAt, receivedRowCount} = useAppSelector(state => state.sync.download);
  const failure = useAppSelector(state => state.sync.status.downloadFailure);
  const [retryDownload, isRetrying] = useAsyncAction(useServices().syncService.downloadChanges);

  if (!isOnline) {
    return (
      <Banner
        tone="warning"
        icon="cloud-off-outline"
        title={t('shift.offlineMode')}
        message={cachedAt ? t('shift.offlineWithData') : t('shift.offlineWithoutData')}
      />
    );
  }
  if (failure) {
    return (
      <Banner
        tone="warning"
        icon="cloud-alert"
        title={t('sync.downloadFailed')}
        message={getFailureMessage(t, failure)}>
        <Button
          variant="secondary"
          label={t('common.tryAgain')}
          onPress={retryDownload}
          isLoading={isRetrying}
        />
      </Banner>
    );
  }
  if (!cachedAt) {
    return (
      <Banner
        tone="accent"
        icon="cloud-download"
        title={t('sync.downloading')}
        message={t('sync.downloadProgress', {count: receivedRowCount})}
      />
    );
  }
  return null;
}
