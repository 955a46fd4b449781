import {MINUTE_MS} from '@curbmark/domain/time';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../../components/Banner';
import {Button} from '../../../components/Button';
import {useFormatter} from '../../../context/LocaleContext';
import {useServices} from '../../../context/ServicesContext';
import {useAppSelector} from '../../../hooks/useAppSelector';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useCurrentTime} from '../../../hooks/useCurrentTime';
import {getFailureMessage} from '../../../i18n/getFailureMessage';
import {selectIsOnline} from '../../../redux/slices/syncSlice';

/** Says whether the phone can decide scans without the server. */
export function PassListBanner(): ReactElement {
  const {t} = useTranslation();
  const {formatRecentTime} = useFormatter();
  const now = useCurrentTime(MINUTE_MS);
  const {download, status} = useAppSelector(state => state.sync);
  const failure = useAppSelector(selectIsOnline) ? status.downloadFailure : {code: 'offline'};
  const [downloadList, isDownloading] = useAsyncAction(useServices().syncService.downloadChanges);

  if (download.cachedAt) {
    return (
      <Banner
        tone="success"
        icon="cloud-check"
        title={t('entry.passList.downloaded')}
        message={t('entry.passList.worksOffline', {time: formatRecentTime(download.cachedAt, now)})}
      />
    );
  }
  if (!failure) {
    return (
      <Banner
        tone="accent"
        icon="cloud-download"
        title={t('entry.passList.downloading')}
        message={t('sync.downloadProgress', {count: download.receivedRowCount})}
      />
    );
  }
  return (
    <Banner
      tone="warning"
      icon="cloud-alert"
      title={t('entry.passList.missing')}
      message={getFailureMessage(t, failure)}>
      <Button
        variant="secondary"
        label={t('common.tryAgain')}
        isLoading={isDownloading}
        onPress={downloadList}
      />
    </Banner>
  );
}
