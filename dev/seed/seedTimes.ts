import {
  addCalendarDays,
  addDuration,
  getLocalDate,
  getStartOfDate,
  HOUR_MS,
} from '@curbmark/domain/time';
import {SETTINGS} from './town';

/** Returns `hour` o'clock in the town, `ageDays` before the date of `now`. */
export function getPastInstant(now: Date, ageDays: number, hour: number): string {
  const date = addCalendarDays(getLocalDate(now, SETTINGS.timeZone), -ageDays);
  return addDuration(getStartOfDate(date, SETTINGS.timeZone), hour * HOUR_MS);
}
