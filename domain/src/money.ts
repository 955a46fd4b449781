import {z} from 'zod';

/** Converts a decimal string such as "35.5" or "-35.50" to integer cents. */
export function parseCents(amount: string): number {
  const match = /^(-?)(\d+)(?:\.(\d{1,2}))?$/.exec(amount);
  if (!match) {
    throw new RangeError(`amount must be a decimal with at most 2 places, received "${amount}"`);
  }
  const [, sign, units, fraction = ''] = match;
  return Number(`${sign}${units}${fraction.padEnd(2, '0')}`);
}

export function formatCents(cents: number): string {
  const digits = String(Math.abs(cents)).padStart(3, '0');
  return `${cents < 0 ? '-' : ''}${digits.slice(0, -2)}.${digits.slice(-2)}`;
}

export function sumAmounts(amounts: string[]): string {
  return formatCents(amounts.reduce((totalCents, amount) => totalCents + parseCents(amount), 0));
}

/** decimal(8,2), normalized to two places. */
export const amountSchema = z
  .string()
  .trim()
  .regex(/^\d{1,6}(\.\d{1,2})?$/, {abort: true, error: 'amount'})
  .overwrite(amount => formatCents(parseCents(amount)));
