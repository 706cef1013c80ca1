import {
  cardOf,
  cardsOf,
  DUE_TODAY,
  idsInSkill,
  MISSED_TODAY,
  QUESTION_IDS,
  repeated,
} from '../rules/samples';
import { idsOf, never, phasesOf, startStudent } from './testStudent';

const commas = idsInSkill('commas');
const tenses = idsInSkill('tenses');

/** Takes every other question out of today's play. */
const missedExcept = (openIds) =>
  cardsOf(
    QUESTION_IDS.filter((id) => !openIds.includes(id)),
    MISSED_TODAY,
  );

describe('the daily round', () => {
  test('runs due reviews, then the day’s new questions, then bonus', async () => {
    const ana = await startStudent({ dailyGoal: 5, cards: cardsOf(commas.slice(0, 3), DUE_TODAY) });
    expect(await ana.status()).toMatchObject({ phase: 'review', due: 3 });
    expect(phasesOf(await ana.play({ answers: 12 }))).toEqual([
      ...repeated('review', 3),
      ...repeated('new', 5),
      ...repeated('bonus', 4),
    ]);
  });

  test('opens with yesterday’s misses', async () => {
    const ana = await startStudent();
    const monday = idsOf(await ana.play({ knows: (_, index) => index !== 4 }));
    const tuesday = await ana.playDays([1], { answers: 2 });
    expect(idsOf(tuesday)[0]).toBe(monday[4]);
    expect(phasesOf(tuesday)).toEqual(['review', 'new']);
  });

  test('reviews the oldest due date first, and within a date the lowest box', async () => {
    const [a, b, c, d, e] = commas;
    const cards = [
      cardOf(a, { due: 0, box: 2 }),
      cardOf(b, { due: -1, box: 3, answered: -17 }),
      cardOf(c, { due: 0, box: 0 }),
      cardOf(d, { due: -9, box: 5, answered: -89 }),
      cardOf(e, { due: -1, box: 1, answered: -4 }),
    ];
    const ana = await startStudent({ cards });
    expect(idsOf(await ana.play({ answers: 5 }))).toEqual([d, e, b, c, a]);
  });

  test('keeps its order when the tick comes during reviews', async () => {
    const ana = await startStudent({ cards: cardsOf(commas.slice(0, 32), DUE_TODAY) });
    const outcomes = await ana.play({ answers: 43 });
    expect(outcomes.findIndex(({ metDailyGoal }) => metDailyGoal)).toBe(29);
    expect(phasesOf(outcomes)).toEqual([
      ...repeated('review', 32),
      ...repeated('new', 10),
      'bonus',
    ]);
  });

  test('resumes where the day stands on "Keep going"', async () => {
    const ana = await startStudent({ dailyGoal: 5, cards: cardsOf(commas.slice(0, 2), DUE_TODAY) });
    await ana.play({ answers: 1 });
    expect(phasesOf(await ana.play({ answers: 3 }))).toEqual(['review', 'new', 'new']);
    expect(phasesOf(await ana.play())).toEqual(['new', 'new', 'new']);
    expect(phasesOf(await ana.play({ answers: 1 }))).toEqual(['bonus']);
  });
});

describe('bonus', () => {
  test('goes weakest skill, new questions, other seen questions, then replays', async () => {
    const [weakHigh, weakLow, weakMissed] = commas;
    const [otherHigh, otherLow, ...unseen] = tenses.slice(0, 9);
    const cards = [
      cardOf(weakHigh, { box: 4, due: 1 }),
      cardOf(weakLow, { box: 3, due: 9 }),
      cardOf(otherHigh, { box: 2, due: 1 }),
      cardOf(otherLow, { box: 1, due: 2 }),
      ...missedExcept([weakHigh, weakLow, otherHigh, otherLow, ...unseen]),
    ];
    const ana = await startStudent({ dailyGoal: 5, cards });
    await ana.miss(repeated(weakMissed, 5));
    const dayNew = idsOf(await ana.play());

    const bonus = await ana.play({ answers: 11 });
    const ids = idsOf(bonus);
    expect(phasesOf(bonus)).toEqual(repeated('bonus', 11));
    expect(ids.slice(0, 2)).toEqual([weakLow, weakHigh]);
    expect(new Set([...dayNew, ...ids.slice(2, 4)])).toEqual(new Set(unseen));
    expect(ids.slice(4)).toEqual([otherLow, otherHigh, ...dayNew]);
  });

  test('stays with the skill that was weakest when the round started', async () => {
    const cards = cardsOf([...commas.slice(0, 20), ...tenses.slice(0, 20)]);
    const ana = await startStudent({ dailyGoal: 5, cards });
    await ana.miss([...commas.slice(0, 5), ...tenses.slice(0, 4)]);
    await ana.answer([tenses[4]]);
    await ana.play();

    // Two right answers are enough to lift commas above tenses.
    const bonus = await ana.play({ answers: 8 });
    expect(bonus.map(({ answer }) => answer.skillId)).toEqual(repeated('commas', 8));
    expect((await ana.firstShowing()).question.skill).toBe('tenses');
  });

  describe('with only replays left', () => {
    const open = commas.slice(0, 3);
    let ana;
    beforeEach(async () => {
      ana = await startStudent({ cards: missedExcept(open) });
      await ana.answer(open);
    });

    test('never ends, and takes them in turn', async () => {
      expect(idsOf(await ana.play({ answers: 9 }))).toEqual(repeated(open, 3).flat());
    });

    test('still takes them in turn after the local time goes back', async () => {
      const { date } = ana.app.clock.now();
      ana.app.clock.set(date, '14:00:00', -3);
      expect(idsOf(await ana.play({ answers: 6 }))).toEqual(repeated(open, 2).flat());
    });

    test('has nothing to show once they are all missed, until tomorrow', async () => {
      expect(idsOf(await ana.play({ answers: 9, knows: never }))).toEqual(open);
      expect(await ana.firstShowing()).toBeNull();
      ana.goToDay(1);
      expect(await ana.status()).toMatchObject({ phase: 'review', due: 827 });
    });
  });
});
