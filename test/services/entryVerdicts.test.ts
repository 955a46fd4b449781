import {readFileSync} from 'node:fs';
import {HOUR_MS} from '@curbmark/domain/time';
import {prepareZXingModule} from 'zxing-wasm';
import {
  REVOKED_CODE,
  SPRING_FAIR_CODE,
  SPRING_FAIR_ID,
  VALID_PASSES,
} from '../../dev/seed/samplePasses';
import {decodeBarcodes, encodeBarcode} from '../../dev/standIns/barcodeImages';
import {createGate, startEntryBackend} from '../support/entry';

const ADMIT = {result: 'admit'};
const UNKNOWN = {result: 'invalid', reason: 'unknown'};

const CASES = [
  {name: 'an unused pass before startsAt', text: 'CODE1', expected: ADMIT},
  {name: 'surrounding white space', text: ' \tCODE1\r\n', expected: ADMIT},
  {name: 'an ECI prefix', text: '\\000026CODE1', expected: ADMIT},
  {name: 'a symbology identifier and an ECI prefix', text: ']Q2\\000026CODE1', expected: ADMIT},
  {name: 'UPC-A read as EAN-13', codes: ['036000291452'], text: '0036000291452', expected: ADMIT},
  {name: 'EAN-13 read as UPC-A', codes: ['0036000291452'], text: '036000291452', expected: ADMIT},
  {name: 'a shorter number without its zero', codes: ['012345'], text: '12345', expected: UNKNOWN},
  {name: 'a non-ASCII code', codes: ['AÑO-É1'], text: 'AÑO-É1', expected: ADMIT},
  {name: 'a typed code in another case', text: 'code1', source: 'keyboard', expected: ADMIT},
  {name: 'a scanned code in another case', text: 'code1', expected: UNKNOWN},
  {
    name: 'a typed code that two passes match',
    codes: ['aB1', 'Ab1'],
    text: 'AB1',
    source: 'keyboard',
    expected: UNKNOWN,
  },
  {
    name: 'a typed code that one of two passes matches exactly',
    codes: ['aB1', 'Ab1'],
    earlierScans: ['aB1'],
    text: 'Ab1',
    source: 'keyboard',
    expected: ADMIT,
  },
  {name: 'a part of a code', text: 'CODE', expected: UNKNOWN},
  {name: 'SQL wildcards', text: "CODE%' or '_", expected: UNKNOWN},
  {name: 'binary content', text: 'CODE1\0\ud800', expected: UNKNOWN},
  {
    name: 'text that starts with a code of the maximum length',
    codes: ['A'.repeat(512)],
    text: 'A'.repeat(3000),
    expected: UNKNOWN,
  },
  {
    name: 'a second scan',
    earlierScans: ['CODE1'],
    text: 'CODE1',
    expected: {result: 'alreadyUsed'},
  },
  {
    name: 'a second scan in the other UPC form',
    codes: ['036000291452'],
    earlierScans: ['0036000291452'],
    text: '036000291452',
    expected: {result: 'alreadyUsed'},
  },
  {
    name: 'a pass for another event',
    text: SPRING_FAIR_CODE,
    expected: {result: 'invalid', reason: 'wrongEvent', passEvent: {name: 'Spring Fair'}},
  },
  {
    name: 'a code that both events have',
    codes: [SPRING_FAIR_CODE],
    text: SPRING_FAIR_CODE,
    expected: ADMIT,
  },
  {name: 'a revoked pass', text: REVOKED_CODE, expected: {result: 'invalid', reason: 'revoked'}},
  {name: 'a pass just before endsAt', elapsedMs: 9.5 * HOUR_MS - 1, text: 'CODE1', expected: ADMIT},
  {
    name: 'a pass at endsAt',
    elapsedMs: 9.5 * HOUR_MS,
    text: 'CODE1',
    expected: {result: 'invalid', reason: 'eventEnded'},
  },
];

describe.each(['online', 'offline'])('%s', path => {
  it.each(CASES)(
    'gives $expected.result for $name',
    async ({codes = [], earlierScans = [], elapsedMs = 0, text, source, expected}) => {
      const backend = await startEntryBackend();
      await Promise.all(codes.map(code => backend.addPass(code)));
      const gate = await createGate(backend);
      if (path === 'offline') {
        gate.goOffline();
      }
      backend.clock.advanceTime(elapsedMs);
      await Promise.all(earlierScans.map(code => gate.scanCode(code)));

      expect(await gate.scanCode(text, source)).toMatchObject(expected);
    },
  );

  it('keeps the uses of one code in two events apart', async () => {
    const backend = await startEntryBackend();
    await backend.addPass('CODE1', {eventId: SPRING_FAIR_ID});
    const gate = await createGate(backend);
    if (path === 'offline') {
      gate.goOffline();
    }
    await gate.entryService.scanPass({eventId: SPRING_FAIR_ID, text: 'CODE1', source: 'camera'});

    expect(await gate.scanCode('CODE1')).toEqual(ADMIT);
  });
});

describe('a generated image', () => {
  beforeAll(() => {
    const wasmBinary = readFileSync(require.resolve('zxing-wasm/full/zxing_full.wasm'));
    prepareZXingModule({overrides: {wasmBinary}});
  });

  it.each(VALID_PASSES)('in $format is decoded and admitted', async pass => {
    const gate = await createGate(await startEntryBackend());

    const [barcode] = await decodeBarcodes(await encodeBarcode(pass));

    expect(await gate.scanCode(barcode.value)).toEqual(ADMIT);
  });
});
