import * as v from 'valibot';
import { bank } from '../../content/bank';
import { ACTIVE_CAP_MS } from '../../domain/activeTime';
import { TOP_BOX } from '../../domain/cards';
import { dateOfStamp, isCalendarDate } from '../../domain/dates';
import { DEAL_STATES } from '../../domain/deals';
import { PHASES } from '../../domain/drawing';
import { dealFields, profileFields, wholeNumber } from '../../domain/forms';
import { GOAL_TYPES, highestGoalTarget } from '../../domain/goals';

const MOST_CHOICES = 4;
const STAMP = /^\d{4}-\d\d-\d\dT([01]\d|2[0-3])(:[0-5]\d){2}\.\d{3}[+-][01]\d:[0-5]\d$/;

const id = v.pipe(v.string(), v.regex(/^[\w-]{1,64}$/));
const count = wholeNumber(0, 2 ** 31 - 1);
const positive = v.pipe(count, v.minValue(1));
const date = v.pipe(v.string(), v.check(isCalendarDate));
const stampText = v.pipe(v.string(), v.regex(STAMP));
export const stamp = v.pipe(
  stampText,
  v.check((text) => isCalendarDate(dateOfStamp(text))),
);
const skillId = v.picklist(bank.skills.map((skill) => skill.id));

const row = (fields, isConsistent = () => true) => v.pipe(v.object(fields), v.check(isConsistent));

// A question that this bank lacks is kept as it is: another release may know it.
function fitsItsQuestion(answer) {
  const question = bank.byId.get(answer.questionId);
  return (
    !question ||
    (answer.skillId === question.skill &&
      answer.chosenIndex < question.choices.length &&
      answer.correct === (answer.chosenIndex === question.correctIndex))
  );
}

const owner = { profiles: ['profileId'] };

/** For each table: a row's `shape`, the fields that `identify` it, and the rows it `refersTo`. */
export const ROW_RULES = {
  profiles: {
    shape: row({
      id,
      ...profileFields,
      xp: count,
      level: positive,
      streak: count,
      bestStreak: count,
      lastGoalDate: v.nullable(date),
      createdAt: stamp,
    }),
    identify: ['id'],
    refersTo: {},
  },
  cards: {
    shape: row(
      {
        profileId: id,
        questionId: id,
        box: wholeNumber(0, TOP_BOX),
        dueDate: date,
        timesSeen: positive,
        timesMissed: count,
        missReviewed: v.boolean(),
        lastAnsweredAt: stamp,
        lastAnsweredDate: date,
      },
      (card) => card.timesMissed <= card.timesSeen && card.dueDate > card.lastAnsweredDate,
    ),
    identify: ['profileId', 'questionId'],
    refersTo: owner,
  },
  dayLogs: {
    shape: row(
      {
        profileId: id,
        date,
        answered: positive,
        newAnswered: count,
        reviewsAnswered: count,
        distinctAnswered: count,
        correct: count,
        activeMs: count,
        goalMet: v.boolean(),
      },
      (log) =>
        Math.max(log.correct, log.distinctAnswered, log.newAnswered + log.reviewsAnswered) <=
        log.answered,
    ),
    identify: ['profileId', 'date'],
    refersTo: owner,
  },
  answers: {
    shape: row(
      // The date, also the stamp's, needs no check of its own: it must be a DayLog's.
      {
        id: positive,
        profileId: id,
        questionId: id,
        skillId,
        chosenIndex: wholeNumber(0, MOST_CHOICES - 1),
        correct: v.boolean(),
        answeredAt: stampText,
        date: v.string(),
        msTaken: wholeNumber(0, ACTIVE_CAP_MS),
        phase: v.picklist(PHASES),
      },
      (answer) => answer.date === dateOfStamp(answer.answeredAt) && fitsItsQuestion(answer),
    ),
    identify: ['id'],
    refersTo: { cards: ['profileId', 'questionId'], dayLogs: ['profileId', 'date'] },
  },
  badges: {
    shape: row({ profileId: id, badgeId: id, earnedAt: stamp }),
    identify: ['profileId', 'badgeId'],
    refersTo: owner,
  },
  goals: {
    shape: row(
      {
        profileId: id,
        type: v.picklist(GOAL_TYPES),
        target: positive,
        skillId: v.nullable(skillId),
        createdAt: stamp,
        completedAt: v.nullable(stamp),
      },
      (goal) =>
        goal.target <= highestGoalTarget(goal.type) &&
        (goal.type === 'skillMastery') === (goal.skillId !== null),
    ),
    identify: ['profileId'],
    refersTo: owner,
  },
  deals: {
    shape: row({
      id,
      profileId: id,
      ...dealFields,
      state: v.picklist(DEAL_STATES),
      baseline: count,
      proposedAt: stamp,
      decidedAt: v.nullable(stamp),
      metAt: v.nullable(stamp),
    }),
    identify: ['id'],
    refersTo: owner,
  },
};
