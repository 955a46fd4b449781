import {findComponents} from './findComponents';

function findInRows(...rows) {
  const probabilities = Float32Array.from(rows.join(''), cell => (cell === '#' ? 1 : 0));
  return findComponents(probabilities, rows[0].length);
}

it('measures a level rectangle', () => {
  expect(findInRows('......', '.####.', '.####.')).toEqual([
    {centerX: 3, centerY: 2, width: 4, height: 2, angleDegrees: 0, meanProbability: 1},
  ]);
});

it('does not connect the end of a row to the start of the next', () => {
  expect(findInRows('..##', '#...')).toHaveLength(2);
});

it('gives a positive angle to an area that descends to the right', () => {
  const [component] = findInRows('####........', '########....', '....########', '........####');

  expect(component.angleDegrees).toBeCloseTo(13, 0);
});
