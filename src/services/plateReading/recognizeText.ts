import clamp from 'lodash/clamp';
import type {Frame} from '../../capabilities/Frame';
import type {Model, Tensor} from '../../capabilities/InferenceRuntime';
import {CHARACTER_CLASSES} from './characterClasses';
import {createGrayInputTensor, createInputTensor} from './createInputTensor';

export interface RecognizedCharacter {
  character: string;
  probability: number;
}

export interface RecognitionOptions {
  /** Stretches the text horizontally by this factor. */
  widthScale?: number;
  isGray?: boolean;
}

const INPUT_HEIGHT = 48;
const MAX_INPUT_WIDTH = 480;
const PIXELS_PER_STEP = 8;
/** Logos, bolts and plate edges are read as characters below this probability. */
const MIN_CHARACTER_PROBABILITY = 0.35;

const CLASS_ENTRIES = Object.entries(CHARACTER_CLASSES);

/** Returns null when the step shows no plate character: a blank, punctuation or another script. */
function decodeStep(probabilities: Float32Array): RecognizedCharacter | null {
  let best = {character: '', probability: 0};
  let otherProbability = 1;
  for (const [character, classes] of CLASS_ENTRIES) {
    const probability = classes.reduce((sum, index) => sum + (probabilities[index] ?? 0), 0);
    otherProbability -= probability;
    if (probability > best.probability) {
      best = {character, probability};
    }
  }
  return best.probability > otherProbability ? best : null;
}

/** Greedy CTC decoding: adjacent steps that show the same character count once. */
export function decodeCharacters({data, dims}: Tensor): RecognizedCharacter[] {
  const [, stepCount = 0, classCount = 0] = dims;
  const characters: RecognizedCharacter[] = [];
  let previous: RecognizedCharacter | null = null;
  for (let stepIndex = 0; stepIndex < stepCount; stepIndex++) {
    const current = decodeStep(data.subarray(stepIndex * classCount));
    if (current && previous && current.character === previous.character) {
      previous.probability = Math.max(previous.probability, current.probability);
      continue;
    }
    if (current) {
      characters.push(current);
    }
    previous = current;
  }
  return characters.filter(({probability}) => probability >= MIN_CHARACTER_PROBABILITY);
}

/** Reads the letters and digits of a frame that holds one line of text. */
export async function recognizeText(
  recognizer: Model,
  frame: Frame,
  {widthScale = 1, isGray = false}: RecognitionOptions = {},
): Promise<RecognizedCharacter[]> {
  const aspectRatio = (widthScale * frame.width) / frame.height;
  const stepCount = Math.round((aspectRatio * INPUT_HEIGHT) / PIXELS_PER_STEP);
  const width = clamp(stepCount * PIXELS_PER_STEP, INPUT_HEIGHT, MAX_INPUT_WIDTH);
  const createTensor = isGray ? createGrayInputTensor : createInputTensor;
  const input = await createTensor(frame, {width, height: INPUT_HEIGHT});
  return decodeCharacters(await recognizer.runModel(input));
}
