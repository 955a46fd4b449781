import {getLocalDate, MINUTE_MS} from '@curbmark/domain/time';
import {TZDate} from '@date-fns/tz';
import {format} from 'date-fns/format';
import {enUS} from 'date-fns/locale/en-US';
import {es} from 'date-fns/locale/es';
import {parseISO} from 'date-fns/parseISO';
import {LOCALE_TAGS, type Language} from './createI18n';
import {preventLineBreaks} from './preventLineBreaks';

const LOCALES = {
  en: {locale: enUS, shortDatePattern: 'MMM d'},
  es: {locale: es, shortDatePattern: 'd MMM'},
};

type Instant = Date | string;

export interface FormatterOptions {
  language: Language;
  timeZone: string;
  currency: string;
}

/** Instants are shown in the operator's time zone, whatever the phone is set to. */
export interface Formatter {
  /** 1:30 PM */
  formatTime(instant: Instant): string;
  /** Jan 8 */
  formatShortDate(instant: Instant): string;
  /** Jan 8, 2027, 1:30 PM */
  formatDateTime(instant: Instant): string;
  /** The time alone on the date of `now`; otherwise the short date and the time. */
  formatRecentTime(instant: Instant, now: Date): string;
  /** Jan 8, 2027, for a YYYY-MM-DD date. */
  formatDate(date: string): string;
  /** 1 h 30 min, rounded down to minutes. */
  formatDuration(durationMs: number): string;
  formatAmount(amount: string): string;
  formatCount(count: number): string;
}

export function createFormatter({language, timeZone, currency}: FormatterOptions): Formatter {
  const {locale, shortDatePattern} = LOCALES[language];
  const amountFormat = new Intl.NumberFormat(LOCALE_TAGS[language], {
    style: 'currency',
    currency,
    currencyDisplay: 'narrowSymbol',
    minimumFractionDigits: 2,
  });
  const countFormat = new Intl.NumberFormat(LOCALE_TAGS[language]);

  function formatInstant(instant: Instant, pattern: string): string {
    const text = format(new TZDate(new Date(instant), timeZone), pattern, {locale});
    return text.replace(/ [AP]M$/, preventLineBreaks);
  }

  return {
    formatTime: instant => formatInstant(instant, 'p'),
    formatShortDate: instant => formatInstant(instant, shortDatePattern),
    formatDateTime: instant => formatInstant(instant, 'PP, p'),
    formatRecentTime(instant, now) {
      const isToday = getLocalDate(instant, timeZone) === getLocalDate(now, timeZone);
      return formatInstant(instant, isToday ? 'p' : `${shortDatePattern}, p`);
    },
    formatDate: date => format(parseISO(date), 'PP', {locale}),
    formatDuration(durationMs) {
      const minutes = Math.floor(durationMs / MINUTE_MS);
      if (minutes < 120) {
        return `${minutes} min`;
      }
      const hours = `${Math.floor(minutes / 60)} h`;
      return minutes % 60 === 0 ? hours : `${hours} ${minutes % 60} min`;
    },
    formatAmount: amount => amountFormat.format(Number(amount)),
    formatCount: count => countFormat.format(count),
  };
}
