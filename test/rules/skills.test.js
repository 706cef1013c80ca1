import { bank } from '../../src/content/bank';
import { rankByWeakness, skillStandings } from '../../src/domain/skills';
import { cardsOf, day, idsInSkill, MASTERED, NEARLY_MASTERED, SKILL_IDS } from './samples';

describe('mastery rings', () => {
  const ids = idsInSkill('who-whom');
  const standingWith = (cards) =>
    skillStandings(cards, bank, day(0)).find(({ id }) => id === 'who-whom');

  test('start empty for all eleven skills', () => {
    expect(skillStandings([], bank, day(0))).toMatchObject(
      SKILL_IDS.map((id) => ({ id, seen: 0, due: 0, mastered: 0, percent: 0 })),
    );
  });

  test('are mastered questions over all the questions in the skill', () => {
    const cards = [
      ...cardsOf(ids.slice(0, 15), MASTERED),
      ...cardsOf(ids.slice(15, 19), NEARLY_MASTERED),
      ...cardsOf(ids.slice(19, 20)),
    ];
    expect(standingWith(cards)).toMatchObject({ seen: 20, due: 4, mastered: 15, percent: 25 });
  });

  test('reach 100% only with the last question', () => {
    expect(standingWith(cardsOf(ids.slice(1), MASTERED)).percent).toBe(98);
    expect(standingWith(cardsOf(ids, MASTERED)).percent).toBe(100);
  });
});

describe('the weakest skill', () => {
  // Each skill is given as [right, answered].
  test.each([
    [
      'has the lowest accuracy, not the most misses',
      { agreement: [20, 30], commas: [9, 10], tenses: [2, 5] },
      ['tenses', 'agreement', 'commas'],
    ],
    [
      'is not one with under 5 answers while another has 5',
      { agreement: [1, 2], commas: [0, 4], tenses: [5, 5] },
      ['tenses', 'commas', 'agreement'],
    ],
    [
      'has more misses where accuracy ties',
      { agreement: [2, 6], commas: [7, 21] },
      ['commas', 'agreement'],
    ],
    [
      'comes first in skill order where misses tie too',
      { apostrophes: [3, 6], tenses: [3, 6] },
      ['tenses', 'apostrophes'],
    ],
    ['is none before any answer', {}, []],
  ])('%s', (_, scores, expected) => {
    const results = Object.entries(scores).map(([skillId, [correct, answered]]) => ({
      skillId,
      correct,
      answered,
    }));
    expect(rankByWeakness(results, bank.skills).map(({ id }) => id)).toEqual(expected);
  });
});
