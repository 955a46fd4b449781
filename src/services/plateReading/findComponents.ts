import type {Size} from '../../capabilities/Frame';
import {findConnectedPixels} from './findConnectedPixels';

/** The rectangle that has the same centroid and second moments as a set of connected pixels. */
export interface Component extends Size {
  centerX: number;
  centerY: number;
  /** Clockwise from the x axis to the side that `width` measures, from -45 to 45. */
  angleDegrees: number;
  meanProbability: number;
}

const MIN_PIXEL_PROBABILITY = 0.3;

function fitRectangle(probabilities: Float32Array, width: number, indexes: number[]): Component {
  const sums = {x: 0, y: 0, xx: 0, xy: 0, yy: 0, probability: 0};
  for (const index of indexes) {
    const x = (index % width) + 0.5;
    const y = Math.floor(index / width) + 0.5;
    sums.x += x;
    sums.y += y;
    sums.xx += x * x;
    sums.xy += x * y;
    sums.yy += y * y;
    sums.probability += probabilities[index] ?? 0;
  }
  const centerX = sums.x / indexes.length;
  const centerY = sums.y / indexes.length;
  const varianceX = sums.xx / indexes.length - centerX ** 2;
  const varianceY = sums.yy / indexes.length - centerY ** 2;
  const covariance = sums.xy / indexes.length - centerX * centerY;
  const angle = covariance === 0 ? 0 : Math.atan((2 * covariance) / (varianceX - varianceY)) / 2;
  const varianceShift = covariance * Math.tan(angle);
  // n adjacent pixels have a variance of (n² - 1) / 12.
  return {
    centerX,
    centerY,
    width: Math.sqrt(12 * (varianceX + varianceShift) + 1),
    height: Math.sqrt(12 * (varianceY - varianceShift) + 1),
    angleDegrees: (angle * 180) / Math.PI,
    meanProbability: sums.probability / indexes.length,
  };
}

/** Finds the connected areas of a row-major probability map. */
export function findComponents(probabilities: Float32Array, width: number): Component[] {
  return findConnectedPixels(probabilities, width, MIN_PIXEL_PROBABILITY).map(indexes =>
    fitRectangle(probabilities, width, indexes),
  );
}
