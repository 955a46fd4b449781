import {MINUTE_MS} from '@curbmark/domain/time';
import {useTranslation} from 'react-i18next';
import {useFormatter} from '../context/LocaleContext';
import {selectCachedAt} from '../redux/slices/syncSlice';
import {useAppSelector} from './useAppSelector';
import {useCurrentTime} from './useCurrentTime';

/** Fills the time of the last complete download into the translation at `key`. */
export function useLastSyncText(key: 'shift.dataUpdated' | 'sync.lastSync'): string {
  const {t} = useTranslation();
  const {formatRecentTime} = useFormatter();
  const cachedAt = useAppSelector(selectCachedAt);
  const now = useCurrentTime(MINUTE_MS);
  return cachedAt ? t(key, {time: formatRecentTime(cachedAt, now)}) : t('sync.neverSynced');
}
