import {readFile, writeFile} from 'node:fs/promises';
import {parseArgs} from 'node:util';
import {VALIDATION_MESSAGES} from '@curbmark/domain/fields';
import {ticketSchema} from '@curbmark/domain/ticket';
import {z} from 'zod';
import {runCommand} from '../../server/src/runCommand';
import {encodeJob} from '../../src/services/printing/encoders/encodeJob';
import {composeTicket} from '../../src/services/printing/paper/composeTicket';
import {PAPER_WIDTHS} from '../../src/services/printing/paper/paperLayout';
import {DEFAULT_PRINT_FORMAT, PRINTER_LANGUAGES} from '../../src/services/printing/printerConfig';
import {addSeedContext} from '../seed/printableTickets';

const optionsSchema = z.object({
  language: z.enum(PRINTER_LANGUAGES),
  width: z.coerce.number().pipe(z.literal(PAPER_WIDTHS)),
  ticket: z.string(),
  output: z.string(),
});

function parseInput<Output>(schema: z.ZodType<Output>, input: unknown, name: string): Output {
  const result = schema.safeParse(input);
  if (!result.success) {
    const problems = result.error.issues.map(
      ({path, message}) => `${path.join('.')}: ${VALIDATION_MESSAGES[message] ?? message}`,
    );
    throw new Error(`Invalid ${name}: ${problems.join('; ')}`);
  }
  return result.data;
}

// Usage: npm run encode-ticket -- --language escpos|zpl --width DOTS --ticket FILE --output FILE
runCommand(async () => {
  const {values} = parseArgs({
    options: {
      language: {type: 'string'},
      width: {type: 'string'},
      ticket: {type: 'string'},
      output: {type: 'string'},
    },
  });
  const options = parseInput(optionsSchema, values, 'options');
  const json = new TextDecoder().decode(await readFile(options.ticket));
  const ticket = parseInput(ticketSchema, JSON.parse(json), `ticket in ${options.ticket}`);

  const format = {...DEFAULT_PRINT_FORMAT, language: options.language, widthDots: options.width};
  const {bytes} = encodeJob(composeTicket(addSeedContext(ticket), format.textLanguage), format);
  await writeFile(options.output, bytes);
  console.log(`Wrote ${bytes.length} bytes to ${options.output}`);
});
