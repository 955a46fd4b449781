import {DATE_ORDERS, type DateOrder} from '@curbmark/domain/imports';
import {addCalendarDays, getLocalDate} from '@curbmark/domain/time';
import {isExists} from 'date-fns/isExists';
import {parseISO} from 'date-fns/parseISO';
import memoize from 'lodash/memoize';
import {getCellText, type Cell} from '../files/cells';
import {Problem} from '../problems';

const MAX_DATE_LENGTH = 60;
/** Day 0 of Excel's date serial numbers, for dates after February 1900. */
const EXCEL_EPOCH = '1899-12-30';

/** Databases export a whole day as 00:00 or 23:59, so such a date stays as written. */
const INSTANT = /^(\d{4}-\d\d-\d\d)[T ](?!00:00|23:59)([\d:.]+) ?(Z|UTC|[+-]\d\d(?::?\d\d)?)$/;
const WEEKDAY_PREFIX = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,? /;
const TIME_SUFFIX = /(t|,? )\d{1,2}:\d\d[\d:.]* ?([ap]\.? ?m\.?)? ?(z|utc|[+-]\d\d(:?\d\d)?)?$/;

const MONTH_NAMES = ['en', 'es'].flatMap(locale => {
  const {format} = new Intl.DateTimeFormat(locale, {month: 'long'});
  return Array.from({length: 12}, (_value, monthIndex) =>
    format(new Date(2000, monthIndex)).toLowerCase(),
  );
});

function parseMonth(text: string): number {
  if (/^\d{1,2}$/.test(text)) {
    return Number(text);
  }
  const index = MONTH_NAMES.findIndex(name => text.length >= 3 && name.startsWith(text));
  return index === -1 ? NaN : (index % 12) + 1;
}

/** A two-digit year is in this century, so that 12/31/99 means "no expiry". */
function createDate(yearText: string, monthText: string, dayText: string): string | undefined {
  const year = yearText.padStart(4, '20');
  const month = parseMonth(monthText);
  const day = /^(\d{1,2})(st|nd|rd|th)?$/.exec(dayText)?.[1] ?? '';
  return /^(\d\d){1,2}$/.test(yearText) && isExists(Number(year), month - 1, Number(day))
    ? `${year}-${String(month).padStart(2, '0')}-${day.padStart(2, '0')}`
    : undefined;
}

/** `dateOrder` matters only when both the day and the month are numbers before the year. */
function parseDate(text: string, dateOrder: DateOrder): string | undefined {
  if (text.length > MAX_DATE_LENGTH) {
    return undefined;
  }
  if (/^[2-7]\d{4}([.,]\d+)?$/.test(text)) {
    return addCalendarDays(EXCEL_EPOCH, parseInt(text, 10));
  }
  const [first = '', second = '', third = '', ...extraParts] = text
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .replace(WEEKDAY_PREFIX, '')
    .replace(TIME_SUFFIX, '')
    .replace(/^((?:19|20)\d\d)(\d\d)(\d\d)$/, '$1-$2-$3')
    .split(/ de |[ ,./\u2010-\u2015-]+/)
    .filter(Boolean);
  if (extraParts.length > 0) {
    return undefined;
  }
  if (/^\d{4}$/.test(first)) {
    return createDate(first, second, third);
  }
  const isMonthFirst = /^\D/.test(first) || (/^\d/.test(second) && dateOrder === 'monthFirst');
  return isMonthFirst ? createDate(third, first, second) : createDate(third, second, first);
}

function parseInstant(text: string): string | null {
  return INSTANT.test(text)
    ? parseISO(text.replace(INSTANT, '$1T$2$3').replace('UTC', 'Z')).toJSON()
    : null;
}

/** Returns the first date that is valid in only one order. */
function findOrderEvidence(cells: Cell[]): {dateOrder: DateOrder; text: string} | undefined {
  for (const text of new Set(cells.map(getCellText))) {
    const [dateOrder, otherOrder] = DATE_ORDERS.filter(order => parseDate(text, order));
    if (dateOrder && !otherOrder) {
      return {dateOrder, text};
    }
  }
  return undefined;
}

/**
 * A spreadsheet that expects the other order converts 01/04/2027 to the wrong date, and leaves
 * 31/12/2027 as text. None of the dates that it converts has a day above 12.
 */
function listSwappableDates(cells: Cell[]): string[] {
  const dates = cells.flatMap(cell =>
    typeof cell === 'object' && cell.kind === 'date' ? cell.text : [],
  );
  return dates.every(date => Number(date.slice(8)) <= 12)
    ? dates.filter(date => date.slice(5, 7) !== date.slice(8))
    : [];
}

/** `dateCells` are those of all date columns: one such as 12/31/2027 fixes the order for all. */
export function createDateReader(
  dateCells: Cell[],
  {dateOrder, timeZone}: {dateOrder?: DateOrder; timeZone: string},
): (cell: Cell) => string | Problem {
  const evidence = findOrderEvidence(dateCells);
  const swappedDates = new Set(evidence && listSwappableDates(dateCells));

  const readDateText = memoize((text: string): string | Problem => {
    if (evidence && swappedDates.has(text)) {
      return new Problem('convertedDate', {otherValue: evidence.text});
    }
    const instant = parseInstant(text);
    if (instant) {
      return getLocalDate(instant, timeZone);
    }
    if (dateOrder) {
      return parseDate(text, dateOrder) ?? new Problem('invalidDate');
    }
    const [date, otherDate] = new Set(DATE_ORDERS.flatMap(order => parseDate(text, order) ?? []));
    if (!date) {
      return new Problem('invalidDate');
    }
    if (evidence) {
      return (
        parseDate(text, evidence.dateOrder) ??
        new Problem('mixedDateOrders', {otherValue: evidence.text})
      );
    }
    return otherDate ? new Problem('ambiguousDate') : date;
  });
  return cell => readDateText(getCellText(cell));
}
