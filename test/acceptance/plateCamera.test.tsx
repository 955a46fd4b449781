import {screen} from '@testing-library/react-native';
import {renderApp} from '../support/renderApp';
import {checkPlate, pressButton} from '../support/screenActions';

it('check 8: with the camera denied, the prompt appears and manual entry still works', async () => {
  const {device} = await renderApp();
  device.permissions.setPermission('camera', false);

  await pressButton('Camera');
  await pressButton('Open settings');

  expect(screen.getByText('Camera access is off')).toBeOnTheScreen();
  expect(device.permissions.settingsOpenCount.getValue()).toBe(1);
  await pressButton('Back');
  await checkPlate('ABC123');
  expect(await screen.findByText('Not paid')).toBeOnTheScreen();
});
