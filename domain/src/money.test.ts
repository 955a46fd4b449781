import fc from 'fast-check';
import {amountSchema, formatCents, parseCents} from './money';

it('parses every formatted amount back to its cents', () => {
  fc.assert(
    fc.property(fc.integer(), cents => {
      expect(parseCents(formatCents(cents))).toBe(cents);
    }),
    {seed: 1},
  );
});

it.each([
  ['35', '35.00'],
  ['35.5', '35.50'],
  ['0.07', '0.07'],
])('normalizes the amount %s to %s', (amount, expectedAmount) => {
  expect(amountSchema.parse(amount)).toBe(expectedAmount);
});

it.each([35, '-1.00', '35.001', '1000000', '1e3', ''])('rejects the amount %p', amount => {
  expect(amountSchema.safeParse(amount).success).toBe(false);
});
