import {addCalendarDays, addDuration, getLocalDate, getStartOfDate} from '@curbmark/domain/time';
import type {Database} from '../database/schema';
import {getSettings} from '../settings/queries';

const LAST_DATE = '9999-12-31';

export interface OperatorCalendar {
  timeZone: string;
  today: string;
}

/** Uses UTC until a supervisor has set the time zone. */
export async function getOperatorCalendar(
  database: Database,
  now: Date,
): Promise<OperatorCalendar> {
  const timeZone = (await getSettings(database)).timeZone ?? 'UTC';
  return {timeZone, today: getLocalDate(now, timeZone)};
}

/** Returns the last millisecond of `date` in `timeZone` as a UTC ISO string. */
export function getEndOfDate(date: string, timeZone: string): string {
  // The day after LAST_DATE has no four-digit year.
  if (date === LAST_DATE) {
    return `${LAST_DATE}T23:59:59.999Z`;
  }
  return addDuration(getStartOfDate(addCalendarDays(date, 1), timeZone), -1);
}
