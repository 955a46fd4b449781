import {createRoot} from 'react-dom/client';
import {App} from '../../src/App';
import {createPreviewDevice, type PreviewDevice} from './createPreviewDevice';
import {DevPanel} from './panel/DevPanel';

// These let the screenshot scenarios and the end-to-end tests control the phone.
declare global {
  interface Window {
    previewDevice: PreviewDevice;
    restartApp(): void;
    setSystemLanguage(languageCode: string): void;
  }
}

const deviceName = new URLSearchParams(location.search).get('device') ?? '1';
const device = await createPreviewDevice(deviceName);
const phoneRoot = createRoot(document.getElementById('phone') as HTMLElement);
let launchCount = 1;

function renderApp(): void {
  phoneRoot.render(<App key={launchCount} capabilities={device} />);
}

window.previewDevice = device;
window.restartApp = () => {
  launchCount += 1;
  renderApp();
};
window.setSystemLanguage = languageCode => {
  device.deviceInfo.languageCode = languageCode;
  renderApp();
};

// A browser scrolls even a clipped view to show a focused input, which displaces an opening sheet.
document.addEventListener(
  'scroll',
  ({target}) => {
    if (target instanceof HTMLDivElement && getComputedStyle(target).overflowY === 'hidden') {
      target.scrollTop = 0;
    }
  },
  {capture: true},
);

renderApp();
createRoot(document.getElementById('panel') as HTMLElement).render(<DevPanel device={device} />);
