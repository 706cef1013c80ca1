const id = [null, 7, '', 'two words', 'x'.repeat(65)];
const count = [null, '1', true, -1, 1.5, 1e30];
const positive = [...count, 0];
const flag = [null, 0, 1, 'true'];
const date = [null, 20270301, '', '2027-02-30', '2027-3-1', '03/01/2027', '2027-03-09T16:00'];
const stampOrNull = [
  1_803_916_800_000,
  '',
  '2027-03-01',
  '2027-03-01T16:00:00.000',
  '2027-02-30T16:00:00.000+00:00',
  '2027-03-01T24:00:00.000+00:00',
  '2027-03-01T16:60:00.000+00:00',
  '2027-03-01T16:00:00.000+25:00',
];
const stamp = [null, ...stampOrNull];
const word = [null, 0, '', 'other', 'constructor'];
const line = (longest) => [
  null,
  7,
  '',
  ' ',
  'x'.repeat(longest + 1),
  'x'.padEnd(longest + 1),
  'a\nb',
  'a\0b',
];

/** For every field of a backup, values of the wrong type or out of its range. */
export const WRONG_VALUES = {
  profiles: {
    id,
    name: line(20),
    avatarColor: word,
    grade: [null, '6', 5, 6.5, 13],
    dailyGoal: [null, '10', 0, 12, 55],
    nudge: [null, '0', -2, 0.5, 2],
    xp: count,
    level: positive,
    streak: count,
    bestStreak: count,
    lastGoalDate: date.filter((value) => value !== null),
    createdAt: stamp,
  },
  cards: {
    profileId: id,
    questionId: id,
    box: [...count, 6],
    dueDate: [...date, '2027-04-31'],
    timesSeen: positive,
    timesMissed: count,
    missReviewed: flag,
    lastAnsweredAt: stamp,
    lastAnsweredDate: date,
  },
  dayLogs: {
    profileId: id,
    date,
    answered: positive,
    newAnswered: count,
    reviewsAnswered: count,
    distinctAnswered: count,
    correct: count,
    activeMs: count,
    goalMet: flag,
  },
  answers: {
    id: positive,
    profileId: id,
    questionId: id,
    skillId: word,
    chosenIndex: [...count, 4],
    correct: flag,
    answeredAt: stamp,
    date,
    msTaken: [...count, 120_001],
    phase: word,
  },
  badges: { profileId: id, badgeId: id, earnedAt: stamp },
  goals: {
    profileId: id,
    type: word,
    target: positive,
    skillId: [0, 'spelling'],
    createdAt: stamp,
    completedAt: stampOrNull,
  },
  deals: {
    id,
    profileId: id,
    conditionType: word,
    target: positive,
    reward: line(60),
    state: word,
    baseline: count,
    proposedAt: stamp,
    decidedAt: stampOrNull,
    metAt: stampOrNull,
  },
};
