import { dictionary } from 'cmu-pronouncing-dictionary';
import { bank } from '../../src/content/bank';
import lessons from '../../src/content/lessons.json';
import { hasBlank } from '../../src/domain/sentence';
import { spokenChoice, spokenSentence } from '../../src/i18n/spoken';
import { idsWhere } from './measures';

// What a listener gets: no marks, no capitals, and each word as its sounds where those are known.
const asHeard = (text) =>
  text
    .toLowerCase()
    .replaceAll('’', "'")
    .match(/[\p{L}\d']+/gu)
    .map(
      (word) =>
        dictionary[word] ?? dictionary[word.replaceAll("'", '')] ?? word.replaceAll("'", ''),
    )
    .join(' ')
    .replace(/(?<=[A-Z])\d/g, '');

const someSoundAlike = (texts) => new Set(texts.map(asHeard)).size < texts.length;

const labelsOf = (question) => question.choices.map((choice) => spokenChoice(question, choice));

test('the model of a listener confuses homophones, marks and capitals', () => {
  for (const pair of [
    ['their', 'they’re'],
    ['cite', 'site'],
    ['late; we', 'late, we'],
    ['May', 'may'],
  ]) {
    expect(someSoundAlike(pair)).toBe(true);
  }
});

test('no two choices of a question sound alike', () => {
  expect(idsWhere(bank.questions, (question) => someSoundAlike(labelsOf(question)))).toEqual([]);
});

test('no lesson’s two examples sound alike', () => {
  const areAlike = ({ skill, right, wrong }) =>
    someSoundAlike(labelsOf({ skill, choices: [right, wrong] }));
  expect(idsWhere(lessons, areAlike)).toEqual([]);
});

test('every blank is said as "blank"', () => {
  const isSilent = (question) =>
    !/^[^_]*\bblank\b[^_]*$/.test(spokenSentence(question, question.prompt));
  expect(idsWhere(bank.questions.filter(hasBlank), isSilent)).toEqual([]);
});

test.each([
  ['agreement', ['dive', 'dives'], ['dive', 'dives']],
  [
    'commas',
    ['late; we', 'late we'],
    ['late; we (semicolon after late)', 'late we (no punctuation)'],
  ],
  [
    'capitalization',
    ['my Aunt', 'my aunt'],
    ['my Aunt (capital Aunt)', 'my aunt (lowercase aunt)'],
  ],
  ['confused-words', ['to', 'too'], ['to (to spelled T O)', 'too (too spelled T O O)']],
])('a label in %s adds only what the ear would miss', (skill, choices, labels) => {
  expect(labelsOf({ skill, choices })).toEqual(labels);
});

test('a prompt’s own marks are named where punctuation is the question', () => {
  const prompt = 'Ana, who ___ won.';
  expect(spokenSentence({ skill: 'commas' }, prompt)).toBe('Ana comma, who blank won.');
  expect(spokenSentence({ skill: 'tenses' }, prompt)).toBe('Ana, who blank won.');
});
