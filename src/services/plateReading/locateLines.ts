import type {Frame, Region, Size} from '../../capabilities/Frame';
import type {Model} from '../../capabilities/InferenceRuntime';
import {detectText} from './detectText';
import type {Component} from './findComponents';
import {expandRegion} from './regions';
import {estimateTiltDegrees, groupLines, type TextLine} from './textLines';

/** Plate numbers are large text, so a small input finds them and keeps per-pixel work low. */
const DETECTOR_PIXEL_COUNT = 256 * 128;
/** A closer crop is at least this wide, in multiples of the line's core width and text height. */
const CROP_WIDTH_PER_CORE_WIDTH = 1.7;
const CROP_WIDTH_PER_TEXT_HEIGHT = 6;
/** Keeps the plate number in the crop when the line is only a state name or a sticker. */
const MIN_CROP_WIDTH_FRACTION = 0.6;
/** A wider crop does not justify another detector run. */
const MAX_CROP_WIDTH_FRACTION = 0.8;
const CROP_ASPECT_RATIO = 1.6;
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

/** Returns undefined when the plate around `line` already fills most of the frame. */
function getCloserRegion({core, textHeight}: TextLine, frameSize: Size): Region | undefined {
  const width = Math.max(
    CROP_WIDTH_PER_CORE_WIDTH * core.width,
    CROP_WIDTH_PER_TEXT_HEIGHT * textHeight,
    MIN_CROP_WIDTH_FRACTION * frameSize.width,
  );
  if (width >= MAX_CROP_WIDTH_FRACTION * frameSize.width) {
    return undefined;
  }
  const margins = {x: (width - core.width) / 2, y: (width / CROP_ASPECT_RATIO - core.height) / 2};
  return expandRegion(core, margins, frameSize);
}

export async function locateLines(detector: Model, sourceFrame: Frame): Promise<LocatedLines> {
  async function runDetection(frame: Frame): Promise<Detection> {
    return {frame, boxes: await detectText(detector, frame, DETECTOR_PIXEL_COUNT)};
  }

  let detection = await runDetection(sourceFrame);

  const [firstLine] = groupLines(detection.boxes);
  const region = firstLine && getCloserRegion(firstLine, sourceFrame);
  if (region) {
    detection = await runDetection(await sourceFrame.cropFrame(region));
  }

  const tiltDegrees = estimateTiltDegrees(detection.boxes);
  if (Math.abs(tiltDegrees) > MAX_UNCORRECTED_TILT_DEGREES) {
    detection = await runDetection(await detection.frame.rotateFrame(-tiltDegrees));
  }

  return {frame: detection.frame, lines: groupLines(detection.boxes)};
}
