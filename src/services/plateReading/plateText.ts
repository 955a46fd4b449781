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

/** Slogans need no list, because they exceed a plate number's 8 characters. */
function isPlateNumber(text: string): boolean {
  return plateSchema.safeParse(text).success && !STATE_WORDS.has(text);
}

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
  const distinctReadings = uniqBy(orderBy(readings, 'confidence', 'desc'), 'rawText');
  const confidenceSum = sumBy(distinctReadings, 'confidence');
  return distinctReadings
    .filter(({rawText}) => isPlateNumber(rawText))
    .map(({rawText, confidence}) => ({
      rawText,
      confidence: confidence * (confidence / confidenceSum),
    }));
}
