import {TextInput} from 'react-native';
import {createPlateReader} from '../../src/services/plateReading/createPlateReader';
import {createStandIns, type StandIns} from '../standIns/createStandIns';
import {createDocumentPickerStandIn} from '../standIns/documentPicker';
import {createShareSheetStandIn} from '../standIns/shareSheet';
import {browserDatePicker} from './browserDatePicker';
import {createBrowserFileStore} from './browserFileStore';
import {createBrowserPhotoPicker} from './browserPhotoPicker';
import {browserPasskeys} from './browserPasskeys';
import {browserRuntime} from './browserRuntime';
import {createBrowserKeychain, openBrowserDatabase} from './browserStorage';
import {createCameraScene, type CameraScene} from './cameraScene';
import {connectControlClient, type ControlClient} from './controlClient';
import {createPreviewBarcodeCamera} from './createPreviewBarcodeCamera';
import {createPreviewSnapshotCamera} from './createPreviewSnapshotCamera';
import {playBrowserSound} from './playBrowserSound';
import {selectFiles} from './selectFiles';
import {shareInBrowser} from './shareInBrowser';

export interface PreviewDevice extends StandIns {
  cameraScene: CameraScene;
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
  const cameraScene = createCameraScene();
  return {
    ...standIns,
    BarcodeCamera: createPreviewBarcodeCamera(standIns, cameraScene),
    cameraScene,
    control,
    datePicker: browserDatePicker,
    documentPicker: createDocumentPickerStandIn(async () => (await selectFiles())[0] ?? null),
    fileStore: createBrowserFileStore(deviceName),
    keychain: createBrowserKeychain(deviceName),
    passkeys: browserPasskeys,
    photoPicker: createBrowserPhotoPicker(),
    plateReader: createPlateReader(browserRuntime),
    scanFeedback: {...standIns.scanFeedback, playSound: playBrowserSound},
    shareSheet: createShareSheetStandIn(standIns.network, shareInBrowser),
    SheetTextInput: TextInput,
    SnapshotCamera: createPreviewSnapshotCamera(cameraScene),
  };
}
