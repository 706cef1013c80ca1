import * as fc from 'fast-check';
import { cardAfterAnswer, isDue, isMastered } from '../../src/domain/cards';
import { cardOf, day, MISSED_TODAY, range, RIGHT_TODAY } from './samples';

const NOW = { date: day(0), stamp: `${day(0)}T16:00:00.000+00:00` };

describe('a right answer', () => {
  test('puts an unseen question in box 1, due in 3 days', () => {
    expect(cardAfterAnswer(undefined, true, NOW)).toEqual({
      box: 1,
      dueDate: day(3),
      timesSeen: 1,
      timesMissed: 0,
      missReviewed: false,
      lastAnsweredAt: NOW.stamp,
      lastAnsweredDate: NOW.date,
    });
  });

  test.each([
    [0, 1, 3],
    [1, 2, 7],
    [2, 3, 16],
    [3, 4, 35],
    [4, 5, 80],
    [5, 5, 80],
  ])('takes box %i to box %i, due in %i days', (before, box, days) => {
    const card = cardAfterAnswer(cardOf('q', { box: before, due: -4, answered: -90 }), true, NOW);
    expect(card).toMatchObject({ box, dueDate: day(days), timesSeen: 2 });
  });

  test('to a replay leaves the box and the due date alone', () => {
    const card = cardAfterAnswer(cardOf('q', RIGHT_TODAY), true, NOW);
    expect(card).toMatchObject({ box: 1, dueDate: day(3), timesSeen: 2 });
  });
});

describe('a miss', () => {
  const RESET = { box: 0, dueDate: day(1) };

  test.each(range(6))('takes box %i to box 0, due tomorrow', (box) => {
    const card = cardAfterAnswer(cardOf('q', { box, timesSeen: 9, timesMissed: 2 }), false, NOW);
    expect(card).toMatchObject({ ...RESET, timesSeen: 10, timesMissed: 3 });
  });

  test.each([
    ['an unseen question', undefined],
    ['a question answered right earlier today', cardOf('q', RIGHT_TODAY)],
  ])('resets %s too', (_, card) => {
    expect(cardAfterAnswer(card, false, NOW)).toMatchObject({ ...RESET, timesMissed: 1 });
  });
});

test('a box rises at most once per date, and any miss leaves it at 0', () => {
  fc.assert(
    fc.property(fc.nat(5), fc.array(fc.boolean(), { minLength: 1 }), (box, results) => {
      const card = results.reduce(
        (before, correct) => cardAfterAnswer(before, correct, NOW),
        cardOf('q', { box }),
      );
      expect(card.box).toBe(results.includes(false) ? 0 : Math.min(box + 1, 5));
    }),
  );
});

test('a question is mastered from box 3', () => {
  expect(range(6).filter((box) => isMastered({ box }))).toEqual([3, 4, 5]);
});

test.each([
  ['was due last week', { answered: -10, due: -7 }, true],
  ['is due today', { due: 0 }, true],
  ['is due tomorrow', MISSED_TODAY, false],
  ['was answered a day ahead, as travel allows', { answered: 1, due: 4 }, false],
  ['was answered two days ahead, by a wrong clock', { answered: 2, due: 5 }, true],
])('whether to review a card that %s', (_, dates, expected) => {
  expect(isDue(cardOf('q', dates), day(0))).toBe(expected);
});
