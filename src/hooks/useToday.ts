import {getLocalDate, MINUTE_MS} from '@curbmark/domain/time';
import {useCurrentTime} from './useCurrentTime';
import {useTimeZone} from './useTimeZone';

/** The current date (YYYY-MM-DD) in the operator's time zone. */
export function useToday(): string {
  return getLocalDate(useCurrentTime(MINUTE_MS), useTimeZone());
}
