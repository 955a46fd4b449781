import fc from 'fast-check';
import {listSimilarPlates} from './similarPlates';

it.each(['0O', '0D', '0Q', 'OD', 'OQ', 'DQ', '1I', '2Z', '5S', '8B', '6G'])(
  'substitutes within %s',
  ([character, substitute]) => {
    expect(listSimilarPlates(`A${character}7`)).toContain(`A${substitute}7`);
  },
);

it('swaps each pair of adjacent characters', () => {
  expect(listSimilarPlates('ACE7')).toEqual(['CAE7', 'AEC7', 'AC7E']);
});

it('does not combine two changes', () => {
  expect(listSimilarPlates('5A8')).not.toContain('SAB');
});

it('leaves out the plate itself when a swap changes nothing', () => {
  expect(listSimilarPlates('AA')).toEqual([]);
});

it('is symmetric', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^[A-Z0-9]{2,8}$/), plate => {
      for (const similarPlate of listSimilarPlates(plate)) {
        expect(listSimilarPlates(similarPlate)).toContain(plate);
      }
    }),
    {seed: 1},
  );
});
