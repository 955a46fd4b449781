import type {ImportResource} from '@curbmark/domain/imports';
import orderBy from 'lodash/orderBy';
import Papa from 'papaparse';
import {scoreHeader} from '../columns/findTable';
import {FileError} from '../problems';
import {cleanCellText, createFileRows, hasContent, verifyRowCount, type FileRow} from './cells';

const DELIMITERS = ['\t', ';', '|', ','];
const SAMPLE_LENGTH = 64 * 1024;

/** Excel reads the delimiter from this first line, and does not show it as a row. */
const DELIMITER_LINE = /^"?sep=(.)"?.*\n/i;

function cleanCsvCell(text: string): string {
  // Exports write ="007" or '007 so that Excel keeps the zeros. The parser leaves the quotation
  // marks around a value that follows a space.
  const match = /^(?:=|\s+)"(.*)"\s*$|^'(\d+)$/.exec(text);
  return cleanCellText(match?.[1] ?? match?.[2] ?? text);
}

/** Papa Parse's own detection fails on title rows and on decimal commas. */
function findDelimiter(text: string, resource: ImportResource): string {
  const candidates = DELIMITERS.map(delimiter => {
    const {data} = Papa.parse<string[]>(text.slice(0, SAMPLE_LENGTH), {delimiter, newline: '\n'});
    const rows = createFileRows(data);
    const splitRows = rows.filter(({cells}) => cells.length > 1);
    // Under a header of one cell, another delimiter is part of a code such as "EVT|1".
    const headerScore = scoreHeader(delimiter === ',' ? rows : splitRows, resource);
    return {delimiter, headerScore, splitRowCount: splitRows.length};
  });
  const [bestCandidate] = orderBy(candidates, ['headerScore', 'splitRowCount'], ['desc', 'desc']);
  return bestCandidate?.delimiter ?? ',';
}

function decodeText(content: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', {fatal: true}).decode(content);
  } catch {
    throw new FileError('notUtf8');
  }
}

export function readCsv(content: Uint8Array, resource: ImportResource): FileRow[] {
  const text = decodeText(content).replace(/\r\n?/g, '\n');
  const rows: FileRow[] = [];
  let rowNumber = 0;
  Papa.parse<string[]>(text.replace(DELIMITER_LINE, ''), {
    delimiter: DELIMITER_LINE.exec(text)?.[1] ?? findDelimiter(text, resource),
    newline: '\n',
    step: ({data, errors}) => {
      rowNumber++;
      if (errors.length > 0) {
        throw new FileError('brokenQuotes', {}, rowNumber);
      }
      if (hasContent(data)) {
        rows.push({rowNumber, cells: data.map(cleanCsvCell)});
        verifyRowCount(rows.length);
      }
    },
  });
  return rows;
}
