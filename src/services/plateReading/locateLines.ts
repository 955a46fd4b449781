import type {Frame} from '../../capabilities/Frame';
import type {Model} from '../../capabilities/InferenceRuntime';
import {detectText} from './detectText';
import type {Component} from './findComponents';
import {
  estimateTiltDegrees,
  getLineRegion,
  groupLines,
  type Margins,
  type TextLine,
} from './textLines';

/** Plate numbers are large text, so a small input finds them and keeps per-pixel work low. */
const DETECTOR_PIXEL_COUNT = 256 * 128;
/** A line narrower than this fraction of the frame is detected again from a closer crop. */
const MIN_LINE_WIDTH_FRACTION = 0.35;
const CLOSER_CROP_MARGINS: Margins = {x: 12, y: 7};
const MAX_UNCORRECTED_TILT_DEGREES = 4;

interface Detection {
  frame: Frame;
  boxes: Component[];
}

export interface LocatedLines {
  /** The source frame, cropped and rotated so that its text is large and level. */
  frame: Frame;
  /** The most plate-like first. */
  lines: TextLine[];
}

export async function locateLines(detector: Model, sourceFrame: Frame): Promise<LocatedLines> {
  async function runDetection(frame: Frame): Promise<Detection> {
    return {frame, boxes: await detectText(detector, frame, DETECTOR_PIXEL_COUNT)};
  }

  let detection = await runDetection(sourceFrame);

  const [firstLine] = groupLines(detection.boxes);
  if (firstLine && firstLine.core.width < MIN_LINE_WIDTH_FRACTION * sourceFrame.width) {
    const region = getLineRegion(firstLine, CLOSER_CROP_MARGINS, sourceFrame);
    detection = await runDetection(await sourceFrame.cropFrame(region));
  }

  const tiltDegrees = estimateTiltDegrees(detection.boxes);
  if (Math.abs(tiltDegrees) > MAX_UNCORRECTED_TILT_DEGREES) {
    detection = await runDetection(await detection.frame.rotateFrame(-tiltDegrees));
  }

  return {frame: detection.frame, lines: groupLines(detection.boxes)};
}
