import maxBy from 'lodash/maxBy';
import type {Region} from '../../capabilities/Frame';
import {findConnectedPixels} from './findConnectedPixels';
import {invertImage, type GrayImage} from './grayImage';
import {expandRegion, getBottom, getRight} from './regions';

export interface CharacterRow {
  /** The bounding box of the full-height characters. */
  bounds: Region;
  /** Omits a character that touches another mark, and may include a logo. */
  characterCount: number;
}

/** The threshold's position between background and character brightness. */
const THRESHOLD_FRACTION = 0.58;
/** As a fraction of the estimated text height. */
const MIN_CHARACTER_HEIGHT = 0.55;
const MAX_CHARACTER_ASPECT_RATIO = 0.9;
/** The tops and the bottoms of a row's characters differ by at most this fraction of their height. */
const MAX_EDGE_OFFSET = 0.1;
const MIN_CHARACTER_COUNT = 3;
/** Stacked letters, hyphens and stickers are shorter than this fraction of the row's height. */
const MIN_MARK_HEIGHT = 0.75;
/** How far an unaligned mark can extend the row beyond the estimate, as a fraction of its height. */
const MAX_MARK_EXTENSION = 0.2;

function getQuantile(samples: number[], fraction: number): number {
  return Float32Array.from(samples).sort()[Math.floor(samples.length * fraction)] ?? 0;
}

function chooseThreshold(image: GrayImage, estimate: Region): number {
  // The middle of the estimate holds only characters and their background.
  const inset = -0.3 * estimate.height;
  const region = expandRegion(estimate, {x: inset, y: inset}, image);
  const samples = [];
  for (let y = region.top; y < getBottom(region); y++) {
    const startIndex = y * image.width + region.left;
    samples.push(...image.values.subarray(startIndex, startIndex + region.width));
  }
  const background = getQuantile(samples, 0.1);
  return background + THRESHOLD_FRACTION * (getQuantile(samples, 0.9) - background);
}

function getBoundingBox(indexes: number[], width: number): Region {
  let [minX, minY, maxX, maxY] = [Infinity, Infinity, 0, 0];
  for (const index of indexes) {
    const x = index % width;
    const y = (index - x) / width;
    minX = Math.min(minX, x);
    minY = Math.min(minY, y);
    maxX = Math.max(maxX, x);
    maxY = Math.max(maxY, y);
  }
  return {left: minX, top: minY, width: maxX + 1 - minX, height: maxY + 1 - minY};
}

/** A mark is a connected area that is brighter than `threshold`. */
function findMarks(values: Float32Array, width: number, threshold: number): Region[] {
  return findConnectedPixels(values, width, threshold).map(area => getBoundingBox(area, width));
}

function areAligned(mark: Region, other: Region): boolean {
  const topOffset = Math.abs(mark.top - other.top);
  const bottomOffset = Math.abs(getBottom(mark) - getBottom(other));
  return Math.max(topOffset, bottomOffset) <= MAX_EDGE_OFFSET * mark.height;
}

/** Returns the largest set of character-shaped marks that share their top and their bottom. */
function findAlignedMarks(image: GrayImage, threshold: number, textHeight: number): Region[] {
  const marks = findMarks(image.values, image.width, threshold).filter(
    ({width, height}) =>
      height > MIN_CHARACTER_HEIGHT * textHeight &&
      height < image.height &&
      width < MAX_CHARACTER_ASPECT_RATIO * height,
  );
  const rows = marks.map(mark => marks.filter(other => areAligned(mark, other)));
  return maxBy(rows, 'length') ?? [];
}

function segmentLightCharacters(image: GrayImage, estimate: Region): CharacterRow | undefined {
  const threshold = chooseThreshold(image, estimate);
  const characters = findAlignedMarks(image, threshold, estimate.height);
  if (characters.length < MIN_CHARACTER_COUNT) {
    return undefined;
  }
  const top = getQuantile(
    characters.map(character => character.top),
    0.5,
  );
  const bottom = getQuantile(characters.map(getBottom), 0.5);

  // Between `top` and `bottom`, a character is separate from artwork that touches it above or below.
  const rowValues = image.values.subarray(top * image.width, bottom * image.width);
  const marks = findMarks(rowValues, image.width, threshold).filter(
    mark =>
      mark.height >= MIN_MARK_HEIGHT * (bottom - top) &&
      getRight(mark) > estimate.left &&
      mark.left < getRight(estimate),
  );
  const limits = expandRegion(estimate, {x: MAX_MARK_EXTENSION * estimate.height, y: 0}, image);
  const left = Math.min(
    ...characters.map(character => character.left),
    ...marks.map(mark => Math.max(mark.left, limits.left)),
  );
  const right = Math.max(
    ...characters.map(getRight),
    ...marks.map(mark => Math.min(getRight(mark), getRight(limits))),
  );
  return {
    bounds: {left, top, width: right - left, height: bottom - top},
    characterCount: characters.length,
  };
}

/**
 * Finds the row of dark or light characters that `estimate` approximates. Returns undefined when
 * too few characters are distinct from their background.
 */
export function segmentCharacters(image: GrayImage, estimate: Region): CharacterRow | undefined {
  const rows = [invertImage(image), image].map(variant =>
    segmentLightCharacters(variant, estimate),
  );
  return maxBy(rows, 'characterCount');
}
