import {z} from 'zod';

/** Treats an empty parameter, as in `?plate=&number=K7Q2-148`, as absent. */
export function ignoreEmptyParameters<Schema extends z.ZodType>(
  schema: Schema,
): z.ZodType<z.output<Schema>> {
  return z.preprocess(
    (query: object) =>
      Object.fromEntries(Object.entries(query).filter(([, value]) => value !== '')),
    schema,
  );
}
