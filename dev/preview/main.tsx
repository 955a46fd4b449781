import {createRoot} from 'react-dom/client';
import {App} from '../../src/App';
import {createPreviewDevice, type PreviewDevice} from './createPreviewDevice';
import {DevPanel} from './panel/DevPanel';

// These let the screenshot scenarios and the end-to-end tests control the phone.
declare global {
  interface Window {
    previewDevice: PreviewDevice;
    setSystemLanguage(languageCode: string): void;
  }
}

const deviceName = new URLSearchParams(location.search).get('device') ?? '1';
const device = await createPreviewDevice(deviceName);
const phoneRoot = createRoot(document.getElementById('phone') as HTMLElement);

window.previewDevice = device;
window.setSystemLanguage = languageCode => {
  device.deviceInfo.languageCode = languageCode;
  phoneRoot.render(<App capabilities={device} />);
};

phoneRoot.render(<App capabilities={device} />);
createRoot(document.getElementById('panel') as HTMLElement).render(<DevPanel device={device} />);
