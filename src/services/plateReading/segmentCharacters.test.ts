import {invertImage} from './grayImage';
import {segmentCharacters} from './segmentCharacters';

const WIDTH = 160;
const HEIGHT = 40;
const ESTIMATE = {left: 56, top: 8, width: 72, height: 24};

function buildCharacter(left) {
  return {left, top: 10, width: 8, height: 20};
}

const CHARACTERS = [60, 74, 88, 102].map(buildCharacter);
const EXPECTED_ROW = {bounds: {left: 60, top: 10, width: 50, height: 20}, characterCount: 4};

/** Draws black rectangles on white. */
function drawImage(...rectangles) {
  const values = new Float32Array(WIDTH * HEIGHT).fill(1);
  for (const {left, top, width, height} of rectangles) {
    for (let y = top; y < top + height; y++) {
      values.fill(-1, y * WIDTH + left, y * WIDTH + left + width);
    }
  }
  return {width: WIDTH, height: HEIGHT, values};
}

it('finds dark characters on a light plate', () => {
  expect(segmentCharacters(drawImage(...CHARACTERS), ESTIMATE)).toEqual(EXPECTED_ROW);
});

it('finds light characters on a dark plate', () => {
  expect(segmentCharacters(invertImage(drawImage(...CHARACTERS)), ESTIMATE)).toEqual(EXPECTED_ROW);
});

it('includes an aligned character outside the estimate', () => {
  const image = drawImage(buildCharacter(20), ...CHARACTERS);

  expect(segmentCharacters(image, ESTIMATE).bounds.left).toBe(20);
});

it('includes a character that touches artwork below it', () => {
  const image = drawImage(...CHARACTERS, {left: 0, top: 30, width: 64, height: 10});

  expect(segmentCharacters(image, ESTIMATE).bounds).toEqual(EXPECTED_ROW.bounds);
});

it('excludes stacked letters inside the estimate', () => {
  const stackedLetters = [10, 21].map(top => ({left: 116, top, width: 6, height: 9}));

  expect(segmentCharacters(drawImage(...CHARACTERS, ...stackedLetters), ESTIMATE)).toEqual(
    EXPECTED_ROW,
  );
});

it('excludes the edge of the plate', () => {
  const image = drawImage(...CHARACTERS, {left: 40, top: 0, width: 3, height: HEIGHT});

  expect(segmentCharacters(image, ESTIMATE)).toEqual(EXPECTED_ROW);
});

it('returns undefined for a blank image', () => {
  expect(segmentCharacters(drawImage(), ESTIMATE)).toBeUndefined();
});
