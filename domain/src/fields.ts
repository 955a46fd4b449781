import {z} from 'zod';

// A message that is one camelCase word is a validation code. The app translates it through
// `validation.<code>`, and the server expands it through VALIDATION_MESSAGES.
export const VALIDATION_MESSAGES: Record<string, string> = {
  amount: 'expected an amount from "0.00" to "999999.99", as a string',
  currency: 'expected a three-letter ISO 4217 currency code',
  date: 'expected a date from 1970 to 9999 as YYYY-MM-DD',
  dateOrInstant: 'expected YYYY-MM-DD or an ISO 8601 instant with an offset (encode "+" as %2B)',
  email: 'expected an e-mail address',
  endBeforeStart: 'the end must not be before the start',
  instant: 'expected an ISO 8601 instant with an offset, from 1970 to 9999',
  plate: 'expected 2 to 8 letters or digits',
  positiveAmount: 'expected an amount above "0.00"',
  signInCode: 'expected 6 digits',
  state: 'expected a state or province code such as "CA"',
  text: 'must not contain NUL characters or unpaired surrogates',
  timeZone: 'expected an IANA time zone such as "America/Los_Angeles"',
  url: 'expected an http or https URL',
};

export const idSchema = z.guid().toLowerCase();

export const deviceIdSchema = z.string().regex(/^[A-Z0-9]{4,8}$/);

/** Normalized to UTC with milliseconds, so that instants compare correctly as strings. */
export const instantSchema = z.iso
  .datetime({offset: true, abort: true, error: 'instant'})
  .overwrite(value => new Date(value).toISOString())
  .refine(value => value >= '1970', 'instant');

export const dateSchema = z.iso
  .date({abort: true, error: 'date'})
  .refine(value => value >= '1970', 'date');

export const countSchema = z.int().min(0).max(1_000_000);

/** Trimmed text that PostgreSQL can store. It may be empty. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength)
    .refine(value => !/[\0\ud800-\udfff]/u.test(value), 'text');
}

export function createRequiredTextSchema(maxLength: number): z.ZodString {
  return createTextSchema(maxLength).min(1);
}

/** An optional field: absent or null in the input, null in the output. */
export function makeOptional<Schema extends z.ZodType>(
  schema: Schema,
): z.ZodDefault<z.ZodNullable<Schema>> {
  return schema.nullable().default(null);
}

export const coordinateFields = {
  lat: makeOptional(z.number().min(-90).max(90)),
  lng: makeOptional(z.number().min(-180).max(180)),
};

export const idParamsSchema = z.object({id: idSchema});
