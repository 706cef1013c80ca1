import { spawnSync } from 'node:child_process';
import { readSkill } from '../../scripts/bank/files';
import { BLANK, finishedSentence, hasBlank } from '../../src/domain/sentence';
import { TIERS } from '../../src/domain/tiers';
import blueprint from './blueprint.json';
import { idsWhere, signsOfTemplates, tally, winningHabits, wordCount } from './measures';

const textsOf = (q) =>
  [q.prompt, q.instruction, q.explanation, ...q.choices, ...q.notes].filter(Boolean);

const FAULTS = {
  'a prompt with two blanks, or with none and no question': (q) =>
    hasBlank(q) ? q.prompt.replace(BLANK, '').includes('_') : !q.prompt.endsWith('?'),
  'a prompt over 50 words': (q) => wordCount(q.prompt) > 50,
  'too few, too many or repeated choices': ({ choices }) =>
    choices.length < 2 || choices.length > 4 || new Set(choices).size < choices.length,
  'a choice that is a bare mark': (q) => q.choices.some((choice) => !/[\p{L}\d]/u.test(choice)),
  'a key that is not a choice': (q) => q.choices[q.correctIndex] === undefined,
  'a clue that is not in the finished sentence exactly once': (q) =>
    !q.clue || finishedSentence(q).split(q.clue).length !== 2,
  'an explanation outside 15 to 45 words': ({ explanation }) =>
    wordCount(explanation) < 15 || wordCount(explanation) > 45,
  'a missing, misplaced or long note': ({ notes, choices, correctIndex }) =>
    notes.length !== choices.length ||
    notes.some((note, i) => (i === correctIndex ? note !== null : !note || wordCount(note) > 25)),
  'one note for two choices': ({ notes }) => new Set(notes).size < notes.length,
  'a straight quote or stray space': (q) =>
    textsOf(q).some((text) => /['"]|\s\s|^\s|\s$/.test(text)),
  'a mention of a choice’s position': (q) =>
    /\b(first|second|third|fourth|last) (choice|option|answer)\b|\b(choice|option) [A-D]\b/.test(
      [q.explanation, ...q.notes].join(' '),
    ),
};

describe.each(Object.entries(blueprint))('skill %s', (skillId, { perTier, ruleTiers }) => {
  let questions;
  const inTier = (tier) => questions.filter((question) => question.tier === tier);
  beforeAll(() => {
    questions = readSkill(skillId);
  });

  test('has the planned number of questions in each tier', () => {
    expect(TIERS.map((tier) => inTier(tier).length)).toEqual(perTier);
  });

  test('names its questions after itself', () => {
    const idPattern = new RegExp(`^${skillId}-\\d{3}$`);
    expect(idsWhere(questions, (q) => q.skill !== skillId || !idPattern.test(q.id))).toEqual([]);
  });

  test.each(Object.entries(FAULTS))('has no question with %s', (_, isFaulty) => {
    expect(idsWhere(questions, isFaulty)).toEqual([]);
  });

  test('keeps each rule within its tiers', () => {
    const isOutside = ({ rule, tier }) =>
      !(tier >= ruleTiers[rule]?.[0] && tier <= ruleTiers[rule][1]);
    expect(idsWhere(questions, isOutside)).toEqual([]);
  });

  test('gives every rule four questions', () => {
    const isThin = (rule) => questions.filter((question) => question.rule === rule).length < 4;
    expect(Object.keys(ruleTiers).filter(isThin)).toEqual([]);
  });

  test.each(TIERS)('uses three rules in tier %i, none for over half of it', (tier) => {
    const counts = tally(inTier(tier).map(({ rule }) => rule));
    expect(counts.length).toBeGreaterThanOrEqual(3);
    expect(counts.filter(([, count]) => count > inTier(tier).length / 2)).toEqual([]);
  });

  test('makes a third of tiers 4 and 5 as long as test passages', () => {
    const upper = [...inTier(4), ...inTier(5)];
    const long = upper.filter((question) => wordCount(finishedSentence(question)) >= 25);
    expect(long.length).toBeGreaterThanOrEqual(upper.length / 3);
  });

  test('rewards no guessing habit', () => {
    expect(winningHabits(questions)).toEqual([]);
  });

  test('shows no sign of a template', () => {
    expect(signsOfTemplates(questions)).toEqual([]);
  });

  test('has no spelling or grammar slip', () => {
    const { stdout, status } = spawnSync(`npm run --silent bank:proofread ${skillId}`, {
      shell: true,
      encoding: 'utf8',
    });
    expect({ slips: stdout, status }).toEqual({ slips: '', status: 0 });
  });
});
