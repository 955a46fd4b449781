import fc from 'fast-check';
import {normalizePlate, plateSchema} from './plate';

it.each(['abc123', 'ABC 123', ' abc-123 ', 'ABC\u2013123'])('normalizes "%s" to ABC123', plate => {
  expect(normalizePlate(plate)).toBe('ABC123');
});

it('leaves a normalized plate unchanged', () => {
  fc.assert(
    fc.property(fc.string(), text => {
      expect(normalizePlate(normalizePlate(text))).toBe(normalizePlate(text));
    }),
    {seed: 1},
  );
});

it.each(['', 'A', 'A-', 'ABCDE1234', 'AB*123'])('rejects the plate "%s"', plate => {
  expect(plateSchema.safeParse(plate).success).toBe(false);
});
