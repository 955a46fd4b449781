import fc from 'fast-check';
import {normalizeSpaceNumber} from './parkingSession';

it.each([
  ['#007', '7'],
  ['a-012', 'A12'],
  ['B 4', 'B4'],
  ['100', '100'],
  ['000', '0'],
  ['1-12', '1-12'],
])('normalizes the space number %s to %s', (text, expected) => {
  expect(normalizeSpaceNumber(text)).toBe(expected);
});

it('leaves a normalized space number unchanged', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^[a01# -]{0,8}$/), text => {
      const spaceNumber = normalizeSpaceNumber(text);
      expect(normalizeSpaceNumber(spaceNumber)).toBe(spaceNumber);
    }),
    {seed: 1},
  );
});
