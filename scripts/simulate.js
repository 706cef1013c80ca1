// Prints a year of practice for several students as a Markdown table. Takes an optional seed.
import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { REFERENCE_STUDENT } from './simulatedYear';

const STUDENTS = [
  REFERENCE_STUDENT,
  { grade: 6, dailyGoal: 5, accuracy: 0.8 },
  { grade: 6, dailyGoal: 10, accuracy: 0.6 },
  { grade: 10, dailyGoal: 20, accuracy: 0.8 },
  { grade: 12, dailyGoal: 10, accuracy: 0.95 },
];

const COLUMNS = {
  Grade: (year) => year.grade,
  Goal: (year) => year.dailyGoal,
  Right: (year) => `${Math.round(100 * year.accuracy)}%`,
  Holiday: (year) => (year.hasHoliday ? 'yes' : 'no'),
  'Longest round': (year) => year.longestRound,
  'Goal days': (year) => year.goalDays,
  'Days with nothing new': (year) => year.daysWithNothingNew,
  Seen: (year) => year.seen,
  Mastered: (year) => year.mastered,
  'Misses back next day': (year) => `${year.missesBackPercent}%`,
};

function printRow(cellUnder) {
  const cells = Object.keys(COLUMNS).map((title) => String(cellUnder(title)).padEnd(title.length));
  console.log(`| ${cells.join(' | ')} |`);
}

// A year is some ten thousand transactions, so each gets a thread of its own.
async function inWorker(plan) {
  const worker = new Worker(require.resolve('./simulateWorker'), { workerData: plan });
  const [figures] = await once(worker, 'message');
  return { ...plan, ...figures };
}

async function printTable(seed) {
  const plans = STUDENTS.flatMap((student) =>
    [false, true].map((hasHoliday) => ({ ...student, hasHoliday, seed })),
  );
  console.error(`Simulating ${plans.length} years of practice. This takes a few minutes.`);
  const years = await Promise.all(plans.map(inWorker));

  printRow((title) => title);
  printRow((title) => '-'.repeat(title.length));
  for (const year of years) printRow((title) => COLUMNS[title](year));
}

const [seed] = process.argv.slice(2).map(Number);
if (seed !== undefined && !Number.isInteger(seed)) throw new Error('A seed is a whole number.');
printTable(seed);
