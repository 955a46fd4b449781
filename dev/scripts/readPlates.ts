import {readdir} from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import {runCommand} from '../../server/src/runCommand';
import type {Frame} from '../../src/capabilities/Frame';
import {createPlateReader} from '../../src/services/plateReading/createPlateReader';
import {nodeRuntime} from '../plates/nodeRuntime';
import {createSharpFrame} from '../plates/sharpFrame';

/** A file that cannot be decoded is reported on stderr, and does not stop the others. */
async function decodeImage(imagePath: string): Promise<Frame | null> {
  try {
    return await createSharpFrame(sharp(imagePath).autoOrient());
  } catch (error) {
    console.error(`${imagePath} cannot be decoded: ${String(error)}`);
    process.exitCode = 1;
    return null;
  }
}

runCommand(async () => {
  const [directoryArgument, ...extraArguments] = process.argv.slice(2);
  if (!directoryArgument || extraArguments.length > 0) {
    throw new Error('Usage: npm run read-plates -- DIRECTORY');
  }
  // npm runs scripts in the project root, and keeps the caller's directory in INIT_CWD.
  const directory = path.resolve(process.env.INIT_CWD ?? '', directoryArgument);
  const files = (await readdir(directory)).filter(file => /\.(png|jpe?g)$/i.test(file)).sort();
  if (files.length === 0) {
    throw new Error(`${directory} holds no PNG or JPEG file`);
  }

  const plateReader = createPlateReader(nodeRuntime);
  for (const file of files) {
    const frame = await decodeImage(path.join(directory, file));
    const candidates = frame ? await plateReader.readPlate(frame) : [];
    console.log(JSON.stringify({file, candidates}));
  }
});
