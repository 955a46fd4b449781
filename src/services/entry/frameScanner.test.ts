import {createFrameScanner, RESCAN_DELAY_MS, SHARED_FRAME_DELAY_MS} from './frameScanner';

const FRAME_INTERVAL_MS = 100;
const PASS = {value: 'PASS-1', format: 'qr-code'};
const SECOND_PASS = {value: 'PASS-2', format: 'qr-code'};
const LINEAR_PASS = {value: 'PASS-3', format: 'code-128'};
const OTHER_EVENT_PASS = {value: 'OTHER', format: 'qr-code'};
const ADVERTISEMENT = {value: 'https://example.org', format: 'qr-code'};
const PRODUCT = {value: '036000291452', format: 'upc-a'};

async function getVerdict(code) {
  if (code.startsWith('PASS')) {
    return {result: 'admit'};
  }
  return {result: 'invalid', reason: code === 'OTHER' ? 'wrongEvent' : 'unknown'};
}

function createCamera(getScanVerdict = getVerdict) {
  const scannedCodes = [];
  let time = 0;
  const handleFrame = createFrameScanner({
    clock: {getCurrentTime: () => new Date(time)},
    previewVerdict: getVerdict,
    scanCode(code) {
      scannedCodes.push(code);
      return getScanVerdict(code);
    },
  });

  function advanceTime(durationMs) {
    time += durationMs;
  }

  async function showCodes(barcodes, durationMs = FRAME_INTERVAL_MS) {
    for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += FRAME_INTERVAL_MS) {
      handleFrame(barcodes);
      await new Promise(setImmediate);
      advanceTime(FRAME_INTERVAL_MS);
    }
  }

  return {scannedCodes, showCodes, advanceTime};
}

it('scans a held pass once', async () => {
  const {scannedCodes, showCodes} = createCamera();

  await showCodes([PASS], 10_000);

  expect(scannedCodes).toEqual(['PASS-1']);
});

it('ignores a pass that returns within 2 s', async () => {
  const {scannedCodes, showCodes} = createCamera();

  await showCodes([PASS]);
  await showCodes([], RESCAN_DELAY_MS - 2 * FRAME_INTERVAL_MS);
  await showCodes([PASS]);

  expect(scannedCodes).toEqual(['PASS-1']);
});

it('scans a pass again after 2 s out of view', async () => {
  const {scannedCodes, showCodes} = createCamera();

  await showCodes([PASS]);
  await showCodes([], RESCAN_DELAY_MS);
  await showCodes([PASS]);

  expect(scannedCodes).toEqual(['PASS-1', 'PASS-1']);
});

it('does not scan a held pass again after a gap between frames', async () => {
  const {scannedCodes, showCodes, advanceTime} = createCamera();

  await showCodes([PASS]);
  advanceTime(2 * RESCAN_DELAY_MS);
  await showCodes([PASS]);

  expect(scannedCodes).toEqual(['PASS-1']);
});

it('starts no scan while one is being decided', async () => {
  const {scannedCodes, showCodes} = createCamera(() => new Promise(() => {}));

  await showCodes([PASS]);
  await showCodes([SECOND_PASS], 1000);

  expect(scannedCodes).toEqual(['PASS-1']);
});

it('scans the next pass on its first frame', async () => {
  const {scannedCodes, showCodes} = createCamera();

  await showCodes([PASS]);
  await showCodes([SECOND_PASS]);

  expect(scannedCodes).toEqual(['PASS-1', 'PASS-2']);
});

it('ignores empty values', async () => {
  const {scannedCodes, showCodes} = createCamera();

  await showCodes(
    [
      {...PASS, value: ''},
      {...PASS, value: ' \n'},
    ],
    1000,
  );

  expect(scannedCodes).toEqual([]);
});

it('ignores one frame of an unknown linear code', async () => {
  const {scannedCodes, showCodes} = createCamera();

  await showCodes([PRODUCT]);
  await showCodes([], 1000);

  expect(scannedCodes).toEqual([]);
});

it('scans an unknown linear code that stays in view', async () => {
  const {scannedCodes, showCodes} = createCamera();

  await showCodes([PRODUCT], 1000);

  expect(scannedCodes).toEqual([PRODUCT.value]);
});

it('scans a known linear code on its first frame', async () => {
  const {scannedCodes, showCodes} = createCamera();

  await showCodes([LINEAR_PASS]);

  expect(scannedCodes).toEqual(['PASS-3']);
});

it('treats the UPC-A and EAN-13 readings of a symbol as one code', async () => {
  const {scannedCodes, showCodes} = createCamera();

  await showCodes([PRODUCT], 1000);
  await showCodes([{value: `0${PRODUCT.value}`, format: 'ean-13'}], 1000);

  expect(scannedCodes).toHaveLength(1);
});

it('scans only the known pass among the codes of a frame', async () => {
  const {scannedCodes, showCodes} = createCamera();

  await showCodes([ADVERTISEMENT, OTHER_EVENT_PASS, PASS, PRODUCT], 5000);

  expect(scannedCodes).toEqual(['PASS-1']);
});

it('ignores a code that stays in view after the pass beside it has left', async () => {
  const {scannedCodes, showCodes} = createCamera();

  await showCodes([ADVERTISEMENT, PASS]);
  await showCodes([ADVERTISEMENT], 5000);

  expect(scannedCodes).toEqual(['PASS-1']);
});

it('prefers a pass for another event to an unknown code', async () => {
  const {scannedCodes, showCodes} = createCamera();

  await showCodes([ADVERTISEMENT, OTHER_EVENT_PASS], 5000);

  expect(scannedCodes).toEqual(['OTHER']);
});

it('lets a code that only the server knows win over the rest of its frame', async () => {
  const {scannedCodes, showCodes} = createCamera(async () => ({result: 'admit'}));

  await showCodes([{...PASS, value: 'JUST-SOLD'}, ADVERTISEMENT], 5000);

  expect(scannedCodes).toEqual(['JUST-SOLD']);
});

it('shows one verdict at a time for two passes in a frame', async () => {
  const {scannedCodes, showCodes} = createCamera();

  await showCodes([PASS, SECOND_PASS], SHARED_FRAME_DELAY_MS);
  expect(scannedCodes).toEqual(['PASS-1']);

  await showCodes([PASS, SECOND_PASS]);
  expect(scannedCodes).toEqual(['PASS-1', 'PASS-2']);
});
