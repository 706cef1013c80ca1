import { cardsInBank } from './bank';
import { isDue } from './cards';

export const DAILY_GOAL = { lowest: 5, highest: 50, step: 5, usual: 10 };

// Reviews past this many count toward the goal, so a backlog never makes a day endless.
export const UNCOUNTED_REVIEWS = 20;

export const dayLogOn = ({ profile, dayLogs }, date) =>
  dayLogs.findLast((log) => log.date === date) ?? {
    profileId: profile.id,
    date,
    answered: 0,
    newAnswered: 0,
    reviewsAnswered: 0,
    distinctAnswered: 0,
    correct: 0,
    activeMs: 0,
    goalMet: false,
  };

/** How many questions are due, and how many have never been seen. */
export function backlogOf(cards, bank, today) {
  const seen = cardsInBank(cards, bank);
  return {
    due: seen.filter((card) => isDue(card, today)).length,
    unseen: bank.questions.length - seen.length,
  };
}

export const goalProgress = ({ answered, newAnswered, reviewsAnswered }, { due, unseen }) =>
  due + unseen === 0 ? answered : newAnswered + Math.max(0, reviewsAnswered - UNCOUNTED_REVIEWS);

// Plays the round forward in its fixed order until the tick would come.
function answersLeft(log, { due, unseen }, dailyGoal) {
  for (let answers = 1; ; answers += 1) {
    const reviews = Math.min(answers, due);
    const sightings = Math.min(answers - reviews, unseen);
    const progress = goalProgress(
      {
        answered: log.answered + answers,
        newAnswered: log.newAnswered + sightings,
        reviewsAnswered: log.reviewsAnswered + reviews,
      },
      { due: due - reviews, unseen: unseen - sightings },
    );
    if (progress >= dailyGoal) return answers;
  }
}

function phaseOf(log, { due, unseen }, dailyGoal) {
  if (due > 0) return 'review';
  return unseen > 0 && log.newAnswered < dailyGoal ? 'new' : 'bonus';
}

/** Where a student's day stands. */
export function dayStatus(student, bank, today) {
  const { dailyGoal } = student.profile;
  const log = dayLogOn(student, today);
  const backlog = backlogOf(student.cards, bank, today);
  const left = log.goalMet ? 0 : answersLeft(log, backlog, dailyGoal);
  return {
    ...backlog,
    dailyGoal,
    phase: phaseOf(log, backlog, dailyGoal),
    progress: goalProgress(log, backlog),
    goalMet: log.goalMet,
    reviewsDone: log.reviewsAnswered,
    answersLeft: left,
    fill: log.goalMet ? 1 : log.answered / (log.answered + left),
  };
}
