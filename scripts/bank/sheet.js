// Prints questions for a blind reading: no id, key, clue, tier, explanation or notes.
// Takes skill ids (default: all). Questions whose present text has been read need --all.
import { parseArgs } from 'node:util';
import skills from '../../src/content/skills.json';
import { READINGS_FILE, readJson, readSkill } from './files';
import { letteredChoices, sheetCode } from './fingerprints';

const DIRECTIONS = `Read every choice inside its full sentence. Mark each one acceptable or not in edited
American English, or by the question's own instruction where it has one. Make the best case for each
choice you reject; if the case holds, accept the choice. Estimate the tier:
  1 one decision, an adjacent clue, nothing competing
  2 the clue must be found, or two familiar forms told apart; nothing misleads
  3 one lure makes a wrong choice sound natural; one test defeats it
  4 a lure plus structure to untangle: embedding, inversion or a hidden clause boundary
  5 two decisions in one blank, or a usually reliable shortcut fails
Answer with a JSON array, one entry a question:
  {"code": "1a2b3c4d", "cases": {"A": "best case", "C": "best case"}, "accept": ["B"], "tier": 3}
Add "disputed": "why" where a usage that a major dictionary or style guide accepts decides the answer,
and "giveaway": "why" where the choices alone point to the answer for someone who doesn't know the rule.
Add "remark": "what" for anything else, such as a false fact or a slip outside the blank.`;

const { values, positionals } = parseArgs({
  options: { all: { type: 'boolean' } },
  allowPositionals: true,
});
const readings = readJson(READINGS_FILE);
const questions = (positionals.length > 0 ? positionals : skills.map(({ id }) => id))
  .flatMap(readSkill)
  .filter((question) => values.all || readings[question.id]?.code !== sheetCode(question));

const entries = questions.map((question) =>
  [
    `[${sheetCode(question)}] ${question.instruction ?? ''}`.trim(),
    question.prompt,
    ...Object.entries(letteredChoices(question)).map(([letter, text]) => `  ${letter}) ${text}`),
  ].join('\n'),
);
console.log([DIRECTIONS, `${entries.length} questions`, ...entries.sort()].join('\n\n'));
