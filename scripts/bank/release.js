// Pins the meaning of each new question id. An id that is already pinned is never touched.
import skills from '../../src/content/skills.json';
import { readJson, readSkill, RELEASED_FILE, writeLedger } from './files';
import { meaningCode } from './fingerprints';

const present = skills
  .flatMap(({ id }) => readSkill(id))
  .map((question) => [question.id, meaningCode(question)]);

writeLedger(RELEASED_FILE, { ...Object.fromEntries(present), ...readJson(RELEASED_FILE) });
