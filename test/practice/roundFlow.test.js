import { createRoundFlow } from '../../src/hooks/roundFlow';
import { cardsOf, day, DUE_TODAY, idsInSkill, range } from '../rules/samples';
import { choiceFor, startStudent } from './testStudent';

jest.useFakeTimers();

const DUE_IDS = idsInSkill('commas').slice(0, 2);

let ana, flow;

const state = () => flow.getState();
const wait = (ms = 0) => jest.advanceTimersByTimeAsync(ms);

function next() {
  flow.advance();
  return wait();
}

function choose(isRight = true) {
  flow.choose(choiceFor(state().showing.question, isRight));
  return wait();
}

function openRound(skillId) {
  flow = createRoundFlow(ana.app, { profileId: ana.id, skillId });
  return next();
}

function onceBefore(statement, act) {
  const { database } = ana.app;
  database.beforeStatement = async (sql) => {
    if (!sql.includes(statement)) return;
    database.beforeStatement = undefined;
    await act();
  };
}
const failOnce = (statement) => onceBefore(statement, () => Promise.reject(new Error('disk full')));
const slowNextSave = () => onceBefore('COMMIT', () => new Promise((done) => setTimeout(done, 500)));

beforeEach(async () => {
  ana = await startStudent({ dailyGoal: 5, cards: cardsOf(DUE_IDS, DUE_TODAY) });
  await openRound();
});

test('a round opens each phase with a banner and tallies what it earned', async () => {
  const banners = [];
  for (const index of range(9)) {
    if (state().opensPhase) banners.push(`${index} ${state().showing.phase}`);
    await choose(index > 1);
    await next();
  }
  expect(banners).toEqual(['0 review', '2 new', '7 bonus']);
  expect(await flow.finish()).toMatchObject({
    xpBefore: 0,
    answered: 9,
    correct: 7,
    metDailyGoal: true,
    badges: [{ badgeId: 'answers-1' }],
  });

  await openRound();
  expect(await flow.finish()).toMatchObject({ xpBefore: 96, answered: 0, metDailyGoal: false });
});

test('skill practice ends after one pass', async () => {
  await openRound('commas');
  for (const id of DUE_IDS) {
    expect(state().showing.question.id).toBe(id);
    await choose();
    await next();
  }
  expect(state()).toMatchObject({ showing: null, tally: { answered: 2 } });
});

test('Learned position: the choices hold still from showing to verdict', async () => {
  const { showing } = state();
  const published = new Set();
  flow.subscribe(() => published.add(state().showing));
  flow.setInForeground(false);
  flow.setInForeground(true);
  await flow.followDate();
  await choose();
  await wait(1000);
  expect([...published]).toEqual([showing]);
});

test('Double tap: new buttons are held briefly, and ignored taps don’t extend that', async () => {
  await wait(100);
  expect(state().isSettling).toBe(true);
  await wait(400);
  expect(state().isSettling).toBe(false);

  const held = [];
  for (const tap of range(5)) {
    await choose(tap === 0);
    await wait(100);
    held.push(state().isSettling);
  }
  expect([held[0], held.at(-1)]).toEqual([true, false]);
  expect(ana.stored('Answer')).toMatchObject([{ correct: 1 }]);
});

describe('a slow save', () => {
  test('locks the answer only once it lands, and takes no second choice meanwhile', async () => {
    slowNextSave();
    await choose(false);
    await choose(true);
    await wait(400);
    expect(state()).toMatchObject({ outcome: null, isWaiting: true });
    await wait(100);
    expect(state()).toMatchObject({ outcome: { answer: { correct: false } }, isWaiting: false });
    expect(ana.stored('Answer')).toMatchObject([{ correct: 0 }]);
  });

  test('is waited for by Stop', async () => {
    slowNextSave();
    await choose();
    const tally = flow.finish();
    await wait(500);
    expect(await tally).toMatchObject({ answered: 1 });
  });
});

describe('a failure', () => {
  test('to save changes nothing, and Retry records the answer once', async () => {
    const before = ana.app.database.dump();
    failOnce('COMMIT');
    ana.app.clock.advance(4000);
    await choose();
    expect(state()).toMatchObject({ outcome: null, failure: { kind: 'save' } });
    expect(ana.app.database.dump()).toEqual(before);

    ana.app.clock.advance(60_000);
    const { retry } = state().failure;
    retry();
    retry();
    await wait();
    expect(state()).toMatchObject({ failure: null, tally: { answered: 1 } });
    expect(ana.stored('Answer')).toMatchObject([{ correct: 1, msTaken: 4000 }]);
  });

  test('to load offers Retry, and leaves Stop with nothing to sum up', async () => {
    failOnce('SELECT');
    await openRound();
    expect(state().failure.kind).toBe('load');
    expect(await flow.finish()).toBeUndefined();
    state().failure.retry();
    await wait();
    expect(state()).toMatchObject({ failure: null, showing: { phase: 'review' } });
  });
});

test('active time leaves out the background and the reading of an explanation', async () => {
  const { advance } = ana.app.clock;
  advance(3000);
  flow.setInForeground(false);
  advance(50_000);
  flow.setInForeground(true);
  advance(2000);
  await choose();
  advance(30_000);
  await next();
  advance(7000);
  await choose();
  expect(ana.stored('Answer')).toMatchObject([{ msTaken: 5000 }, { msTaken: 7000 }]);
});

test('Midnight: the bar and the queue move to the new day under an open round', async () => {
  await choose();
  await next();
  const missed = state().showing.question;
  await choose(false);
  await next();
  const { showing } = state();

  ana.app.clock.set(day(1), '00:00:01');
  await flow.followDate();
  expect(state()).toMatchObject({ showing, status: { due: 1, reviewsDone: 0, fill: 0 } });
  await choose();
  await next();
  expect(state()).toMatchObject({ showing: { question: missed }, opensPhase: true });
});

test('a question drawn in the background counts no time until the app returns', async () => {
  await choose();
  flow.setInForeground(false);
  await next();
  ana.app.clock.advance(90_000);
  flow.setInForeground(true);
  ana.app.clock.advance(2000);
  await choose();
  expect(ana.stored('Answer')[1].msTaken).toBe(2000);
});

test('a round that ran out goes on when the date changes', async () => {
  for (let missed = 0; missed < DUE_IDS.length; missed += 1) {
    await choose(false);
    await next();
  }
  await openRound('commas');
  expect(state().showing).toBeNull();

  ana.app.clock.set(day(1));
  await flow.followDate();
  await wait();
  expect(DUE_IDS).toContain(state().showing.question.id);
});

test('Stop doesn’t hide a save that fails under it, and works once the failure is shown', async () => {
  failOnce('COMMIT');
  flow.choose(0);
  expect(await flow.finish()).toBeNull();
  expect(await flow.finish()).toMatchObject({ answered: 0 });
});
