import {MINUTE_MS, SECOND_MS} from '@curbmark/domain/time';
import {screen} from '@testing-library/react-native';
import {createManualClock} from '../support/manualClock';
import {launchApp} from '../support/renderApp';
import {findVerdict, renderPatrol} from '../support/renderPatrol';
import {checkPlate} from '../support/screenActions';
import {createFeedServices} from '../support/sessions';

it('check 6: a pay-by-cell session until 14:00 shows Legal with its source at 13:30', async () => {
  await renderPatrol({sessions: [{}]});

  await checkPlate('ABC123');

  expect(await findVerdict('Legal')).toBeOnTheScreen();
  expect(screen.getByText('Pay-by-cell until 2:00 PM · 30 min left')).toBeOnTheScreen();
});

it('check 6: the same session shows Expired at 14:05', async () => {
  const {backend} = await renderPatrol({sessions: [{}]});
  backend.clock.advanceTime(35 * MINUTE_MS);

  await checkPlate('ABC123');

  expect(await findVerdict('Expired')).toBeOnTheScreen();
  expect(screen.getByText('Pay-by-cell ended 5 min ago')).toBeOnTheScreen();
});

it('check 6: an open card turns Expired by itself at 14:00, offline too', async () => {
  const {backend, device} = await renderPatrol({sessions: [{}]});
  device.network.networkType.setValue('offline');
  backend.clock.advanceTime(30 * MINUTE_MS - SECOND_MS);
  await checkPlate('ABC123');
  await screen.findByText('Pay-by-cell until 2:00 PM · 1 min left');

  backend.clock.advanceTime(SECOND_MS);

  expect(await findVerdict('Expired')).toBeOnTheScreen();
});

it.each([
  ['Legal', 10, 25],
  ['Expired', -10, 35],
])(
  'check 6: the card shows %s offline on a phone whose clock is off by %i minutes',
  async (verdict, clockErrorMin, elapsedMin) => {
    const {device, stopServices} = await createFeedServices({sessions: [{}]});
    stopServices();
    const phoneClock = createManualClock();
    phoneClock.advanceTime(clockErrorMin * MINUTE_MS);
    launchApp({...device, clock: phoneClock});
    await checkPlate('3RTB516');
    await screen.findByText('Live');
    device.network.networkType.setValue('offline');
    phoneClock.advanceTime(elapsedMin * MINUTE_MS);

    await checkPlate('ABC123');

    expect(await findVerdict(verdict)).toBeOnTheScreen();
  },
);
