// What one round has earned so far, for its summary.

export const emptyTally = (xpBefore) => ({
  xpBefore,
  answered: 0,
  correct: 0,
  metDailyGoal: false,
  badges: [],
  goals: [],
  deals: [],
});

export const addToTally = (tally, outcome) => ({
  ...tally,
  answered: tally.answered + 1,
  correct: tally.correct + Number(outcome.answer.correct),
  metDailyGoal: tally.metDailyGoal || outcome.metDailyGoal,
  badges: [...tally.badges, ...outcome.badges],
  goals: [...tally.goals, ...outcome.goals],
  deals: [...tally.deals, ...outcome.deals],
});
