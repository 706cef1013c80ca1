import { seededRandom } from '../../dev/seededRandom';
import { bank } from '../../src/content/bank';
import { drawForDay } from '../../src/domain/drawing';
import { startTier } from '../../src/domain/tiers';
import { cardOf, cardsOf, day, idsInSkill, range, repeated, SKILL_IDS } from './samples';

// For Gentler, Standard and Harder.
const START_TIERS = {
  6: [1, 1, 2],
  7: [1, 2, 3],
  8: [1, 2, 3],
  9: [2, 3, 4],
  10: [2, 3, 4],
  11: [3, 4, 5],
  12: [3, 4, 5],
};

const TIER_ORDERS = {
  1: [1, 2, 3, 4, 5],
  2: [2, 3, 4, 5, 1],
  3: [3, 4, 5, 2, 1],
  4: [4, 5, 3, 2, 1],
  5: [5, 4, 3, 2, 1],
};

const PLACEMENTS = Object.entries(START_TIERS).flatMap(([grade, starts]) =>
  starts.map((start, index) => ({ grade: Number(grade), nudge: index - 1, start })),
);

function drawNew(count, { profile = { grade: 6, nudge: 0 }, seenIds = [], seed = 1 } = {}) {
  const cards = cardsOf(seenIds);
  const options = { phase: 'new', bank, today: day(0), random: seededRandom(seed) };
  return range(count).map(() => {
    const id = drawForDay({ profile, cards }, options);
    cards.push(cardOf(id));
    return bank.byId.get(id);
  });
}

const skillsOf = (questions) => questions.map(({ skill }) => skill);

test.each(PLACEMENTS)(
  'grade $grade with nudge $nudge starts at tier $start and meets all 827 in tier order',
  ({ start, ...profile }) => {
    expect(startTier(profile)).toBe(start);

    const questions = drawNew(827, { profile });
    expect(new Set(questions.map(({ id }) => id)).size).toBe(827);
    for (const skillId of SKILL_IDS) {
      const tiers = questions.filter(({ skill }) => skill === skillId).map(({ tier }) => tier);
      expect(tiers.filter((tier, index) => tier !== tiers[index - 1])).toEqual(TIER_ORDERS[start]);
    }
  },
);

describe('the round-robin', () => {
  test('goes through the skills in order, again and again', () => {
    expect(skillsOf(drawNew(33))).toEqual(repeated(SKILL_IDS, 3).flat());
  });

  test('lets the skill with the fewest seen questions catch up', () => {
    const others = SKILL_IDS.filter((id) => id !== 'parallel');
    const seenIds = others.flatMap((id) => idsInSkill(id).slice(0, 2));
    expect(skillsOf(drawNew(3, { seenIds }))).toEqual(['parallel', 'parallel', SKILL_IDS[0]]);
  });

  test('passes over a skill with nothing unseen, though it has the fewest seen', () => {
    const size = idsInSkill('who-whom').length;
    const seenIds = SKILL_IDS.flatMap((id) => idsInSkill(id).slice(0, size + 1));
    expect(skillsOf(drawNew(10, { seenIds }))).toEqual(SKILL_IDS.filter((id) => id !== 'who-whom'));
  });
});

test('any question of the start tier can come first', () => {
  const openers = range(200).map((seed) => drawNew(1, { seed })[0].id);
  const tierOne = idsInSkill(SKILL_IDS[0]).filter((id) => bank.byId.get(id).tier === 1);
  expect(new Set(openers)).toEqual(new Set(tierOne));
});
