import {TZDate, tzOffset} from '@date-fns/tz';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Returns `instant` plus `durationMs` as a UTC ISO string. */
export function addDuration(instant: Date | string, durationMs: number): string {
  return new Date(new Date(instant).getTime() + durationMs).toISOString();
}

/** Returns the date and time (YYYY-MM-DD HH:mm:ss) of `instant` in `timeZone`. */
export function getLocalDateTime(instant: Date | string, timeZone: string): string {
  const offsetMs = tzOffset(timeZone, new Date(instant)) * MINUTE_MS;
  return addDuration(instant, offsetMs).slice(0, 19).replace('T', ' ');
}

/** Returns the calendar date (YYYY-MM-DD) of `instant` in `timeZone`. */
export function getLocalDate(instant: Date | string, timeZone: string): string {
  return getLocalDateTime(instant, timeZone).slice(0, 10);
}

export function addCalendarDays(date: string, dayCount: number): string {
  return addDuration(`${date}T00:00:00Z`, dayCount * DAY_MS).slice(0, 10);
}

/** Returns the instant of `date` (YYYY-MM-DD) and `time` (HH:mm) in `timeZone` as a UTC ISO string. */
export function getInstantAt(date: string, time: string, timeZone: string): string {
  const fields = new Date(`${date}T${time}:00Z`);
  const instant = new TZDate(
    fields.getUTCFullYear(),
    fields.getUTCMonth(),
    fields.getUTCDate(),
    fields.getUTCHours(),
    fields.getUTCMinutes(),
    timeZone,
  );
  return new Date(instant.getTime()).toISOString();
}

export function getStartOfDate(date: string, timeZone: string): string {
  return getInstantAt(date, '00:00', timeZone);
}

export function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', {timeZone});
    return true;
  } catch {
    return false;
  }
}
