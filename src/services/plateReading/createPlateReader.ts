import type {PlateCandidate} from '@curbmark/domain/plateRead';
import {Mutex} from 'async-mutex';
import uniqBy from 'lodash/uniqBy';
import type {Frame} from '../../capabilities/Frame';
import type {InferenceRuntime, Model} from '../../capabilities/InferenceRuntime';
import type {PlateReader} from '../../capabilities/PlateReader';
import {locateLines} from './locateLines';
import {readLine} from './readLine';
import {scoreLine} from './textLines';

const DETECTOR_FILE_NAME = 'ch_PP-OCRv4_det_infer.onnx';
const RECOGNIZER_FILE_NAME = 'ch_PP-OCRv4_rec_infer.onnx';

const MAX_LINE_COUNT = 3;
const MAX_CANDIDATE_COUNT = 3;
/** Text that scores below this fraction of a plate number's line is its slogan or a sticker. */
const MIN_RELATIVE_LINE_SCORE = 0.6;

async function readFrame(
  detector: Model,
  recognizer: Model,
  sourceFrame: Frame,
): Promise<PlateCandidate[]> {
  const {frame, lines} = await locateLines(detector, sourceFrame);
  const candidates = [];
  let minScore = 0;
  for (const line of lines.slice(0, MAX_LINE_COUNT)) {
    if (scoreLine(line) < minScore) {
      break;
    }
    candidates.push(...(await readLine(recognizer, frame, line)));
    if (candidates.length > 0) {
      minScore ||= MIN_RELATIVE_LINE_SCORE * scoreLine(line);
    }
  }
  return uniqBy(candidates, 'rawText').slice(0, MAX_CANDIDATE_COUNT);
}

/** Reads one frame at a time. The first read loads the models, and a later one retries on failure. */
export function createPlateReader(runtime: InferenceRuntime): PlateReader {
  const mutex = new Mutex();
  let detector: Model | undefined;
  let recognizer: Model | undefined;

  return {
    readPlate: frame =>
      mutex.runExclusive(async () => {
        detector ??= await runtime.loadModel(DETECTOR_FILE_NAME);
        recognizer ??= await runtime.loadModel(RECOGNIZER_FILE_NAME);
        return readFrame(detector, recognizer, frame);
      }),
  };
}
