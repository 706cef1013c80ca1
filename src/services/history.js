import { strToU8 } from 'fflate';
import Papa from 'papaparse';
import { bank, skillName } from '../content/bank';
import { timeOfStamp } from '../domain/dates';
import { exportFileName } from '../domain/fileNames';
import { createPacer } from './pacing';

const HEADINGS = [
  'Profile',
  'Date',
  'Time',
  'Skill',
  'Tier',
  'Phase',
  'Question',
  'Chosen answer',
  'Right answer',
  'Result',
  'Seconds',
];

// The library's own pattern misses a formula that spans lines.
const FORMULA_START = /^[=+\-@\t\r]/;

// Some spreadsheets also split at a bare semicolon or tab, and many choices hold a semicolon.
const CSV_OPTIONS = { escapeFormulae: FORMULA_START, quotes: (cell) => /[;\t]/.test(cell) };

const csvLines = (rows) => `${Papa.unparse(rows, CSV_OPTIONS)}\r\n`;

function cellsFor(answer, profileName) {
  const question = bank.byId.get(answer.questionId);
  return [
    profileName,
    answer.date,
    timeOfStamp(answer.answeredAt),
    skillName(answer.skillId),
    question?.tier,
    answer.phase,
    question?.prompt ?? answer.questionId,
    question?.choices[answer.chosenIndex],
    question?.choices[question.correctIndex],
    answer.correct ? 'right' : 'wrong',
    Math.round(answer.msTaken / 100) / 10,
  ];
}

/** The answer history as a CSV file, for one profile or, with no `profileId`, for all. */
export function buildHistoryCsv({ repository, clock }, { profileId, onProgress } = {}) {
  return repository.transaction(async (stores) => {
    const names = new Map((await stores.profiles.list()).map(({ id, name }) => [id, name]));
    const advance = createPacer(await stores.answers.count(), onProgress);
    const chunks = [strToU8(Papa.BYTE_ORDER_MARK + csvLines([HEADINGS]))];

    await stores.answers.eachPage((answers) => {
      const rows = answers
        .filter((answer) => !profileId || answer.profileId === profileId)
        .map((answer) => cellsFor(answer, names.get(answer.profileId)));
      if (rows.length > 0) chunks.push(strToU8(csvLines(rows)));
      return advance(answers.length);
    });

    const name = exportFileName(['answers', names.get(profileId), clock.now().date], 'csv');
    return { name, mimeType: 'text/csv', chunks };
  });
}
