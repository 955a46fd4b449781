import {screen} from '@testing-library/react-native';
import {launchApp} from './renderApp';
import {createFeedServices} from './sessions';

/** Launches the app on a phone that `createFeedServices(options)` prepared. */
export async function renderPatrol(options) {
  const {backend, device, feed, stopServices} = await createFeedServices(options);
  stopServices();
  launchApp(device);
  await screen.findByLabelText('More');
  return {backend, device, feed};
}

export function findVerdict(name) {
  return screen.findByRole('heading', {name});
}
