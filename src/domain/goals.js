import { xpToReach } from './xp';

const GOAL_RULES = {
  level: { highest: 999, stretch: 2, current: (totals) => totals.level },
  skillMastery: {
    highest: 100,
    stretch: 10,
    current: (totals, skillId) => totals.ringBySkill[skillId],
  },
  streak: { highest: 9999, stretch: 7, current: (totals) => totals.streak },
};

export const GOAL_TYPES = Object.keys(GOAL_RULES);

export const highestGoalTarget = (type) => GOAL_RULES[type].highest;

const currentFor = ({ type, skillId }, totals) => GOAL_RULES[type].current(totals, skillId);

export const isGoalReached = (goal, totals) => currentFor(goal, totals) >= goal.target;

export const suggestedGoalTarget = (goal, totals) =>
  Math.min(currentFor(goal, totals) + GOAL_RULES[goal.type].stretch, highestGoalTarget(goal.type));

export function withGoalProgress(goal, totals) {
  if (goal.completedAt) return { ...goal, current: goal.target, fill: 1 };
  const current = currentFor(goal, totals);
  // A level goal fills by XP, so every answer moves it.
  const share = goal.type === 'level' ? totals.xp / xpToReach(goal.target) : current / goal.target;
  return { ...goal, current, fill: isGoalReached(goal, totals) ? 1 : share };
}
