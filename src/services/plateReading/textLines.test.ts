import {estimateTiltDegrees, getLineRegion, groupLines} from './textLines';

function buildBox(overrides = {}) {
  return {
    centerX: 100,
    centerY: 80,
    width: 80,
    height: 24,
    angleDegrees: 0,
    meanProbability: 1,
    ...overrides,
  };
}

it('joins the two halves of a number', () => {
  const lines = groupLines([buildBox(), buildBox({centerX: 230})]);

  expect(lines.map(({core}) => core)).toEqual([{left: 60, top: 68, width: 210, height: 24}]);
});

it('keeps small text beside the number on its own line', () => {
  expect(groupLines([buildBox(), buildBox({centerX: 230, height: 6})])).toHaveLength(2);
});

it('keeps distant text of the same height on its own line', () => {
  expect(groupLines([buildBox(), buildBox({centerX: 600})])).toHaveLength(2);
});

it('ranks tall text above a longer slogan', () => {
  const [firstLine] = groupLines([buildBox({centerY: 140, width: 280, height: 10}), buildBox()]);

  expect(firstLine.core.width).toBe(80);
});

it('ranks a number above a taller square logo', () => {
  const [firstLine] = groupLines([buildBox({centerY: 200, width: 40, height: 40}), buildBox()]);

  expect(firstLine.core.width).toBe(80);
});

it('ignores the angle of a square box when it estimates the tilt', () => {
  const boxes = [buildBox({angleDegrees: 10}), buildBox({width: 24, angleDegrees: -40})];

  expect(estimateTiltDegrees(boxes)).toBe(10);
});

it('keeps the region of a line inside the frame', () => {
  const [line] = groupLines([buildBox()]);

  const region = getLineRegion(line, {x: 50, y: 50}, {width: 200, height: 100});

  expect(region).toEqual({left: 0, top: 0, width: 200, height: 100});
});
