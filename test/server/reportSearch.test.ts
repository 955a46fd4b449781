import {randomUUID} from 'node:crypto';
import {OFFICER} from '../../dev/seed/testLogins';
import {startBackOffice} from '../support/backOffice';

const REPORTS = [
  {plate: 'TOWED', action: 'tow', reportedAt: '2027-01-06T20:00:00Z'},
  {
    plate: 'FREED',
    action: 'boot',
    reportedAt: '2027-01-07T20:00:00Z',
    releasedAt: '2027-01-07T22:00:00Z',
  },
  {plate: 'BOOTED', action: 'boot', reportedAt: '2027-01-08T20:00:00Z'},
];

async function startWithReports() {
  const {officer, supervisor} = await startBackOffice();
  for (const report of REPORTS) {
    await officer.post('/reports', {
      ...report,
      id: randomUUID(),
      state: 'CA',
      officerId: OFFICER.id,
    });
  }
  return async params => (await supervisor.get('/reports', {params})).data;
}

it.each([
  [{status: 'booted'}, 'BOOTED'],
  [{status: 'released'}, 'FREED'],
  [{status: 'towed'}, 'TOWED'],
  [{search: 'fr'}, 'FREED'],
])('filters reports by %j', async (params, expectedPlate) => {
  const searchReports = await startWithReports();

  expect((await searchReports(params)).reports).toMatchObject([{plate: expectedPlate}]);
});

it('pages through reports, newest first', async () => {
  const searchReports = await startWithReports();

  const firstPage = await searchReports({limit: 2});
  const lastPage = await searchReports({limit: 2, cursor: firstPage.cursor});

  expect(firstPage.reports).toMatchObject([{plate: 'BOOTED'}, {plate: 'FREED'}]);
  expect(lastPage).toMatchObject({reports: [{plate: 'TOWED'}], cursor: null});
});
