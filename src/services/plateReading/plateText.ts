import {plateSchema} from '@curbmark/domain/plate';
import type {PlateCandidate} from '@curbmark/domain/plateRead';
import {STATE_NAMES} from '@curbmark/domain/states';
import orderBy from 'lodash/orderBy';
import sumBy from 'lodash/sumBy';
import uniqBy from 'lodash/uniqBy';
import type {RecognizedCharacter} from './recognizeText';

const STATE_WORDS = new Set(
  Object.values(STATE_NAMES).map(name => name.toUpperCase().replace(/[^A-Z]/g, '')),
);

/** The factor that favours a reading with as many characters as the segmentation counted. */
const EXPECTED_LENGTH_WEIGHT = 2;

/** The confidence is that of the least certain character; a mean would hide one wrong character. */
export function createReading(characters: RecognizedCharacter[]): PlateCandidate {
  return {
    rawText: characters.map(({character}) => character).join(''),
    confidence: Math.min(1, ...characters.map(({probability}) => probability)),
  };
}

/**
 * Returns the plate numbers among several readings of one line, the most confident first. When
 * readings disagree, each confidence is multiplied by its weighted share of their sum.
 */
export function mergeReadings(readings: PlateCandidate[], expectedLength = 0): PlateCandidate[] {
  function getWeight({rawText, confidence}: PlateCandidate): number {
    return rawText.length === expectedLength ? EXPECTED_LENGTH_WEIGHT * confidence : confidence;
  }

  // One reading identifies a state name; the others are then misreadings of it.
  if (readings.some(({rawText}) => STATE_WORDS.has(rawText))) {
    return [];
  }
  const distinctReadings = uniqBy(orderBy(readings, 'confidence', 'desc'), 'rawText');
  const totalWeight = sumBy(distinctReadings, getWeight);
  // Most slogans exceed a plate number's 8 characters, so they need no list.
  const candidates = distinctReadings
    .filter(({rawText}) => plateSchema.safeParse(rawText).success)
    .map(reading => ({
      ...reading,
      confidence: reading.confidence * (getWeight(reading) / totalWeight),
    }));
  return orderBy(candidates, 'confidence', 'desc');
}
