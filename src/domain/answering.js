import { cappedMs } from './activeTime';
import { newlyEarnedBadges } from './badges';
import { cardAfterAnswer, isDue, wasAnsweredToday } from './cards';
import { backlogOf, dayLogOn, goalProgress } from './dailyGoal';
import { newlyMetDeals } from './deals';
import { isGoalReached } from './goals';
import { withRow } from './ordering';
import { totalsOf } from './totals';
import { GOAL_XP, xpForAnswer } from './xp';

export const cardFor = (student, questionId) =>
  student.cards.find((card) => card.questionId === questionId);

function logAfterAnswer(log, cardBefore, { correct, msTaken, date }) {
  const isNew = cardBefore === undefined;
  return {
    ...log,
    answered: log.answered + 1,
    newAnswered: log.newAnswered + Number(isNew),
    reviewsAnswered: log.reviewsAnswered + Number(!isNew && isDue(cardBefore, date)),
    distinctAnswered: log.distinctAnswered + Number(isNew || !wasAnsweredToday(cardBefore, date)),
    correct: log.correct + Number(correct),
    activeMs: log.activeMs + msTaken,
  };
}

function rewardsAt({ profile, badges, goals, deals }, totals, now) {
  return {
    badges: newlyEarnedBadges(totals, badges).map(({ id }) => ({
      profileId: profile.id,
      badgeId: id,
      earnedAt: now.stamp,
    })),
    goals: goals
      .filter((goal) => !goal.completedAt && isGoalReached(goal, totals))
      .map((goal) => ({ ...goal, completedAt: now.stamp })),
    deals: newlyMetDeals(deals, totals, now),
  };
}

/** Every row that one answer adds or changes. */
export function applyAnswer(student, { question, chosenIndex, phase, msTaken, bank, now }) {
  const ids = { profileId: student.profile.id, questionId: question.id };
  const correct = chosenIndex === question.correctIndex;
  const answer = {
    ...ids,
    skillId: question.skill,
    chosenIndex,
    correct,
    answeredAt: now.stamp,
    date: now.date,
    msTaken: cappedMs(msTaken),
    phase,
  };

  const cardBefore = cardFor(student, question.id);
  const card = { ...ids, ...cardAfterAnswer(cardBefore, correct, now) };
  const cards = withRow(student.cards, card, 'questionId');

  const log = logAfterAnswer(dayLogOn(student, now.date), cardBefore, answer);
  const progress = goalProgress(log, backlogOf(cards, bank, now.date));
  const metDailyGoal = !log.goalMet && progress >= student.profile.dailyGoal;
  const dayLog = { ...log, goalMet: log.goalMet || metDailyGoal };
  const dayLogs = withRow(student.dayLogs, dayLog, 'date');

  const xp = student.profile.xp + xpForAnswer(correct) + (metDailyGoal ? GOAL_XP : 0);
  const totals = totalsOf({ profile: { xp }, cards, dayLogs }, bank, now.date);
  const { level, streak, bestStreak, lastGoalDate } = totals;
  const profile = { ...student.profile, xp, level, streak, bestStreak, lastGoalDate };

  return { answer, card, dayLog, profile, metDailyGoal, ...rewardsAt(student, totals, now) };
}
