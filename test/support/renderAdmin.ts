import {fireEvent, screen} from '@testing-library/react-native';
import {SUPERVISOR} from '../../dev/seed/testLogins';
import {renderApp} from './renderApp';
import {pressButton} from './screenActions';

/** Launches the app as a supervisor without a shift, and presses `tileName` in Admin. */
export async function renderAdmin(tileName, options = {}) {
  const app = await renderApp({officer: SUPERVISOR, syncMode: null, ...options});
  await pressButton(/Open Admin/);
  await pressButton(tileName);
  const listRecords = table => app.backend.database.selectFrom(table).selectAll().execute();
  return {...app, listRecords};
}

export async function saveForm() {
  await pressButton('Save');
  await screen.findByText('Saved.');
}

/** Chooses the option with `value` in a PickerField. */
export async function pickValue(label, value) {
  fireEvent(await screen.findByLabelText(label), 'valueChange', value);
}
