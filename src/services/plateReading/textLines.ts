import sumBy from 'lodash/sumBy';
import type {Region, Size} from '../../capabilities/Frame';
import type {Component} from './findComponents';
import {expandRegion, getRight, type Margins} from './regions';

export interface TextLine {
  /** The cores of the line's boxes, as one region. */
  core: Region;
  /** The core's area over its perimeter. The detector shrinks text by a multiple of this length. */
  marginUnit: number;
  textHeight: number;
}

/** How far characters extend above and below their core, in multiples of `marginUnit`. */
const CHARACTER_MARGIN = 1.2;
/** The range of core width over text height for a plate number. */
const MIN_LINE_ASPECT_RATIO = 1.5;
const MAX_LINE_ASPECT_RATIO = 6;
/** Boxes of one line differ in centre and in height by at most these fractions of its height. */
const MAX_CENTER_OFFSET = 0.25;
const MAX_HEIGHT_DIFFERENCE = 0.4;

/** The clockwise angle of the text. A long box shows it best, and a square one not at all. */
export function estimateTiltDegrees(boxes: Component[]): number {
  const getWeight = ({width, height}: Component): number =>
    Math.max(0, width - height) ** 2 * height;
  const totalWeight = sumBy(boxes, getWeight);
  return totalWeight > 0 ? sumBy(boxes, box => box.angleDegrees * getWeight(box)) / totalWeight : 0;
}

function createLine({centerX, centerY, width, height}: Component): TextLine {
  const marginUnit = (width * height) / (2 * (width + height));
  return {
    core: {left: centerX - width / 2, top: centerY - height / 2, width, height},
    marginUnit,
    textHeight: height + 2 * CHARACTER_MARGIN * marginUnit,
  };
}

function isOnLine(line: TextLine, part: TextLine): boolean {
  const centerOffset = line.core.top - part.core.top + (line.core.height - part.core.height) / 2;
  return (
    Math.abs(centerOffset) <= MAX_CENTER_OFFSET * line.textHeight &&
    Math.abs(line.textHeight - part.textHeight) <= MAX_HEIGHT_DIFFERENCE * line.textHeight &&
    joinCores(line.core, part.core).width <= MAX_LINE_ASPECT_RATIO * line.textHeight
  );
}

function joinCores(core: Region, other: Region): Region {
  const left = Math.min(core.left, other.left);
  const right = Math.max(getRight(core), getRight(other));
  return {...core, left, width: right - left};
}

/** Text height, reduced for a line that is too short or too long to be a plate number. */
export function scoreLine({core, textHeight}: TextLine): number {
  const aspectRatio = core.width / textHeight;
  return (
    textHeight *
    Math.min(1, aspectRatio / MIN_LINE_ASPECT_RATIO, MAX_LINE_ASPECT_RATIO / aspectRatio)
  );
}

/** Joins boxes that a logo or a gap separates, and returns the most plate-like line first. */
export function groupLines(boxes: Component[]): TextLine[] {
  const lines: TextLine[] = [];
  const parts = [...boxes].sort((a, b) => b.width * b.height - a.width * a.height).map(createLine);
  for (const part of parts) {
    const line = lines.find(existingLine => isOnLine(existingLine, part));
    if (line) {
      line.core = joinCores(line.core, part.core);
    } else {
      lines.push(part);
    }
  }
  return lines.sort((a, b) => scoreLine(b) - scoreLine(a));
}

/** Expands the line's core by `margins`, which are multiples of its `marginUnit`. */
export function getLineRegion(
  {core, marginUnit}: TextLine,
  margins: Margins,
  frameSize: Size,
): Region {
  return expandRegion(core, {x: margins.x * marginUnit, y: margins.y * marginUnit}, frameSize);
}
