import {buildScofflawEntry} from '../../test/support/builders';
import {buildReport, buildReportDraft} from '../../test/support/evidence';
import {evaluateBootEligibility, reportDraftSchema} from './report';

describe('evaluateBootEligibility', () => {
  it.each([
    ['eligible', 'a boot-eligible entry', buildScofflawEntry()],
    ['notEligible', 'another entry', buildScofflawEntry({bootEligible: false})],
    ['noBalance', 'a paid entry', buildScofflawEntry({amountDue: '0.00'})],
    ['noBalance', 'no entry', null],
  ])('returns %s for %s', (expected, description, entry) => {
    expect(evaluateBootEligibility(entry, [])).toBe(expected);
  });

  it.each([
    ['alreadyBooted', 'an unreleased boot', buildReport()],
    ['eligible', 'a released boot', buildReport({releasedAt: '2027-01-08T21:20:00.000Z'})],
    ['eligible', 'a tow', buildReport({action: 'tow'})],
  ])('returns %s after %s', (expected, description, report) => {
    expect(evaluateBootEligibility(buildScofflawEntry(), [report])).toBe(expected);
  });
});

describe('reportDraftSchema', () => {
  it('accepts a boot without a tow company', () => {
    expect(reportDraftSchema.safeParse(buildReportDraft()).success).toBe(true);
  });

  it('rejects a tow with a blank tow company', () => {
    const {error} = reportDraftSchema.safeParse(buildReportDraft({action: 'tow', towCompany: ' '}));

    expect(error.issues).toMatchObject([{path: ['towCompany']}]);
  });
});
