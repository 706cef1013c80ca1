export const GOAL_XP = 20;

export const xpForAnswer = (correct) => (correct ? 10 : 3);

export const xpToReach = (level) => (level === 1 ? 0 : (100 * level * (level + 1)) / 2);

export function levelAt(xp) {
  let level = 1;
  while (xp >= xpToReach(level + 1)) level += 1;
  return level;
}

export function levelProgress(xp) {
  const level = levelAt(xp);
  const floor = xpToReach(level);
  const nextLevelXp = xpToReach(level + 1);
  return { level, nextLevelXp, fill: (xp - floor) / (nextLevelXp - floor) };
}
