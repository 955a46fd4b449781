import {TextInput} from 'react-native';
import {createStandIns, type StandIns} from '../standIns/createStandIns';
import {browserDatePicker} from './browserDatePicker';
import {createBrowserKeychain, openBrowserDatabase} from './browserStorage';
import {connectControlClient, type ControlClient} from './controlClient';

export interface PreviewDevice extends StandIns {
  control: ControlClient;
}

/** Each `deviceName` has its own storage, and so is a separate phone. */
export async function createPreviewDevice(deviceName: string): Promise<PreviewDevice> {
  const control = await connectControlClient();
  const standIns = createStandIns({
    apiUrl: `${location.origin}/api`,
    clock: control.clock,
    sql: await openBrowserDatabase(deviceName),
  });
  return {
    ...standIns,
    control,
    datePicker: browserDatePicker,
    keychain: createBrowserKeychain(deviceName),
    SheetTextInput: TextInput,
  };
}
