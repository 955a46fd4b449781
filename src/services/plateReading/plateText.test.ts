import {createReading, mergeReadings} from './plateText';

it('takes the lowest character probability as the confidence', () => {
  const reading = createReading([
    {character: 'A', probability: 0.99},
    {character: '8', probability: 0.4},
    {character: '1', probability: 0.98},
  ]);

  expect(reading).toEqual({rawText: 'A81', confidence: 0.4});
});

it('keeps the best confidence of readings that agree', () => {
  const candidates = mergeReadings([
    {rawText: 'ABC123', confidence: 0.8},
    {rawText: 'ABC123', confidence: 0.9},
  ]);

  expect(candidates).toEqual([{rawText: 'ABC123', confidence: 0.9}]);
});

it('ranks one clear reading above two doubtful ones', () => {
  const candidates = mergeReadings([
    {rawText: 'ABCC123', confidence: 0.6},
    {rawText: 'ABCC123', confidence: 0.7},
    {rawText: 'ABC123', confidence: 0.9},
  ]);

  expect(candidates.map(({rawText}) => rawText)).toEqual(['ABC123', 'ABCC123']);
});

it('halves the confidence of two equally confident readings that disagree', () => {
  const candidates = mergeReadings([
    {rawText: 'ABC123', confidence: 0.9},
    {rawText: 'A8C123', confidence: 0.9},
  ]);

  expect(candidates.map(({confidence}) => confidence)).toEqual([0.45, 0.45]);
});

it.each(['', '7', 'NEWYORK', 'SUNSHINESTATE'])('drops the reading "%s"', rawText => {
  expect(mergeReadings([{rawText, confidence: 1}])).toEqual([]);
});

it('drops a misreading of a state name that another reading identifies', () => {
  const candidates = mergeReadings([
    {rawText: 'NEVADA', confidence: 0.9},
    {rawText: 'NEVADI', confidence: 0.4},
  ]);

  expect(candidates).toEqual([]);
});

it('prefers the reading that has the expected length', () => {
  const readings = [
    {rawText: 'BC123', confidence: 1},
    {rawText: 'ABC123', confidence: 0.9},
  ];

  expect(mergeReadings(readings, 6)[0].rawText).toBe('ABC123');
});
