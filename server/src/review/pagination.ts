import {idSchema, instantSchema} from '@curbmark/domain/fields';
import {z} from 'zod';

const positionSchema = z.object({instant: instantSchema, id: idSchema});

/** The last row of a page that is ordered by an instant and then by `id`, both descending. */
export type PagePosition = z.infer<typeof positionSchema>;

const cursorSchema = z
  .string()
  .max(200)
  .transform((cursor, context) => {
    const [instant, id] = Buffer.from(cursor, 'base64url').toString().split(' ');
    const position = positionSchema.safeParse({instant, id}).data;
    if (!position) {
      context.addIssue('expected the cursor of an earlier page');
      return z.NEVER;
    }
    return position;
  });

export const pageRequestSchema = z.object({
  cursor: cursorSchema.optional(),
  limit: z.coerce.number().int().min(1).max(500).default(50),
});
export type PageRequest = z.infer<typeof pageRequestSchema>;

/** `rows` comes from a query for `limit + 1` rows; the extra row shows that another page follows. */
export function createPage<Row extends {id: string}>(
  rows: Row[],
  limit: number,
  getInstant: (row: Row) => string,
): {rows: Row[]; cursor: string | null} {
  const lastRow = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    rows: rows.slice(0, limit),
    cursor: lastRow
      ? Buffer.from(`${getInstant(lastRow)} ${lastRow.id}`).toString('base64url')
      : null,
  };
}
