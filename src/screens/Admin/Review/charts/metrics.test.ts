import {getAxisMaximum} from './metrics';

it.each([
  [0, 2],
  [1, 2],
  [7, 8],
  [21, 22],
  [31, 40],
  [100, 100],
  [143_500, 160_000],
])('ends the axis for a maximum of %d at %d', (maxValue, expectedMaximum) => {
  expect(getAxisMaximum(maxValue)).toBe(expectedMaximum);
});
