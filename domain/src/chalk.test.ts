import {buildChalkMark, MARKED_POSITIONS, MOVED_POSITIONS} from '../../test/support/chalk';
import {evaluateChalkRecheck, findCurrentChalkMark} from './chalk';
import {addDuration, HOUR_MS, MINUTE_MS} from './time';

function recheckAfter(elapsedMs, positions = MARKED_POSITIONS) {
  const mark = buildChalkMark();
  const observation = {...positions, observedAt: addDuration(mark.markedAt, elapsedMs)};
  return evaluateChalkRecheck({mark, observation, timeLimitMin: 60});
}

describe('evaluateChalkRecheck', () => {
  it('finds a violation exactly at the limit', () => {
    expect(recheckAfter(HOUR_MS)).toEqual({kind: 'violation', elapsedMin: 60});
  });

  it('finds no violation 1 ms before the limit', () => {
    expect(recheckAfter(HOUR_MS - 1)).toEqual({kind: 'withinLimit', elapsedMin: 59});
  });

  it.each([
    {frontPos: 4, rearPos: 9},
    {frontPos: 3, rearPos: 8},
    {frontPos: 9, rearPos: 3},
  ])('reports front $frontPos and rear $rearPos as moved, even past the limit', positions => {
    expect(recheckAfter(2 * HOUR_MS, positions)).toEqual({kind: 'moved'});
  });

  it('counts no negative time when the recheck precedes the mark', () => {
    expect(recheckAfter(-MINUTE_MS)).toEqual({kind: 'withinLimit', elapsedMin: 0});
  });
});

describe('findCurrentChalkMark', () => {
  const firstMark = buildChalkMark({markedAt: '2027-01-08T20:00:00.000Z'});
  const movedMark = buildChalkMark({markedAt: '2027-01-08T20:10:00.000Z', ...MOVED_POSITIONS});
  const matchingMark = buildChalkMark({markedAt: '2027-01-08T20:20:00.000Z'});

  it('keeps the earlier of two marks with the same positions', () => {
    expect(findCurrentChalkMark([matchingMark, firstMark])).toBe(firstMark);
  });

  it('takes the later of two marks with different positions', () => {
    expect(findCurrentChalkMark([firstMark, movedMark])).toBe(movedMark);
  });

  it('does not count from before a move when the positions match again', () => {
    expect(findCurrentChalkMark([firstMark, movedMark, matchingMark])).toBe(matchingMark);
  });
});
