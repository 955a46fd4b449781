import type {Frame} from '../../capabilities/Frame';
import type {Model} from '../../capabilities/InferenceRuntime';
import {createInputTensor} from './createInputTensor';
import {findComponents, type Component} from './findComponents';

/** The detector needs each side of its input to be a multiple of this. */
const SIDE_MULTIPLE = 32;
const MIN_BOX_PROBABILITY = 0.5;
const MIN_BOX_AREA = 8;

function roundSide(length: number): number {
  return Math.max(1, Math.round(length / SIDE_MULTIPLE)) * SIDE_MULTIPLE;
}

/**
 * Runs the detector on `frame`, scaled to about `inputPixelCount` pixels. Each box is the core of a
 * run of text, a third as tall as its characters, in the coordinates of `frame`.
 */
export async function detectText(
  detector: Model,
  frame: Frame,
  inputPixelCount: number,
): Promise<Component[]> {
  const scale = Math.sqrt(inputPixelCount / (frame.width * frame.height));
  const size = {width: roundSide(frame.width * scale), height: roundSide(frame.height * scale)};
  const {data} = await detector.runModel(await createInputTensor(frame, size));

  const scaleX = frame.width / size.width;
  const scaleY = frame.height / size.height;
  return findComponents(data, size.width)
    .filter(
      box => box.meanProbability >= MIN_BOX_PROBABILITY && box.width * box.height >= MIN_BOX_AREA,
    )
    .map(box => ({
      ...box,
      centerX: box.centerX * scaleX,
      centerY: box.centerY * scaleY,
      width: box.width * scaleX,
      height: box.height * scaleY,
      angleDegrees: (box.angleDegrees * scaleY) / scaleX,
    }));
}
