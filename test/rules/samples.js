import * as fc from 'fast-check';
import { bank } from '../../src/content/bank';
import { addDays } from '../../src/domain/dates';
import { MONDAY } from '../support/testApp';

/** The date `count` days from the Monday on which every test starts. */
export const day = (count) => addDays(MONDAY, count);

export const range = (length, first = 0) => Array.from({ length }, (_, index) => first + index);

export const repeated = (value, times) => Array(times).fill(value);

export const SKILL_IDS = [...bank.skills].sort((a, b) => a.order - b.order).map(({ id }) => id);

export const QUESTION_IDS = bank.questions.map(({ id }) => id);

export const idsInSkill = (skillId) => bank.bySkill.get(skillId).map(({ id }) => id);

/** A stored card. `due` and `answered` are in days from Monday. By default it is at rest. */
export const cardOf = (questionId, { box = 1, due = 2, answered = -1, ...fields } = {}) => ({
  questionId,
  box,
  dueDate: day(due),
  timesSeen: 1,
  timesMissed: box === 0 ? 1 : 0,
  missReviewed: false,
  lastAnsweredAt: `${day(answered)}T08:00:00.000+00:00`,
  lastAnsweredDate: day(answered),
  ...fields,
});

export const cardsOf = (questionIds, fields) => questionIds.map((id) => cardOf(id, fields));

export const DUE_TODAY = { box: 1, answered: -3, due: 0 };
export const RIGHT_TODAY = { box: 1, answered: 0, due: 3 };
export const MISSED_TODAY = { box: 0, answered: 0, due: 1 };
export const NEARLY_MASTERED = { box: 2, answered: -7, due: 0 };
export const MASTERED = { box: 3, answered: -1, due: 15 };

export const anyDate = fc
  .date({ min: new Date('2000-01-01'), max: new Date('2100-12-31'), noInvalidDate: true })
  .map((date) => date.toISOString().slice(0, 10));
