import {DOWNTOWN, RIVERSIDE, SETTINGS} from '../../dev/seed/town';
import {buildPermit} from '../../test/support/builders';
import {buildSession} from '../../test/support/sessionBuilders';
import {evaluatePlateStatus} from './plateStatus';

const NOW = '2027-01-08T13:30:00-08:00';

function evaluateAt(now, records) {
  const context = {zoneId: DOWNTOWN.id, timeZone: SETTINGS.timeZone, now: new Date(now)};
  return evaluatePlateStatus({sessions: [], permits: [], ...context, ...records});
}

describe('a session from noon to 14:00', () => {
  it.each([
    ['unpaid', '2027-01-08T11:59:59.999-08:00'],
    ['legal', '2027-01-08T12:00:00.000-08:00'],
    ['legal', '2027-01-08T13:59:59.999-08:00'],
    ['expired', '2027-01-08T14:00:00.000-08:00'],
    ['expired', '2027-01-09T02:00:00.000-08:00'],
    ['unpaid', '2027-01-09T02:00:00.001-08:00'],
  ])('is %s at %s', (verdict, now) => {
    expect(evaluateAt(now, {sessions: [buildSession()]}).verdict).toBe(verdict);
  });

  it('is legal in any zone', () => {
    expect(evaluateAt(NOW, {sessions: [buildSession({zoneId: RIVERSIDE.id})]}).verdict).toBe(
      'legal',
    );
  });

  it('counts as none when cancelled', () => {
    expect(evaluateAt(NOW, {sessions: [buildSession({cancelled: true})]}).verdict).toBe('unpaid');
  });
});

describe('a session from noon without an end', () => {
  it.each([
    ['legal', '2027-01-09T11:59:59.999-08:00'],
    ['expired', '2027-01-09T12:00:00.000-08:00'],
  ])('is %s at %s', (verdict, now) => {
    expect(evaluateAt(now, {sessions: [buildSession({endAt: null})]}).verdict).toBe(verdict);
  });
});

describe('a session that ends at the second 01:15 of the night that clocks go back', () => {
  const session = buildSession({
    startAt: '2027-11-07T06:30:00.000Z',
    endAt: '2027-11-07T09:15:00.000Z',
  });

  it.each([
    ['legal', '2027-11-07T00:00:00-07:00'],
    ['legal', '2027-11-07T01:45:00-07:00'],
    ['expired', '2027-11-07T01:15:00-08:00'],
  ])('is %s at %s', (verdict, now) => {
    expect(evaluateAt(now, {sessions: [session]}).verdict).toBe(verdict);
  });
});

describe('a permit', () => {
  it.each([
    ['2027-01-08', 'unpaid', '2026-12-31T23:59:59.999-08:00'],
    ['2027-01-08', 'legal', '2027-01-01T00:00:00.000-08:00'],
    ['2027-01-08', 'legal', '2027-01-08T23:59:59.999-08:00'],
    ['2027-01-08', 'expired', '2027-01-09T00:00:00.000-08:00'],
    ['2027-01-08', 'expired', '2027-02-07T23:59:59.999-08:00'],
    ['2027-01-08', 'unpaid', '2027-02-08T00:00:00.000-08:00'],
    // Days of 23 and of 25 hours.
    ['2027-03-14', 'legal', '2027-03-14T23:59:59.999-07:00'],
    ['2027-03-14', 'expired', '2027-03-15T00:00:00.000-07:00'],
    ['2027-11-07', 'legal', '2027-11-07T23:59:59.999-08:00'],
    ['2027-11-07', 'expired', '2027-11-08T00:00:00.000-08:00'],
  ])('from 2027-01-01 to %s is %s at %s', (validTo, verdict, now) => {
    expect(evaluateAt(now, {permits: [buildPermit({validTo})]}).verdict).toBe(verdict);
  });

  it('does not count in another zone', () => {
    expect(evaluateAt(NOW, {permits: [buildPermit({zoneIds: [RIVERSIDE.id]})]}).verdict).toBe(
      'unpaid',
    );
  });

  it('keeps a vehicle legal after its session has ended', () => {
    const sessions = [buildSession({endAt: '2027-01-08T21:00:00.000Z'})];

    expect(evaluateAt(NOW, {sessions, permits: [buildPermit()]}).verdict).toBe('legal');
  });
});

describe('the basis of the verdict', () => {
  const LATER_END = '2027-01-08T23:00:00.000Z';

  it('is the active session that ends last', () => {
    const longerSession = buildSession({endAt: LATER_END});

    expect(evaluateAt(NOW, {sessions: [buildSession(), longerSession]}).session).toBe(
      longerSession,
    );
  });

  it('is a session in this zone before a longer one elsewhere', () => {
    const sessions = [buildSession({zoneId: RIVERSIDE.id, endAt: LATER_END}), buildSession()];

    expect(evaluateAt(NOW, {sessions}).session.zoneId).toBe(DOWNTOWN.id);
  });

  it('is a permit for this zone before a session elsewhere', () => {
    const sessions = [buildSession({zoneId: RIVERSIDE.id})];

    expect(evaluateAt(NOW, {sessions, permits: [buildPermit()]}).basis).toBe('permit');
  });
});
