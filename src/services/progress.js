import { bank } from '../content/bank';
import { BADGES } from '../domain/badges';
import { dayStatus } from '../domain/dailyGoal';
import { dealProgress, isMetByApproving } from '../domain/deals';
import { withGoalProgress } from '../domain/goals';
import { by } from '../domain/ordering';
import { goalDaysThisWeek } from '../domain/reports';
import { skillStandings } from '../domain/skills';
import { totalsOf } from '../domain/totals';
import { readStudent } from './student';

/** One student's standing today, as the student's screens show it. */
export async function loadProgress({ repository, clock }, profileId) {
  const student = await readStudent(repository, profileId);
  const today = clock.now().date;
  const totals = totalsOf(student, bank, today);
  const [goal] = student.goals;

  return {
    profile: student.profile,
    totals,
    status: dayStatus(student, bank, today),
    week: goalDaysThisWeek(student.dayLogs, today),
    skills: skillStandings(student.cards, bank, today),
    goal: goal && withGoalProgress(goal, totals),
    badges: BADGES.map((badge) => ({
      ...badge,
      current: totals[badge.measure],
      earnedAt: student.badges.find(({ badgeId }) => badgeId === badge.id)?.earnedAt,
    })),
    deals: student.deals
      .map((deal) => ({
        ...deal,
        progress: dealProgress(deal, totals),
        metByApproving: deal.state === 'proposed' && isMetByApproving(deal, totals),
      }))
      .sort(by((deal) => -Date.parse(deal.proposedAt))),
  };
}
