import {screen} from '@testing-library/react-native';
import {renderGate} from '../support/renderGate';

it('check 9: CODE1 shows Admit, and a second scan shows Already Used', async () => {
  const {showPass, removePass} = await renderGate();

  await showPass('CODE1');
  expect(await screen.findByRole('heading', {name: 'Admit'})).toBeOnTheScreen();

  await removePass();
  await showPass('CODE1');
  expect(await screen.findByRole('heading', {name: 'Already Used'})).toBeOnTheScreen();
});
