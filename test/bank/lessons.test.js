import { bank } from '../../src/content/bank';
import lessons from '../../src/content/lessons.json';
import { sentenceWith } from '../../src/domain/sentence';
import blueprint from './blueprint.json';
import { idsWhere, wordCount } from './measures';

const bankSentences = new Set(
  bank.questions.flatMap((question) =>
    question.choices.map((_, index) => sentenceWith(question, index)),
  ),
);

const FAULTS = {
  'a missing part': ({ title, text, right, wrong }) => ![title, text, right, wrong].every(Boolean),
  'over 70 words': ({ text }) => wordCount(text) > 70,
  'one sentence as both examples': ({ right, wrong }) => right === wrong,
  'an example from the bank': ({ right, wrong }) =>
    bankSentences.has(right) || bankSentences.has(wrong),
  'a straight quote': ({ title, text, right, wrong }) => /['"]/.test(title + text + right + wrong),
  'a malformed standard': ({ standard }) =>
    standard !== null && !/^L\.(\d|9-10)\.\d[a-z]$/.test(standard),
};

test('each of the 97 rules has one lesson, under its skill', () => {
  const rules = Object.entries(blueprint).flatMap(([skill, { ruleTiers }]) =>
    Object.keys(ruleTiers).map((id) => ({ id, skill })),
  );
  expect(rules).toHaveLength(97);
  expect(lessons).toMatchObject(rules);
});

test.each(Object.entries(FAULTS))('no lesson has %s', (_, isFaulty) => {
  expect(idsWhere(lessons, isFaulty)).toEqual([]);
});
