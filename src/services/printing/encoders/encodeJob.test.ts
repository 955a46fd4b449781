import fc from 'fast-check';
import {LONGEST_TICKET, USUAL_TICKET} from '../../../../dev/seed/printableTickets';
import {decodePrintouts, readQrCodes, renderImage} from '../../../../test/support/printouts';
import {composePass} from '../paper/composePass';
import {composeTicket} from '../paper/composeTicket';
import {createParagraph, PAPER_WIDTHS} from '../paper/paperLayout';
import {DEFAULT_PRINT_FORMAT} from '../printerConfig';
import {encodeJob} from './encodeJob';

const PAYMENT_URL = 'https://parking.example.org/pay/K7Q2-148';
const USUAL_BLOCKS = composeTicket(USUAL_TICKET, 'en');

function encodeBytes(blocks, options) {
  return Buffer.from(encodeJob(blocks, {...DEFAULT_PRINT_FORMAT, ...options}).bytes);
}

function printBlocks(blocks, options = {}) {
  return decodePrintouts(encodeBytes(blocks, options), {...DEFAULT_PRINT_FORMAT, ...options});
}

function removeWhitespace(text) {
  return text.replace(/\s/g, '');
}

describe.each([
  ['escpos', 2000],
  ['zpl', 3000],
])('%s', (language, maxByteCount) => {
  function printNotes(notes) {
    return printBlocks(composeTicket({...USUAL_TICKET, notes}, 'en'), {language});
  }

  describe.each(PAPER_WIDTHS)('at %i dots', widthDots => {
    it(`encodes a usual ticket in at most ${maxByteCount} bytes`, () => {
      expect(encodeBytes(USUAL_BLOCKS, {language, widthDots}).length).toBeLessThan(maxByteCount);
    });

    it('prints a QR code that scans as the payment URL', async () => {
      const [printout] = printBlocks(USUAL_BLOCKS, {language, widthDots});

      expect(await readQrCodes(printout)).toEqual([PAYMENT_URL]);
    });

    it('prints every text of the longest ticket in full', () => {
      const {notes, locationText, violationDescription, issueContext} = LONGEST_TICKET;
      const {noticeText, operatorName} = issueContext.settings;

      const [printout] = printBlocks(composeTicket(LONGEST_TICKET, 'en'), {language, widthDots});

      for (const text of [notes, locationText, violationDescription, noticeText, operatorName]) {
        expect(removeWhitespace(printout.text)).toContain(removeWhitespace(text));
      }
    });
  });

  it('prints accents and the section sign', () => {
    expect(printNotes('Peña, cafe\u0301, § 22500')[0].text).toContain('Peña, café, § 22500');
  });

  it('prints printer commands that were typed into a note as text', () => {
    expect(printNotes('^XZ^XA~JR _5E \x1b@\x1dV\x01 ←@ \\&')).toMatchObject([
      {text: expect.stringContaining('^XZ^XA~JR _5E @V ?@ \\&')},
    ]);
  });

  it('yields exactly one valid printout for any text', () => {
    const unit = fc.oneof(
      fc.string({unit: 'binary', maxLength: 1}),
      fc.string({unit: 'binary-ascii', maxLength: 3}),
    );
    fc.assert(
      fc.property(fc.string({unit, size: 'medium'}), text => {
        expect(printBlocks([createParagraph(`x${text}`)], {language})).toHaveLength(1);
      }),
      {seed: 1, numRuns: 300},
    );
  });

  it.each([
    ['non-ASCII letters and command prefixes', 'AÑO-2027^XZ_~'],
    ['control characters', 'A\x10\x14\x02\x01\x08\x1dB'],
    ['512 characters', 'aB3-'.repeat(128)],
  ])('prints a pass code with %s as a QR code that scans', async (_name, code) => {
    const blocks = composePass({eventName: 'Spring Fair', timeText: 'Apr 3', code}, 'en');

    expect(await readQrCodes(printBlocks(blocks, {language})[0])).toEqual([code]);
  });
});

describe('escpos', () => {
  it('sends no native QR command with isRasterQr', () => {
    expect(encodeBytes(USUAL_BLOCKS, {isRasterQr: true}).includes('\x1d(k')).toBe(false);
  });

  it('prints a raster QR code that scans', async () => {
    const [printout] = printBlocks(USUAL_BLOCKS, {isRasterQr: true});

    expect(await readQrCodes(printout)).toEqual([PAYMENT_URL]);
  });

  it('keeps a real-time command in a QR value out of the byte stream', () => {
    const powerOffCommand = '\x10\x14\x02\x01\x08';

    const bytes = encodeBytes([{kind: 'qrCode', value: powerOffCommand}]);

    expect(bytes.includes(powerOffCommand)).toBe(false);
  });

  it('ends with a feed to the next mark on black-mark stock', () => {
    const bytes = encodeBytes(USUAL_BLOCKS, {paperType: 'blackMark'});

    expect([...bytes.subarray(-2)]).toEqual([0x1d, 0x0c]);
  });
});

describe('zpl', () => {
  it('tracks the mark and keeps the full length on black-mark stock', () => {
    const bytes = encodeBytes(USUAL_BLOCKS, {language: 'zpl', paperType: 'blackMark'});

    expect(bytes.toString()).toMatch(/\^MNM.*\^LL\d+,Y/);
  });

  it('keeps a full line of any character inside the paper', async () => {
    const characters = Array.from({length: 0xff}, (_, code) => String.fromCharCode(code + 1));
    const blocks = characters.map(character => createParagraph(character.repeat(32)));
    const image = await renderImage(printBlocks(blocks, {language: 'zpl'})[0]);
    const {width, height} = await image.metadata();

    const rightEdge = image.extract({left: width - 2, top: 0, width: 2, height});

    expect(new Set(await rightEdge.raw().toBuffer())).toEqual(new Set([0xff]));
  });

  it('splits a job that exceeds the maximum label length', () => {
    const bytes = encodeBytes([createParagraph('x\n'.repeat(500))], {language: 'zpl'});

    expect(bytes.toString().match(/\^LL\d+/g)).toEqual(['^LL6080', '^LL6080', '^LL3080']);
  });
});
