import fc from 'fast-check';
import {createField, createParagraph, layOutPaper, PAPER_WIDTHS} from './paperLayout';

const FAST_CHECK_OPTIONS = {seed: 1};
const texts = fc.string({unit: fc.constantFrom(...'abcdefghijklmnop  \n'), size: 'large'});

function wrapParagraph(text, widthDots = 384) {
  return layOutPaper([createParagraph(text)], widthDots).map(line => line.text);
}

it('breaks a line at the last space that fits', () => {
  expect(wrapParagraph('Meter flashing red. No receipt on the dashboard.')).toEqual([
    'Meter flashing red. No receipt',
    'on the dashboard.',
  ]);
});

it('keeps the line breaks of text with CRLF endings', () => {
  expect(wrapParagraph('Pay online.\r\nOr by mail.')).toEqual(['Pay online.', 'Or by mail.']);
});

it('loses no character when it wraps', () => {
  fc.assert(
    fc.property(texts, text => {
      expect(wrapParagraph(text).join('').replace(/\s/g, '')).toBe(text.replace(/\s/g, ''));
    }),
    FAST_CHECK_OPTIONS,
  );
});

it('makes no line wider than the paper', () => {
  fc.assert(
    fc.property(texts, fc.constantFrom(...PAPER_WIDTHS), (text, widthDots) => {
      expect(wrapParagraph(text, widthDots).filter(line => line.length * 12 > widthDots)).toEqual(
        [],
      );
    }),
    FAST_CHECK_OPTIONS,
  );
});

it('omits a field that has no value', () => {
  expect(layOutPaper([createField('Make', null)], 384)).toEqual([]);
});
