import {
  columnMappingSchema,
  IMPORT_RESOURCES,
  importOptionsSchema,
  importReportSchema,
  MAX_IMPORT_BYTES,
  type ImportError,
  type ImportErrorCode,
} from '@curbmark/domain/imports';
import {Semaphore} from 'async-mutex';
import {z} from 'zod';
import type {Server, ServerDependencies} from '../dependencies';
import {readFileUpload} from '../http/readFileUpload';
import {runImport} from './runImport';

/** Bounds the memory of the parser processes. Further imports wait. */
const MAX_CONCURRENT_IMPORTS = 2;
const SIZE_ERROR_CODES: ImportErrorCode[] = ['tooManyRows', 'tooMuchData'];

const jsonTextSchema = z.string().transform((text, context): unknown => {
  try {
    return JSON.parse(text);
  } catch {
    context.addIssue('expected JSON');
    return z.NEVER;
  }
});

const importFieldsSchema = importOptionsSchema.extend({
  // A part of type application/json arrives already parsed.
  columnMapping: z
    .union(
      [columnMappingSchema, jsonTextSchema.pipe(columnMappingSchema)],
      'expected a JSON object from field to header',
    )
    .optional(),
  dryRun: z.stringbool().optional(),
});

function describeError({rowNumber, column, message}: ImportError): string {
  const position = [rowNumber && `Row ${rowNumber}`, column].filter(Boolean).join(', ');
  return position ? `${position}: ${message}` : message;
}

export function registerImportRoutes(server: Server, dependencies: ServerDependencies): void {
  const semaphore = new Semaphore(MAX_CONCURRENT_IMPORTS);

  for (const resource of IMPORT_RESOURCES) {
    server.route({
      method: 'POST',
      url: `/imports/${resource}`,
      config: {access: ['supervisor', 'backOffice']},
      schema: {
        summary: `Import ${resource} from the CSV or XLSX file in the multipart field file`,
        consumes: ['multipart/form-data'],
        response: {
          200: importReportSchema,
          '4xx': importReportSchema.partial().extend({code: z.string(), message: z.string()}),
        },
      },
      handler: async (request, reply) => {
        const upload = await readFileUpload(request, importFieldsSchema, MAX_IMPORT_BYTES);
        const report = await semaphore.runExclusive(() =>
          runImport(dependencies, {...upload, resource}),
        );
        const [firstError] = report.errors;
        if (!firstError) {
          return report;
        }
        const message = describeError(firstError);
        return SIZE_ERROR_CODES.includes(firstError.code)
          ? reply.status(413).send({...report, code: 'tooLarge', message})
          : reply.status(422).send({...report, code: 'invalid', message});
      },
    });
  }
}
