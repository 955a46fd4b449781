import {spawnSync} from 'node:child_process';
import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import sharp from 'sharp';
import {drawPlateScene} from '../../dev/plates/drawPlateScene';

const COMMAND_TIMEOUT_MS = 300_000;

const SCENES = {
  'level.png': {number: '7KLM402', slogan: 'The Golden State'},
  'logo.png': {number: '7KL*M402'},
  'tilted.png': {number: '7KLM402', tiltDegrees: 15},
  'distant.png': {number: '7KLM402', scale: 0.5},
  'blurred.JPG': {number: '7KLM402', blurRadius: 3},
};

function renderScene(scene) {
  return sharp(Buffer.from(drawPlateScene(scene)));
}

let directory;
let result;

// One run serves every test, because loading the models takes seconds.
beforeAll(async () => {
  directory = mkdtempSync(path.join(os.tmpdir(), 'plates-'));
  for (const [file, scene] of Object.entries(SCENES)) {
    await renderScene(scene).toFile(path.join(directory, file));
  }
  await renderScene({number: '', stateName: 'Nevada'}).toFile(path.join(directory, 'blank.png'));
  await renderScene(SCENES['level.png'])
    .rotate(-90)
    .withMetadata({orientation: 6})
    .toFile(path.join(directory, 'exif-rotated.jpeg'));
  writeFileSync(path.join(directory, 'damaged.png'), 'not an image');
  writeFileSync(path.join(directory, 'labels.csv'), 'file,plate');

  result = spawnSync('npm', ['run', '--silent', 'read-plates', '--', directory], {
    encoding: 'utf8',
    timeout: COMMAND_TIMEOUT_MS,
  });
}, COMMAND_TIMEOUT_MS);

afterAll(() => rmSync(directory, {recursive: true}));

function getCandidates(file) {
  const lines = result.stdout
    .trimEnd()
    .split('\n')
    .map(line => JSON.parse(line));
  return lines.find(line => line.file === file)?.candidates;
}

it.each([...Object.keys(SCENES), 'exif-rotated.jpeg'])('reads the plate in %s', file => {
  expect(getCandidates(file)[0]).toEqual({rawText: '7KLM402', confidence: expect.any(Number)});
});

it('gives no candidate for a plate that shows only its state', () => {
  expect(getCandidates('blank.png')).toEqual([]);
});

it('skips a file that is neither PNG nor JPEG', () => {
  expect(getCandidates('labels.csv')).toBeUndefined();
});

it('names a damaged image on stderr and exits with status 1', () => {
  expect(result).toMatchObject({status: 1, stderr: expect.stringContaining('damaged.png')});
});
