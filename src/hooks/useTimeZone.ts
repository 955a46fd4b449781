import {useAppSelector} from './useAppSelector';

/** The operator's time zone, or UTC until a supervisor has set one. */
export function useTimeZone(): string {
  return useAppSelector(state => state.sync.download.settings?.timeZone ?? 'UTC');
}
