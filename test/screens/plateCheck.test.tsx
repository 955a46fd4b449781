import {MINUTE_MS, SECOND_MS} from '@curbmark/domain/time';
import {fireEvent, screen} from '@testing-library/react-native';
import {ScrollView} from 'react-native';
import {createUserClient} from '../../dev/backend/clients';
import {SECOND_OFFICER} from '../../dev/seed/testLogins';
import {RIVERSIDE} from '../../dev/seed/town';
import {buildPermit, buildTicket} from '../support/builders';
import {findVerdict, renderPatrol} from '../support/renderPatrol';
import {checkPlate, fillField, pressButton, pressHardwareBack} from '../support/screenActions';
import {METER_FIELDS} from '../support/sessionBuilders';
import {failRequests, setStaleAfterMin, suspendRequests} from '../support/sessions';

describe('freshness', () => {
  it('shows the local verdict as cached while the server has not answered', async () => {
    const {device} = await renderPatrol({sessions: [{}]});
    suspendRequests(device);

    await checkPlate('ABC123');

    expect(await findVerdict('Legal')).toBeOnTheScreen();
    expect(screen.getByText('cached 1:30 PM')).toBeOnTheScreen();
  });

  it('says so when the server cannot be reached', async () => {
    const {device} = await renderPatrol();
    failRequests(device);

    await checkPlate('ABC123');

    expect(await screen.findByText('No answer · cached 1:30 PM')).toBeOnTheScreen();
  });

  it('stops saying Live when the phone goes offline', async () => {
    const {device} = await renderPatrol();
    await checkPlate('ABC123');
    await screen.findByText('Live');

    device.network.networkType.setValue('offline');

    expect(await screen.findByText('Offline · cached 1:30 PM')).toBeOnTheScreen();
  });

  it('stops saying Live when the last answer is old', async () => {
    const {backend, device} = await renderPatrol();
    await checkPlate('ABC123');
    await screen.findByText('Live');
    suspendRequests(device);

    backend.clock.advanceTime(MINUTE_MS);

    expect(await screen.findByText('cached 1:30 PM')).toBeOnTheScreen();
  });
});

describe('a payment after the last download', () => {
  it('turns an open card Legal in live mode', async () => {
    const {feed} = await renderPatrol();
    await checkPlate('ABC123');
    await screen.findByText('Live');

    await feed.postSessions({});

    expect(await findVerdict('Legal')).toBeOnTheScreen();
  });

  it('turns an open card Legal within 15 seconds in return-to-base mode', async () => {
    const {backend, feed} = await renderPatrol({syncMode: 'returnToBase'});
    await checkPlate('ABC123');
    await screen.findByText('Live');
    await feed.postSessions({});

    backend.clock.advanceTime(15 * SECOND_MS);

    expect(await findVerdict('Legal')).toBeOnTheScreen();
  });

  it('corrects the entry in Recent checks', async () => {
    const {feed} = await renderPatrol({syncMode: 'returnToBase'});
    await feed.postSessions({});
    await checkPlate('ABC123');
    await findVerdict('Legal');

    await pressButton('Clear');

    expect(await screen.findByText('Legal · 1:30 PM')).toBeOnTheScreen();
  });
});

it('counts a meter payment once the officer adds the space', async () => {
  await renderPatrol({sessions: [METER_FIELDS]});
  await checkPlate('ABC123');

  await pressButton('Add space');
  await fillField('Space number', '012');
  await pressButton('Check space');

  expect(await screen.findByText('Smart meter until 2:00 PM · 30 min left')).toBeOnTheScreen();
});

it('does not carry a space over to the next vehicle', async () => {
  await renderPatrol({sessions: [METER_FIELDS]});
  await checkPlate('ABC123');
  await pressButton('Add space');
  await fillField('Space number', '12');
  await pressButton('Check space');
  await findVerdict('Legal');

  await checkPlate('3RTB516');

  expect(await findVerdict('Not paid')).toBeOnTheScreen();
});

it('names a similar plate that has paid', async () => {
  await renderPatrol({sessions: [{plate: '5D0G210'}]});

  await checkPlate('5DOG210');

  expect(await screen.findByText(/^5D0G210 CA · Pay-by-cell until 2:00 PM/)).toBeOnTheScreen();
});

it('shows the code of an unmapped zone', async () => {
  await renderPatrol({sessions: [{zoneCode: '4190'}]});

  await checkPlate('ABC123');

  expect(await screen.findByText('12:00 PM to 2:00 PM · Zone code 4190')).toBeOnTheScreen();
});

it('names a stale feed', async () => {
  const {backend, feed} = await renderPatrol();
  await setStaleAfterMin(backend, feed, 10);
  backend.clock.advanceTime(11 * MINUTE_MS);

  await checkPlate('ABC123');

  expect(
    await screen.findByText('Nothing from Development feed key since 1:30 PM.'),
  ).toBeOnTheScreen();
});

it('marks a permit for another zone', async () => {
  const {backend} = await renderPatrol();
  await backend.database
    .insertInto('permits')
    .values(buildPermit({zoneIds: [RIVERSIDE.id]}))
    .execute();

  await checkPlate('ABC123');

  expect(await screen.findByText('Other zone')).toBeOnTheScreen();
});

it("lists another officer's ticket that is too old for the download", async () => {
  const {backend} = await renderPatrol({syncMode: 'returnToBase'});
  const secondOfficer = await createUserClient(backend, SECOND_OFFICER);
  await secondOfficer.post(
    '/tickets',
    buildTicket({officerId: SECOND_OFFICER.id, issuedAt: '2026-11-12T18:00:00Z'}),
  );
  await checkPlate('ABC123');

  await pressButton(/1 prior ticket/);

  expect(
    await screen.findByText('Nov 12, 2026, 10:00 AM 118 Main St · K7Q2-148'),
  ).toBeOnTheScreen();
});

it('clears the result on the Back button', async () => {
  await renderPatrol();
  await checkPlate('ABC123');
  await findVerdict('Not paid');

  pressHardwareBack();

  expect(await screen.findByText('Recent checks')).toBeOnTheScreen();
});

it('scrolls to the verdict of a recent check', async () => {
  await renderPatrol();
  await checkPlate('ABC123');
  await pressButton('Clear');
  ScrollView.prototype.scrollTo.mockClear();

  await pressButton(/ABC123/);

  await findVerdict('Not paid');
  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({y: 0, animated: false});
});

describe('after the check of a vehicle from another state', () => {
  beforeEach(async () => {
    await renderPatrol();
    fireEvent(await screen.findByLabelText('State'), 'valueChange', 'NV');
    await checkPlate('771WCX');
  });

  it('returns to the default state when the officer types over the plate', async () => {
    await fillField('Plate', 'A');
    await checkPlate('ABC123');

    expect(await screen.findByText('CA')).toBeOnTheScreen();
  });

  it('keeps the state when the officer corrects a character', async () => {
    await checkPlate('771WCK');

    expect(await screen.findByText('NV')).toBeOnTheScreen();
  });
});
