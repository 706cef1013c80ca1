import fs from 'node:fs';
import path from 'node:path';

export const projectPath = (file) => path.join(__dirname, '../..', file);

export const readJson = (file) => JSON.parse(fs.readFileSync(file, 'utf8'));

// One skill at a time, so a file that is being edited doesn't stop work on the others.
export const readSkill = (skillId) =>
  readJson(projectPath(`src/content/questions/${skillId}.json`));

export const READINGS_FILE = projectPath('test/bank/readings.json');
export const RELEASED_FILE = projectPath('test/bank/released.json');

/** Writes one question id a line, in order, so a change shows as a small diff. */
export function writeLedger(file, entriesById) {
  const lines = Object.keys(entriesById)
    .sort()
    .map((id) => `  "${id}": ${JSON.stringify(entriesById[id])}`);
  fs.writeFileSync(file, `{\n${lines.join(',\n')}\n}\n`);
}
