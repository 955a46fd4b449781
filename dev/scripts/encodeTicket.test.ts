import {spawnSync} from 'node:child_process';
import {mkdtempSync, readFileSync, rmSync, writeFileSync} from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import {buildTicket} from '../../test/support/builders';
import {addCleanup} from '../../test/support/cleanup';
import {decodePrintouts} from '../../test/support/printouts';

function runEncodeTicket(fileContent, width = '576') {
  const directory = mkdtempSync(path.join(os.tmpdir(), 'curbmark-'));
  addCleanup(() => rmSync(directory, {recursive: true}));
  const ticketPath = path.join(directory, 'ticket.json');
  const outputPath = path.join(directory, 'ticket.zpl');
  writeFileSync(ticketPath, fileContent);
  const command = ['--import', 'tsx', path.join(__dirname, 'encodeTicket.ts')];
  const options = [
    '--language=zpl',
    `--width=${width}`,
    `--ticket=${ticketPath}`,
    `--output=${outputPath}`,
  ];
  return {...spawnSync(process.execPath, [...command, ...options], {encoding: 'utf8'}), outputPath};
}

it('encodes a minimal ticket upload from a file with a byte order mark', () => {
  const {outputPath} = runEncodeTicket(`\ufeff${JSON.stringify(buildTicket())}`);

  const [printout] = decodePrintouts(readFileSync(outputPath), {language: 'zpl', widthDots: 576});

  expect(printout.text).toMatch(/Town of Alder Bay.*Badge 214.*ABC123 CA.*Due by Jan 29, 2027/s);
});

it('names an unsupported width', () => {
  expect(runEncodeTicket(JSON.stringify(buildTicket()), '500')).toMatchObject({
    status: 1,
    stderr: expect.stringMatching(/width.*384.*576.*832/),
  });
});

it('names an invalid ticket field', () => {
  expect(runEncodeTicket(JSON.stringify(buildTicket({plate: 'A'})))).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('plate: expected 2 to 8 letters or digits'),
  });
});
