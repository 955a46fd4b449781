import {ATTENDANT} from '../../dev/seed/testLogins';
import {RESCAN_DELAY_MS} from '../../src/services/entry/frameScanner';
import {startEntryBackend} from './entry';
import {renderApp} from './renderApp';
import {waitUntil} from './waitUntil';

/** Launches the app for an attendant, who starts on Entry. */
export async function renderGate(options = {}) {
  const backend = options.backend ?? (await startEntryBackend());
  const {device} = await renderApp({...options, backend, officer: ATTENDANT});

  async function emitFrame(barcodes) {
    await waitUntil(() => expect(device.barcodeFeed.getActiveCamera()).toBeDefined());
    device.barcodeFeed.emitFrame(barcodes);
  }

  return {
    backend,
    device,
    showPass: value => emitFrame([{value, format: 'qr-code'}]),
    async removePass() {
      await emitFrame([]);
      backend.clock.advanceTime(RESCAN_DELAY_MS);
    },
  };
}
