// A badge is earned when the named total reaches its target. Ids are stored, so they never change.
export const BADGES = [
  { id: 'answers-1', measure: 'answers', target: 1 },
  { id: 'streak-3', measure: 'bestStreak', target: 3 },
  { id: 'misses-10', measure: 'missesReviewed', target: 10 },
  { id: 'answers-100', measure: 'answers', target: 100 },
  { id: 'streak-7', measure: 'bestStreak', target: 7 },
  { id: 'misses-50', measure: 'missesReviewed', target: 50 },
  { id: 'answers-500', measure: 'answers', target: 500 },
  { id: 'streak-30', measure: 'bestStreak', target: 30 },
  { id: 'skill-25', measure: 'bestRing', target: 25 },
  { id: 'misses-200', measure: 'missesReviewed', target: 200 },
  { id: 'skill-50', measure: 'bestRing', target: 50 },
  { id: 'streak-100', measure: 'bestStreak', target: 100 },
  { id: 'answers-4000', measure: 'answers', target: 4000 },
  { id: 'every-skill-50', measure: 'lowestRing', target: 50 },
  { id: 'skill-90', measure: 'bestRing', target: 90 },
  { id: 'answers-7500', measure: 'answers', target: 7500 },
];

export const newlyEarnedBadges = (totals, awards) =>
  BADGES.filter(
    ({ id, measure, target }) =>
      totals[measure] >= target && !awards.some(({ badgeId }) => badgeId === id),
  );
