import {getLocalDate, getStartOfDate, isTimeZone} from '@curbmark/domain/time';
import {createFormatter} from '../../src/i18n/formatter';

const timeZone = 'America/Los_Angeles';

/** Runs once on Node's Intl and once on the polyfills that the phone uses. */
export function defineTimeZoneTests() {
  it.each([
    ['2027-01-09T07:59:59Z', timeZone, '2027-01-08'],
    ['2027-01-09T08:00:00Z', timeZone, '2027-01-09'],
    ['2027-07-09T07:00:00Z', timeZone, '2027-07-09'],
    ['2027-01-09T03:29:00Z', 'America/St_Johns', '2027-01-08'],
    ['2027-01-08T14:00:00Z', 'Pacific/Guam', '2027-01-09'],
    ['2027-01-08T23:59:00Z', 'UTC', '2027-01-08'],
  ])('dates %s in %s as %s', (instant, zone, expectedDate) => {
    expect(getLocalDate(instant, zone)).toBe(expectedDate);
  });

  it.each([
    ['2027-03-14', '2027-03-14T08:00:00.000Z'],
    ['2027-03-15', '2027-03-15T07:00:00.000Z'],
  ])('starts %s at %s across a daylight-saving change', (date, expectedInstant) => {
    expect(getStartOfDate(date, timeZone)).toBe(expectedInstant);
  });

  it('rejects an unknown time zone', () => {
    expect(isTimeZone('America/Alder_Bay')).toBe(false);
  });

  it("formats an instant in the operator's time zone", () => {
    const {formatDateTime} = createFormatter({language: 'en', timeZone, currency: 'USD'});

    expect(formatDateTime('2027-01-08T21:30:00Z')).toBe('Jan 8, 2027, 1:30\u00a0PM');
  });

  it.each(['en', 'es'])('formats an amount in language %s', language => {
    const {formatAmount} = createFormatter({language, timeZone, currency: 'USD'});

    expect(formatAmount('1035.00')).toBe('$1,035.00');
  });
}
