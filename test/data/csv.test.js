import * as fc from 'fast-check';
import { bank } from '../../src/content/bank';
import { buildHistoryCsv } from '../../src/services/history';
import { recordAnswer } from '../../src/services/round';
import { addStudent, startTestApp } from '../support/testApp';
import { createFamily, repeatFirstAnswer } from './support/family';
import { csvRows, csvText } from './support/transfers';

const HEADINGS =
  'Profile,Date,Time,Skill,Tier,Phase,Question,Chosen answer,Right answer,Result,Seconds';
const SENTENCE = '"Wait," she said; "go."';

// Its text is the test's own, so that editing the bank can't change what is expected here.
const QUESTION = {
  id: 'commas-999',
  skill: 'commas',
  tier: 3,
  prompt: 'It rained ___ we left.',
  choices: ['hard; so', 'hard, so'],
  correctIndex: 1,
};
afterEach(() => bank.byId.delete(QUESTION.id));

async function answerAs(app, name, { chosenIndex = 0, msTaken = 4000, ...wording } = {}) {
  const question = { ...QUESTION, ...wording };
  bank.byId.set(question.id, question);
  const profileId = await addStudent(app, { name });
  await recordAnswer(app, { profileId, question, phase: 'new' }, { chosenIndex, msTaken });
}

test('the file is UTF-8 with a BOM, and has each answer at its local date and time', async () => {
  const app = await startTestApp();
  app.clock.set('2027-03-01', '23:59:58', -8);
  await answerAs(app, 'Ana', { chosenIndex: 0, msTaken: 12_340 });
  app.clock.set('2027-03-03', '00:00:05', 9);
  await answerAs(app, 'Ben', { chosenIndex: 1, msTaken: 600_000 });

  const { chunks, mimeType } = await buildHistoryCsv(app);
  const bytes = Buffer.concat(chunks);
  expect(mimeType).toBe('text/csv');
  expect([...bytes.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  expect(bytes.subarray(3).toString().split('\r\n')).toEqual([
    HEADINGS,
    'Ana,2027-03-01,23:59:58,Commas and semicolons,3,new,It rained ___ we left.,"hard; so","hard, so",wrong,12.3',
    'Ben,2027-03-03,00:00:05,Commas and semicolons,3,new,It rained ___ we left.,"hard, so","hard, so",right,120',
    '',
  ]);
});

test('a profile with no answers gives the headings alone', async () => {
  const app = await startTestApp();
  await answerAs(app, 'Ben');

  expect(await csvText(app, await addStudent(app))).toBe(`\ufeff${HEADINGS}\r\n`);
});

test('there is one row for each answer, oldest first, of one profile or of all', async () => {
  const { launch, ana, zoe } = await createFamily();
  const app = await launch();
  repeatFirstAnswer(app, 2100);
  const stored = app.database.query(
    'SELECT name, date FROM Answer JOIN Profile ON Profile.id = profileId ORDER BY Answer.id',
  );
  const exported = async (profileId) =>
    csvRows(await csvText(app, profileId)).map((row) => ({ name: row.Profile, date: row.Date }));

  expect(await exported()).toEqual(stored);
  expect(await exported(ana)).toHaveLength(2100 + 8);
  expect(await exported(zoe)).toEqual(stored.filter(({ name }) => name === 'Zoë'));
  expect(await csvText(app, zoe)).not.toContain('\r\n\r\n');
});

describe('CSV in a spreadsheet', () => {
  test('names and sentences are one cell each, intact, and a formula stays text', async () => {
    const app = await startTestApp();
    for (const name of ['Zoë', '=1+1']) await answerAs(app, name, { prompt: SENTENCE });
    const text = await csvText(app);

    expect(text).toContain(',"""Wait,"" she said; ""go.""",');
    expect(csvRows(text)).toMatchObject([
      { Profile: 'Zoë', Question: SENTENCE, Seconds: '4' },
      { Profile: "'=1+1", Question: SENTENCE, Seconds: '4' },
    ]);
  });

  test('any text stays one cell, even where semicolons and tabs split too, and never runs', () => {
    const cell = fc.string({ unit: fc.constantFrom(...'=+-@\t\r\n",; \'aë姚🦊'), maxLength: 6 });
    const asText = (text) => ([...'=+-@\t\r'].includes(text[0]) ? `'${text}` : text);

    return fc.assert(
      fc.asyncProperty(cell, cell, cell, async (prompt, chosen, right) => {
        const app = await startTestApp();
        await answerAs(app, 'Ana', { prompt, choices: [chosen, right] });
        const text = await csvText(app);

        expect(text.replace(/"[^"]*"/g, '')).not.toMatch(/[;\t]/);
        expect(csvRows(text)).toMatchObject([
          {
            Question: asText(prompt),
            'Chosen answer': asText(chosen),
            'Right answer': asText(right),
            Seconds: '4',
          },
        ]);
      }),
      { numRuns: 60, examples: [['=a\nb', '@a', '-a']] },
    );
  });
});
