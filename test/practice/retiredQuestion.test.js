import { sumOf } from '../../src/domain/arithmetic';
import { loadDashboard } from '../../src/services/dashboard';
import { cardOf, cardsOf, DUE_TODAY, MASTERED, QUESTION_IDS } from '../rules/samples';
import { idsOf, startStudent } from './testStudent';

const RETIRED = { id: 'commas-retired', skill: 'commas', choices: ['a', 'b'], correctIndex: 0 };

describe('a stored question id that the bank lacks', () => {
  test('is kept, and is skipped by reviews, bonus and skill practice', async () => {
    // Overdue and in the lowest box, so every route would take it first.
    const retired = cardOf(RETIRED.id, { box: 0, answered: -9, due: -8 });
    const ana = await startStudent({ cards: [retired, ...cardsOf(QUESTION_IDS)] });
    expect(await ana.status()).toMatchObject({ due: 0, unseen: 0, phase: 'bonus' });

    const asked = [...(await ana.play()), ...(await ana.play({ skillId: 'commas', answers: 3 }))];
    expect(asked).toHaveLength(13);
    expect(ana.stored('CardState')[0]).toMatchObject({ questionId: RETIRED.id, timesSeen: 1 });
  });

  test('does not take the place of the last unseen question', async () => {
    const [unseenId, ...seenIds] = QUESTION_IDS;
    const ana = await startStudent({ cards: [cardOf(RETIRED.id, DUE_TODAY), ...cardsOf(seenIds)] });
    expect(await ana.status()).toMatchObject({ unseen: 1, phase: 'new' });
    expect(idsOf(await ana.play({ answers: 1 }))).toEqual([unseenId]);
  });

  test('is in no ring', async () => {
    const ana = await startStudent({ cards: cardsOf([RETIRED.id, QUESTION_IDS[0]], MASTERED) });
    const { skills } = await ana.progress();
    expect([sumOf(skills, 'seen'), sumOf(skills, 'mastered')]).toEqual([1, 1]);
  });

  test('still counts in reports, though it has no sentence to list', async () => {
    const ana = await startStudent();
    const showing = { profileId: ana.id, question: RETIRED, phase: 'new' };
    await ana.respond(showing, { isRight: false, msTaken: 120_000 });
    await ana.answer([QUESTION_IDS[0]], { msTaken: 60_000 });

    const { weeks, weakestSkills, mostMissed } = await loadDashboard(ana.app, ana.id);
    expect(weeks.at(-1)).toMatchObject({ answered: 2, accuracy: 50, minutes: 3 });
    expect(weakestSkills[0]).toMatchObject({ id: 'commas', accuracy: 0 });
    expect(mostMissed).toEqual([]);
  });
});
