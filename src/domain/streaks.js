import { dayNumber } from './dates';

/** Worked out from dated history, so no wrong clock can damage a counter. `dayLogs` is in date order. */
export function streaksOf(dayLogs, today) {
  const runs = [];
  let lastGoalDate = null;
  for (const { date, goalMet } of dayLogs) {
    if (!goalMet) continue;
    const day = dayNumber(date);
    if (runs.at(-1)?.last === day - 1) runs.at(-1).last = day;
    else runs.push({ first: day, last: day });
    lastGoalDate = date;
  }

  const lengthOf = ({ first, last }) => last - first + 1;
  const now = dayNumber(today);
  const current = runs.find(({ first, last }) => first <= now && last >= now - 1);
  return {
    streak: current ? lengthOf(current) : 0,
    bestStreak: runs.reduce((best, run) => Math.max(best, lengthOf(run)), 0),
    lastGoalDate,
  };
}
