import fs from 'node:fs';
import path from 'node:path';

export const projectPath = (file) => path.join(__dirname, '../..', file);

export const readJson = (file) => JSON.parse(fs.readFileSync(file, 'utf8'));

// One skill at a time, so a file that is being edited doesn't stop work on the others.
export const readSkill = (skillId) =>
  readJson(projectPath(`src/content/questions/${skillId}.json`));
