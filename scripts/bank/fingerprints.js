import { createHash } from 'node:crypto';

const digest = (...parts) =>
  createHash('sha256').update(JSON.stringify(parts)).digest('hex').slice(0, 8);

/** Names what a blind reader sees, so a reading goes stale when any of it changes. */
export const sheetCode = ({ instruction, prompt, choices }) =>
  digest(instruction, prompt, [...choices].sort());

/** Names what a stored answer depends on: the skill, the choices, their order and the key. */
export const meaningCode = ({ skill, choices, correctIndex }) =>
  digest(skill, choices, correctIndex);

/** The choices by letter, in an order that is repeatable and says nothing about the key. */
export function letteredChoices({ prompt, choices }) {
  const shuffled = [...choices].sort((a, b) => digest(prompt, a).localeCompare(digest(prompt, b)));
  return Object.fromEntries(shuffled.map((choice, index) => ['ABCD'[index], choice]));
}
