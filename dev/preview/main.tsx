import {createRoot} from 'react-dom/client';
import {App} from '../../src/App';
import {createPreviewDevice, type PreviewDevice} from './createPreviewDevice';
import {DevPanel} from './panel/DevPanel';

declare global {
  interface Window {
    /** Lets the screenshot scenarios and the end-to-end tests control the stand-ins. */
    previewDevice: PreviewDevice;
  }
}

const deviceName = new URLSearchParams(location.search).get('device') ?? '1';
const device = await createPreviewDevice(deviceName);
window.previewDevice = device;

createRoot(document.getElementById('phone') as HTMLElement).render(<App capabilities={device} />);
createRoot(document.getElementById('panel') as HTMLElement).render(<DevPanel device={device} />);
