import { indexBank } from '../domain/bank';
import agreement from './questions/agreement.json';
import apostrophes from './questions/apostrophes.json';
import capitalization from './questions/capitalization.json';
import commas from './questions/commas.json';
import confusedWords from './questions/confused-words.json';
import modifiers from './questions/modifiers.json';
import parallel from './questions/parallel.json';
import pronounCase from './questions/pronoun-case.json';
import runOns from './questions/run-ons.json';
import tenses from './questions/tenses.json';
import whoWhom from './questions/who-whom.json';
import skills from './skills.json';

export const bank = indexBank(
  skills,
  [
    agreement,
    whoWhom,
    commas,
    tenses,
    modifiers,
    parallel,
    capitalization,
    confusedWords,
    pronounCase,
    apostrophes,
    runOns,
  ].flat(),
);

export const skillName = (skillId) => skills.find(({ id }) => id === skillId).name;
