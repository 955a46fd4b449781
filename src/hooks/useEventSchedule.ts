import type {Event} from '@curbmark/domain/event';
import {getLocalDate} from '@curbmark/domain/time';
import {useTranslation} from 'react-i18next';
import {useFormatter} from '../context/LocaleContext';
import {useTimeZone} from './useTimeZone';
import {useToday} from './useToday';

/** Returns a function that formats an event's times, such as "Today, 6:00 PM to 11:00 PM". */
export function useEventSchedule(): (event: Event) => string {
  const {t} = useTranslation();
  const {formatDate, formatRecentTime, formatTime} = useFormatter();
  const timeZone = useTimeZone();
  const today = useToday();

  return ({startsAt, endsAt}) => {
    const date = getLocalDate(startsAt, timeZone);
    return t('entry.schedule', {
      date: date === today ? t('common.today') : formatDate(date),
      start: formatTime(startsAt),
      end: formatRecentTime(endsAt, new Date(startsAt)),
    });
  };
}
