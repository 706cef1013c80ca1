import * as fc from 'fast-check';
import { addDays } from '../../src/domain/dates';
import { loadProgress } from '../../src/services/progress';
import { startTestApp } from '../support/testApp';
import { anyHistory, liveThrough } from './randomHistory';

// The seed gives every property the same histories, so each is played only once. A failing one
// is not shrunk, since that would play hundreds more.
const played = new Map();

function forAnyHistory(check) {
  const property = fc.asyncProperty(anyHistory, async (history) => {
    const key = JSON.stringify(history);
    if (!played.has(key)) played.set(key, await liveThrough(history));
    await check(played.get(key));
  });
  return fc.assert(property, { numRuns: 20, endOnFailure: true });
}

test('the daily round asks every due review before anything else', () =>
  forAnyHistory(({ steps }) => {
    for (const { answer, dueIds } of steps.filter(({ isDailyRound }) => isDailyRound)) {
      expect(dueIds.includes(answer.questionId)).toBe(dueIds.length > 0);
      expect(answer.phase === 'review').toBe(dueIds.length > 0);
    }
  }));

test('a miss never returns the same day, by any route, and is due the next', () =>
  forAnyHistory(({ steps }) => {
    const missedOn = new Map();
    for (const { answer, card } of steps) {
      expect(missedOn.get(answer.questionId)).not.toBe(answer.date);
      if (answer.correct) continue;
      expect(card).toMatchObject({ box: 0, dueDate: addDays(answer.date, 1) });
      missedOn.set(answer.questionId, answer.date);
    }
  }));

test('XP equals the sum over answers and goal days', () =>
  forAnyHistory(({ student }) => {
    const answerXp = student.stored('Answer').reduce((xp, row) => xp + (row.correct ? 10 : 3), 0);
    const goalDays = student.stored('DayLog').filter(({ goalMet }) => goalMet).length;
    expect(student.storedProfile().xp).toBe(answerXp + 20 * goalDays);
  }));

test('every stored card follows from its answers', () =>
  forAnyHistory(({ student, schedule }) => {
    const line = (id, { box, dueDate }) => `${id} in box ${box} until ${dueDate}`;
    const stored = student.stored('CardState').map((card) => line(card.questionId, card));
    expect(stored).toEqual([...schedule.byId].map((entry) => line(...entry)));
  }));

test('every stored day adds up its answers', () =>
  forAnyHistory(({ student, steps }) => {
    const dates = new Set(steps.map(({ answer }) => answer.date));
    const expected = [...dates].map((date) => {
      const given = steps.filter(({ answer }) => answer.date === date);
      const count = (holds) => given.filter(holds).length;
      return {
        date,
        answered: given.length,
        correct: count(({ answer }) => answer.correct),
        newAnswered: count(({ card }) => card.timesSeen === 1),
        reviewsAnswered: count(({ answer, dueIds }) => dueIds.includes(answer.questionId)),
        distinctAnswered: new Set(given.map(({ answer }) => answer.questionId)).size,
        activeMs: given.reduce((ms, { answer }) => ms + answer.msTaken, 0),
      };
    });
    expect(student.stored('DayLog')).toMatchObject(expected);
  }));

test('a relaunch shows the same progress', () =>
  forAnyHistory(async ({ student }) => {
    const relaunched = await startTestApp(student.app);
    expect(await loadProgress(relaunched, student.id)).toEqual(await student.progress());
  }));

test('a student meets all 827 in the end, however the grade and nudge were changed', () =>
  fc.assert(
    fc.asyncProperty(anyHistory, async (history) => {
      const { student } = await liveThrough({ ...history, isNearlyExhausted: false });
      // Nothing repeats within a day while questions are unseen, so 827 answers must be enough.
      await student.play({ answers: 827, knows: () => student.app.random() < 0.8 });
      expect(new Set(student.stored('Answer').map((row) => row.questionId)).size).toBe(827);
      expect((await student.status()).unseen).toBe(0);
    }),
    { numRuns: 3, endOnFailure: true },
  ));
