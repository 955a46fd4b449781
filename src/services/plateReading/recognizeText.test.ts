import {readFileSync} from 'node:fs';
import path from 'node:path';
import {MODEL_DIRECTORY} from '../../../dev/plates/modelDirectory';
import {CHARACTER_CLASSES} from './characterClasses';
import {decodeCharacters} from './recognizeText';

const BLANK = '';
const DICTIONARY = [
  BLANK,
  ...readFileSync(path.join(MODEL_DIRECTORY, 'ppocr_keys_v1.txt'), 'utf8').split('\n'),
];

/** Each step maps dictionary entries to their probabilities. */
function decodeSteps(...steps) {
  const data = Float32Array.from(steps.flatMap(step => DICTIONARY.map(entry => step[entry] ?? 0)));
  return decodeCharacters({data, dims: [1, steps.length, DICTIONARY.length]});
}

it('has the class of every letter and digit in the dictionary', () => {
  const entries = Object.entries(CHARACTER_CLASSES).flatMap(([character, classes]) =>
    classes.map(index => [index, character]),
  );

  const expectedEntries = DICTIONARY.flatMap((entry, index) =>
    /^[A-Za-z0-9]$/.test(entry) ? [[index, entry.toUpperCase()]] : [],
  );
  expect(new Map(entries)).toEqual(new Map(expectedEntries));
});

it('merges adjacent steps of one character at their highest probability', () => {
  expect(decodeSteps({A: 0.75}, {A: 1})).toEqual([{character: 'A', probability: 1}]);
});

it('keeps a repeated character that a blank separates', () => {
  expect(decodeSteps({7: 1}, {[BLANK]: 1}, {7: 1})).toHaveLength(2);
});

it('adds the probabilities of upper and lower case', () => {
  expect(decodeSteps({C: 0.5, c: 0.5})).toEqual([{character: 'C', probability: 1}]);
});

it('skips punctuation and other scripts', () => {
  expect(decodeSteps({'-': 1}, {山: 0.6, W: 0.4})).toEqual([]);
});

it('skips a mark that resembles no character in particular', () => {
  expect(decodeSteps({1: 0.3, 7: 0.25, L: 0.25, T: 0.2})).toEqual([]);
});
