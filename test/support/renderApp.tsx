import {render, screen} from '@testing-library/react-native';
import {TextInput} from 'react-native';
import {App} from '../../src/App';
import {createTestServices} from './testServices';

/** Renders the whole app on `device`. */
export function launchApp(device) {
  render(<App capabilities={{...device, SheetTextInput: TextInput}} />);
}

export function restartApp(device) {
  screen.unmount();
  launchApp(device);
}

/**
 * Launches the app on a phone that `createTestServices(options)` prepared. `options.prepare`
 * receives those services before the launch.
 */
export async function renderApp({prepare, ...options} = {}) {
  const services = await createTestServices(options);
  await prepare?.(services);
  services.stopServices();
  launchApp(services.device);
  await screen.findByLabelText('More');
  return {backend: services.backend, device: services.device, database: services.database};
}
