import * as fc from 'fast-check';
import { streaksOf } from '../../src/domain/streaks';
import { day } from './samples';

// One mark a day, ending today: "x" met the goal, "o" practiced short of it, "." stayed away.
const logsOf = (marks) =>
  [...marks].flatMap((mark, index) =>
    mark === '.' ? [] : { date: day(index + 1 - marks.length), goalMet: mark === 'x' },
  );

test.each([
  ['no practice', '', 0, 0],
  ['practice short of the goal', 'ooo', 0, 0],
  ['a run through today', 'xxx', 3, 3],
  ['a run through yesterday, with today still open', 'xxx.', 3, 3],
  ['a run through yesterday, with today begun', 'xxxo', 3, 3],
  ['a whole day away', 'xxx..', 0, 3],
  ['a whole day short of the goal', 'xxxo.', 0, 3],
  ['a fresh start', 'xxx.x', 1, 3],
  ['a new best', 'xx.xxx', 3, 3],
])('%s (%s) gives streak %i and best %i', (_, marks, streak, bestStreak) => {
  expect(streaksOf(logsOf(marks), day(0))).toMatchObject({ streak, bestStreak });
});

test('a run that reaches into tomorrow counts whole', () => {
  expect(streaksOf(logsOf('xxx'), day(-1)).streak).toBe(3);
});

test('a run that lies wholly in the future is not the current one', () => {
  expect(streaksOf(logsOf('xx.....xxx'), day(-8)).streak).toBe(2);
});

test('the last goal date is null until a goal is met', () => {
  expect(streaksOf(logsOf('oo'), day(0)).lastGoalDate).toBeNull();
  expect(streaksOf(logsOf('xxo'), day(0)).lastGoalDate).toBe(day(-1));
});

test('streaks match the runs in any history', () => {
  const histories = fc.string({ unit: fc.constantFrom(...'xxxo.'), size: 'medium' });
  fc.assert(
    fc.property(histories, (marks) => {
      expect(streaksOf(logsOf(marks), day(0))).toMatchObject({
        streak: marks.match(/(x+)[^x]?$/)?.[1].length ?? 0,
        bestStreak: Math.max(...marks.split(/[^x]/).map(({ length }) => length)),
      });
    }),
  );
});
