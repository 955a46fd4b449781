// The entry point of the child process that runParser starts. It exits on disconnection.
import type {ImportRow} from '@curbmark/domain/imports';
import type {ImportJob} from './ImportJob';
import {parseImportFile} from './parseImportFile';
import {getUnlistedZones} from './records/unlistedZones';
import type {ParserMessage} from './runParser';

const BATCH_ROW_COUNT = 500;
const BATCH_JSON_LENGTH = 256 * 1024;

/** Yields JSON arrays of rows. The rows of one key are matched together, so they share a batch. */
function* serializeBatches(rowGroups: ImportRow[][]): Generator<string> {
  let jsonRows: string[] = [];
  let jsonLength = 0;
  for (const group of rowGroups) {
    for (const row of group) {
      const json = JSON.stringify(row);
      jsonRows.push(json);
      jsonLength += json.length;
    }
    const isFull = jsonRows.length >= BATCH_ROW_COUNT || jsonLength >= BATCH_JSON_LENGTH;
    if (isFull || group === rowGroups.at(-1)) {
      yield `[${jsonRows.join()}]`;
      jsonRows = [];
      jsonLength = 0;
    }
  }
}

function sendMessage(message: ParserMessage): void {
  process.send?.(message);
}

process.on('message', (job: ImportJob) => {
  const {rowGroups, ...summary} = parseImportFile(job);
  if (summary.errorCount === 0) {
    for (const batch of serializeBatches(rowGroups)) {
      sendMessage({kind: 'batch', batch});
    }
  }
  sendMessage({kind: 'summary', summary, unlistedZones: getUnlistedZones(job, rowGroups.flat())});
});
