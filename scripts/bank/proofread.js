// Prints the spelling and grammar slips in the named skills (default: all), one a line.
import fs from 'node:fs';
import { spellCheckDocument } from 'cspell-lib';
import { LocalLinter } from 'harper.js';
import { binary } from 'harper.js/binary';
import lessons from '../../src/content/lessons.json';
import skills from '../../src/content/skills.json';
import { finishedSentence } from '../../src/domain/sentence';
import { projectPath, readJson, readSkill } from './files';

const STYLE_RULES = [
  'SpellCheck',
  'LongSentences',
  'SplitWords',
  'CompoundNouns',
  'OxfordComma',
  'NoOxfordComma',
];

function readAllowlist(skillId) {
  const file = projectPath(`test/bank/allowed/${skillId}.json`);
  return { words: [], grammar: [], ...(fs.existsSync(file) && readJson(file)) };
}

async function misspellings(id, texts, words) {
  const { issues } = await spellCheckDocument(
    { uri: 'bank.txt', text: texts.join('\n'), languageId: 'plaintext', locale: 'en-US' },
    { noConfigSearch: true },
    { words },
  );
  return issues.map((issue) => `${id} spelling: ${issue.text}`);
}

async function slipsIn(skillId, linter) {
  const allowed = readAllowlist(skillId);
  const slips = [];
  for (const question of readSkill(skillId)) {
    const { id, explanation, notes, instruction } = question;
    const sentence = finishedSentence(question);
    slips.push(
      ...(await misspellings(id, [sentence, explanation, instruction, ...notes], allowed.words)),
    );
    const lintsByRule = await linter.organizedLints(sentence, { language: 'plaintext' });
    for (const [rule, lints] of Object.entries(lintsByRule)) {
      if (allowed.grammar.includes(`${id} ${rule}`)) continue;
      slips.push(
        ...lints.map((lint) => `${id} ${rule}: “${lint.get_problem_text()}” ${lint.message()}`),
      );
    }
  }
  for (const { id, title, text, right } of lessons.filter(({ skill }) => skill === skillId)) {
    slips.push(...(await misspellings(id, [title, text, right], allowed.words)));
  }
  return slips;
}

async function proofread(skillIds) {
  const linter = new LocalLinter({ binary });
  await linter.setLintConfig(Object.fromEntries(STYLE_RULES.map((rule) => [rule, false])));
  for (const skillId of skillIds) {
    for (const slip of await slipsIn(skillId, linter)) {
      console.log(slip);
      process.exitCode = 1;
    }
  }
}

const named = process.argv.slice(2);
proofread(named.length > 0 ? named : skills.map(({ id }) => id));
