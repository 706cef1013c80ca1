import { sumOf } from './arithmetic';
import { skillStandings } from './skills';
import { streaksOf } from './streaks';
import { levelAt } from './xp';

/** Every running figure that a badge, goal or deal can be measured by. */
export function totalsOf({ profile, cards, dayLogs }, bank, today) {
  const standings = skillStandings(cards, bank, today);
  const rings = standings.map(({ percent }) => percent);
  return {
    ...streaksOf(dayLogs, today),
    xp: profile.xp,
    level: levelAt(profile.xp),
    answers: sumOf(dayLogs, 'answered'),
    questions: sumOf(dayLogs, 'distinctAnswered'),
    goalDays: dayLogs.filter((log) => log.goalMet).length,
    missesReviewed: cards.filter((card) => card.missReviewed).length,
    ringBySkill: Object.fromEntries(standings.map(({ id, percent }) => [id, percent])),
    bestRing: Math.max(...rings),
    lowestRing: Math.min(...rings),
  };
}
