import type {Event} from '@curbmark/domain/event';
import {addCalendarDays, getInstantAt, getLocalDate, getLocalDateTime} from '@curbmark/domain/time';
import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {parseISO} from 'date-fns/parseISO';

/** Returns the time (HH:mm) of `instant` in `timeZone`. */
export function getLocalTime(instant: string, timeZone: string): string {
  return getLocalDateTime(instant, timeZone).slice(11, 16);
}

/** Returns `endsAt` at the same local time, moved by as many calendar days as the start moves. */
export function getShiftedEnd(
  {startsAt, endsAt}: Pick<Event, 'startsAt' | 'endsAt'>,
  newStartsAt: string,
  timeZone: string,
): string {
  const dayCount = differenceInCalendarDays(
    parseISO(getLocalDate(newStartsAt, timeZone)),
    parseISO(getLocalDate(startsAt, timeZone)),
  );
  const endDate = addCalendarDays(getLocalDate(endsAt, timeZone), dayCount);
  return getInstantAt(endDate, getLocalTime(endsAt, timeZone), timeZone);
}
