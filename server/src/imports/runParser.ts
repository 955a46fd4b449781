import {fork} from 'node:child_process';
import path from 'node:path';
import type {ImportReport} from '@curbmark/domain/imports';
import {MINUTE_MS} from '@curbmark/domain/time';
import {HttpError} from '../http/errors';
import type {ImportJob} from './ImportJob';
import type {ZoneName} from './values/zones';

const PARSER_TIMEOUT_MS = 2 * MINUTE_MS;
const PARSER_HEAP_MEGABYTES = 2048;

type ParseSummary = Omit<ImportReport, 'createdCount' | 'updatedCount' | 'previewRows'>;

export type ParserMessage =
  | {kind: 'batch'; batch: string}
  | {kind: 'summary'; summary: ParseSummary; unlistedZones: ZoneName[]};

export interface ParserOutput {
  summary: ParseSummary;
  unlistedZones: ZoneName[];
  /** JSON arrays of ImportRow. Deserializing them all at once would block the event loop. */
  batches: string[];
}

/** Parses in a child process, so that a large file can neither block nor exhaust the server. */
export function runParser(job: ImportJob): Promise<ParserOutput> {
  const child = fork(path.join(__dirname, 'parserProcess.ts'), {
    cwd: __dirname,
    execArgv: ['--require', 'tsx/cjs', `--max-old-space-size=${PARSER_HEAP_MEGABYTES}`],
    serialization: 'advanced',
    timeout: PARSER_TIMEOUT_MS,
  });
  const batches: string[] = [];

  return new Promise((resolve, reject) => {
    child.on('message', (message: ParserMessage) => {
      if (message.kind === 'batch') {
        batches.push(message.batch);
      } else {
        resolve({summary: message.summary, unlistedZones: message.unlistedZones, batches});
        child.disconnect();
      }
    });
    child.on('error', reject);
    child.on('exit', (status, signal) => {
      // Node aborts when it reaches the heap limit, and sets `killed` on the timeout.
      const hasExceededLimit = signal === 'SIGABRT' || child.killed;
      reject(
        hasExceededLimit
          ? new HttpError(413, 'tooLarge', 'file: parsing exceeded the time or memory limit')
          : new Error(`The parser process exited with ${signal ?? status}`),
      );
    });
    child.send(job);
  });
}
