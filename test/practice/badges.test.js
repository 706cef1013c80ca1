import { BADGES } from '../../src/domain/badges';
import en from '../../src/i18n/locales/en.json';
import {
  cardOf,
  cardsOf,
  day,
  idsInSkill,
  MASTERED,
  NEARLY_MASTERED,
  QUESTION_IDS,
  range,
  SKILL_IDS,
} from '../rules/samples';
import { startStudent } from './testStudent';

const earnedIds = (student) => student.stored('BadgeAward').map(({ badgeId }) => badgeId);

async function startAfterDays(days) {
  const student = await startStudent({ dailyGoal: 5 });
  const blank = { newAnswered: 0, reviewsAnswered: 0, distinctAnswered: 0, correct: 0 };
  for (const log of days) {
    await student.app.repository.dayLogs.save({
      ...blank,
      profileId: student.id,
      activeMs: 0,
      ...log,
    });
  }
  return student;
}

function startShortOfRings(skillIds, percent) {
  const [lastId, ...masteredIds] = skillIds
    .map(idsInSkill)
    .flatMap((ids) => ids.slice(0, Math.ceil((ids.length * percent) / 100)));
  return startBehindOneReview([cardOf(lastId, NEARLY_MASTERED), ...cardsOf(masteredIds, MASTERED)]);
}

// An older review that counts toward nothing comes first, to show that a badge isn't given early.
const startBehindOneReview = (cards) =>
  startStudent({ cards: [cardOf(QUESTION_IDS.at(-1), { answered: -9, due: -6 }), ...cards] });

/** For each measure: a student, and how many right answers leave them one short of the target. */
const APPROACHES = {
  async answers(target) {
    if (target === 1) return [await startStudent(), 0];
    return [await startAfterDays([{ date: day(-1), answered: target - 2, goalMet: false }]), 1];
  },
  async bestStreak(target) {
    const dates = range(target - 1, 1 - target).map(day);
    return [await startAfterDays(dates.map((date) => ({ date, answered: 5, goalMet: true }))), 4];
  },
  async missesReviewed(target) {
    const [lastId, ...reviewedIds] = QUESTION_IDS.slice(0, target);
    const reviewed = cardsOf(reviewedIds, { timesSeen: 2, timesMissed: 1, missReviewed: true });
    return [await startBehindOneReview([cardOf(lastId, { box: 0, due: 0 }), ...reviewed]), 1];
  },
  bestRing: async (target) => [await startShortOfRings(['commas'], target), 1],
  lowestRing: async (target) => [await startShortOfRings(SKILL_IDS, target), 1],
};

test.each(BADGES)('$id is earned once, by the answer that reaches it', async (badge) => {
  const [ana, answers] = await APPROACHES[badge.measure](badge.target);
  await ana.play({ answers });
  expect(earnedIds(ana)).not.toContain(badge.id);

  const [reaching, next] = await ana.play({ answers: 2 });
  const award = { profileId: ana.id, badgeId: badge.id, earnedAt: reaching.answer.answeredAt };
  expect(reaching.badges).toContainEqual(award);
  expect(next.badges).toEqual([]);
  expect(ana.stored('BadgeAward')).toContainEqual(award);
});

test.each([
  ['a first answer', 'answers', 1],
  ['a 7-day streak', 'bestStreak', 7],
  ['100 answers', 'answers', 100],
  ['a first skill mastered to 50%', 'bestRing', 50],
  ['10 misses reviewed', 'missesReviewed', 10],
])('there is a badge for %s', (_, measure, target) => {
  expect(BADGES).toContainEqual(expect.objectContaining({ measure, target }));
});

test('every badge has a name', () => {
  expect(Object.keys(en.badges.names).sort()).toEqual(BADGES.map(({ id }) => id).sort());
});

test('a badge outlives the streak that earned it', async () => {
  const ana = await startStudent({ dailyGoal: 5 });
  const { answeredAt } = (await ana.playDays(range(3))).at(-1).answer;
  await ana.playDays([30], { answers: 1 });

  const { badges } = await ana.progress();
  const shown = (badgeId) => badges.find(({ id }) => id === badgeId);
  expect(shown('streak-3').earnedAt).toBe(answeredAt);
  expect(shown('answers-100')).toMatchObject({ earnedAt: undefined, current: 16, target: 100 });
});

describe('misses reviewed', () => {
  const [first, second] = QUESTION_IDS;
  let ana;
  beforeEach(async () => {
    ana = await startStudent();
  });
  const reviewedCount = async () => (await ana.progress()).totals.missesReviewed;

  test('counts a question once, however often it comes back and however it goes', async () => {
    for (const count of range(4)) {
      ana.goToDay(count);
      await ana.miss([first]);
    }
    expect(await reviewedCount()).toBe(1);
  });

  test('needs a miss, and then an answer on a later date', async () => {
    await ana.answer([first, second]);
    ana.goToDay(3);
    await ana.miss([first, first]);
    await ana.answer([second]);
    expect(await reviewedCount()).toBe(0);

    ana.goToDay(4);
    await ana.answer([first, second]);
    expect(await reviewedCount()).toBe(1);
  });
});
