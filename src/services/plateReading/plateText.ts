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

/** The confidence is that of the least certain character; a mean would hide one wrong character. */
export function createReading(characters: RecognizedCharacter[]): PlateCandidate {
  return {
    rawText: characters.map(({character}) => character).join(''),
    confidence: Math.min(1, ...characters.map(({probability}) => probability)),
  };
}

/**
 * Returns the plate numbers among several readings of one line, the most confident first. When
 * readings disagree, each confidence is multiplied by its share of their sum.
 */
export function mergeReadings(readings: PlateCandidate[]): PlateCandidate[] {
  // One reading identifies a state name; the others are then misreadings of it.
  if (readings.some(({rawText}) => STATE_WORDS.has(rawText))) {
    return [];
  }
  const distinctReadings = uniqBy(orderBy(readings, 'confidence', 'desc'), 'rawText');
  const confidenceSum = sumBy(distinctReadings, 'confidence');
  return distinctReadings
    .filter(({rawText}) => plateSchema.safeParse(rawText).success)
    .map(({rawText, confidence}) => ({
      rawText,
      confidence: confidence * (confidence / confidenceSum),
    }));
}
