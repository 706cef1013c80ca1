import { addDays } from './dates';

const DAYS_BY_BOX = [1, 3, 7, 16, 35, 80];
const MASTERED_BOX = 3;
export const TOP_BOX = DAYS_BY_BOX.length - 1;

const UNSEEN = { box: 0, timesSeen: 0, timesMissed: 0, missReviewed: false };

// Travel can put an answer one day ahead. Anything later came from a wrong clock.
const isFromWrongClock = ({ lastAnsweredDate }, today) =>
  lastAnsweredDate > today && lastAnsweredDate > addDays(today, 1);

export const isDue = (card, today) => card.dueDate <= today || isFromWrongClock(card, today);

export const wasAnsweredToday = (card, today) =>
  card.lastAnsweredDate >= today && !isFromWrongClock(card, today);

export const wasMissedToday = (card, today) => card.box === 0 && wasAnsweredToday(card, today);

export const isMastered = (card) => card.box >= MASTERED_BOX;

/** The card after an answer. `card` is undefined at a first sighting. */
export function cardAfterAnswer(card, correct, now) {
  const before = card ?? UNSEEN;
  const isReplay = card !== undefined && wasAnsweredToday(card, now.date);
  const seenAgain = { ...before, timesSeen: before.timesSeen + 1, lastAnsweredAt: now.stamp };
  if (correct && isReplay) return seenAgain;

  const box = correct ? Math.min(before.box + 1, TOP_BOX) : 0;
  return {
    ...seenAgain,
    box,
    dueDate: addDays(now.date, DAYS_BY_BOX[box]),
    lastAnsweredDate: now.date,
    timesMissed: before.timesMissed + (correct ? 0 : 1),
    missReviewed: before.missReviewed || (before.timesMissed > 0 && !isReplay),
  };
}
