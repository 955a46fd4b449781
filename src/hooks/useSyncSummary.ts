import {useTranslation} from 'react-i18next';
import type {StatusPillProps} from '../components/StatusPill';
import {useGetOutboxCountsQuery} from '../redux/endpoints/syncEndpoints';
import {selectCachedAt, selectIsOnline} from '../redux/slices/syncSlice';
import {useAppSelector} from './useAppSelector';

export interface SyncSummaryOptions {
  /** Says "Live" instead of "Synced" while the socket is connected. */
  isConnectionShown?: boolean;
}

/** The most important fact about sync, or null while the outbox is being counted. */
export function useSyncSummary({
  isConnectionShown,
}: SyncSummaryOptions = {}): StatusPillProps | null {
  const {t} = useTranslation();
  const isOnline = useAppSelector(selectIsOnline);
  const hasData = useAppSelector(state => selectCachedAt(state) !== null);
  const {downloadFailure, isSocketConnected} = useAppSelector(state => state.sync.status);
  const {data: counts} = useGetOutboxCountsQuery();

  if (!counts) {
    return null;
  }
  if (counts.pendingCount > 0) {
    const label = t('sync.pendingCount', {count: counts.pendingCount});
    return counts.errorCount > 0
      ? {label, tone: 'danger', icon: 'cloud-alert'}
      : {label, tone: 'warning', icon: isOnline ? 'cloud-upload' : 'cloud-off-outline'};
  }
  if (!isOnline) {
    return {label: t('sync.offline'), tone: 'neutral', icon: 'cloud-off-outline'};
  }
  if (downloadFailure) {
    return {label: t('sync.notUpdated'), tone: 'warning', icon: 'cloud-alert'};
  }
  if (!hasData) {
    return {label: t('sync.syncing'), tone: 'accent', icon: 'cloud-download'};
  }
  if (isConnectionShown && isSocketConnected) {
    return {label: t('sync.live'), tone: 'success', icon: 'access-point'};
  }
  return {label: t('sync.states.synced'), tone: 'success', icon: 'cloud-check'};
}
