import writeExcelFile from 'write-excel-file/universal';
import {SETTINGS, ZONES} from '../../dev/seed/town';
import {parseImportFile} from '../../server/src/imports/parseImportFile';

export const IMPORT_TIME = '2027-01-08T21:30:00.000Z';

/** Parses CSV text or XLSX bytes for the seed's operator. `rows` lists the distinct rows. */
export function parseFile(resource, content, overrides = {}) {
  const parsedFile = parseImportFile({
    resource,
    file: {
      fileName: typeof content === 'string' ? 'list.csv' : 'list.xlsx',
      content: Buffer.from(content),
    },
    eventId: '00000000-0000-4000-8000-000000000001',
    zones: ZONES,
    defaultState: SETTINGS.defaultState,
    timeZone: SETTINGS.timeZone,
    now: IMPORT_TIME,
    ...overrides,
  });
  return {...parsedFile, rows: parsedFile.rowGroups.flat()};
}

/** Writes with a library other than the one that the server reads with. */
export async function writeWorkbook(rowsBySheetName) {
  const sheets = Object.entries(rowsBySheetName).map(([sheet, data]) => ({sheet, data}));
  const blob = await writeExcelFile(sheets).toBlob();
  return Buffer.from(await blob.arrayBuffer());
}
