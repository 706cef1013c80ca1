import { loadOpenDeals, moveDeal, proposeDeal } from '../../src/services/deals';
import { QUESTION_IDS, range, repeated } from '../rules/samples';
import { startStudent } from './testStudent';

let ana;
beforeEach(async () => {
  ana = await startStudent({ dailyGoal: 5 });
});

const propose = (conditionType, target, student = ana) =>
  proposeDeal(student.app, student.id, { conditionType, target, reward: 'Movie night' });
const move = (deal, state) => moveDeal(ana.app, deal, state);
const agree = async (conditionType, target) =>
  move(await propose(conditionType, target), 'approved');
const shown = async (deal) => (await ana.progress()).deals.find(({ id }) => id === deal.id);

async function dealIn(state) {
  const deal = await propose('questions', state === 'approved' ? 100 : 1);
  if (state === 'met' || state === 'rewarded') {
    await move(deal, 'approved');
    await ana.play({ answers: 1 });
  }
  if (state !== 'proposed' && state !== 'met') await move(deal, state);
  return deal;
}

describe('progress', () => {
  test('three goal days after approval meet a deal for three goal days', async () => {
    const deal = await propose('goalDays', 3);
    await ana.playDays(range(3));
    expect(await shown(deal)).toMatchObject({ state: 'proposed', progress: 0, decidedAt: null });

    const decidedAt = ana.app.clock.now().stamp;
    await move(deal, 'approved');
    await ana.playDays([3, 7]);
    expect(await shown(deal)).toMatchObject({ state: 'approved', baseline: 3, progress: 2 });

    const { answer, deals } = (await ana.playDays([9])).at(-1);
    const met = { id: deal.id, state: 'met', decidedAt, metAt: answer.answeredAt };
    expect(deals).toMatchObject([met]);
    expect(ana.stored('Deal')).toMatchObject([met]);

    ana.goToDay(10);
    await move(deal, 'rewarded');
    expect(await shown(deal)).toMatchObject({ ...met, state: 'rewarded', progress: 3 });
  });

  test('a questions deal counts each question once per date, right or wrong', async () => {
    const [earlier, replayed, missed] = QUESTION_IDS;
    await ana.answer([earlier]);
    const deal = await agree('questions', 3);
    await ana.answer([earlier, ...repeated(replayed, 4)]);
    await ana.miss([missed]);
    expect(await shown(deal)).toMatchObject({ state: 'approved', progress: 2 });

    ana.goToDay(1);
    await ana.answer([missed]);
    expect(await shown(deal)).toMatchObject({ state: 'met', progress: 3 });
  });

  test('a streak deal follows the current streak, and Met never reverts', async () => {
    await ana.play();
    const deal = await agree('streak', 2);
    expect(await shown(deal)).toMatchObject({ state: 'approved', progress: 1 });
    ana.goToDay(2);
    expect(await shown(deal)).toMatchObject({ state: 'approved', progress: 0 });

    await ana.playDays([2, 3]);
    await ana.playDays([20], { answers: 1 });
    expect(await shown(deal)).toMatchObject({ state: 'met', progress: 2 });
  });

  test('a streak deal must aim above the current streak', async () => {
    await ana.playDays(range(2));
    await expect(propose('streak', 2)).rejects.toMatchObject({
      reason: 'streakReached',
      details: { count: 2 },
    });
    expect(ana.stored('Deal')).toEqual([]);
  });

  test('the parent is told when approving a streak deal meets it', async () => {
    const deal = await propose('streak', 2);
    await ana.playDays([0]);
    expect(await loadOpenDeals(ana.app)).toMatchObject([{ metByApproving: false }]);
    await ana.playDays([1]);
    expect(await loadOpenDeals(ana.app)).toMatchObject([{ metByApproving: true }]);

    await move(deal, 'approved');
    expect(ana.stored('Deal')).toMatchObject([{ state: 'met', metAt: ana.app.clock.now().stamp }]);
  });

  test.each(['proposed', 'declined', 'cancelled', 'met', 'rewarded'])(
    'practice leaves a %s deal as it is',
    async (state) => {
      await dealIn(state);
      const [before] = ana.stored('Deal');
      await ana.play();
      expect(ana.stored('Deal')).toEqual([{ ...before, state }]);
    },
  );

  test('a sibling’s practice does not count', async () => {
    const deal = await agree('questions', 2);
    await (await startStudent({ app: ana.app, name: 'Theo' })).play();
    await ana.play({ answers: 1 });
    expect(await shown(deal)).toMatchObject({ state: 'approved', progress: 1 });
  });
});

describe('a parent', () => {
  const ALLOWED = {
    proposed: ['approved', 'declined', 'cancelled'],
    approved: ['cancelled'],
    met: ['rewarded', 'cancelled'],
    rewarded: [],
    declined: [],
    cancelled: [],
  };
  const STATES = Object.keys(ALLOWED);

  test.each(STATES.flatMap((from) => ALLOWED[from].map((to) => [from, to])))(
    'can take a deal from %s to %s',
    async (from, to) => {
      await move(await dealIn(from), to);
      expect(ana.stored('Deal')).toMatchObject([{ state: to }]);
    },
  );

  test.each(STATES)('can make no other move from %s', async (from) => {
    const deal = await dealIn(from);
    for (const to of STATES.filter((state) => !ALLOWED[from].includes(state))) {
      await expect(move(deal, to)).rejects.toMatchObject({ reason: 'dealChanged' });
    }
    expect(ana.stored('Deal')).toMatchObject([{ state: from }]);
  });

  test('reviews every student’s open deals', async () => {
    for (const state of STATES) await dealIn(state);
    await propose('goalDays', 3, await startStudent({ app: ana.app, name: 'Theo' }));
    const open = await loadOpenDeals(ana.app);
    expect(open.map(({ profile, state }) => `${profile.name} ${state}`).sort()).toEqual([
      'Ana approved',
      'Ana met',
      'Ana proposed',
      'Theo proposed',
    ]);
  });
});

describe('five open deals at most', () => {
  test('counts proposed, approved and met deals, and no others', async () => {
    const states = ['rewarded', 'declined', 'cancelled', 'met', 'met', 'approved', 'approved'];
    for (const state of states) await dealIn(state);
    const fifth = await propose('goalDays', 3);
    await expect(propose('goalDays', 3)).rejects.toMatchObject({ reason: 'tooManyDeals' });

    await move(fifth, 'declined');
    expect(await propose('goalDays', 3)).toMatchObject({ state: 'proposed' });
  });

  test('holds for each student when proposals overlap', async () => {
    const theo = await startStudent({ app: ana.app, name: 'Theo' });
    const proposers = [...repeated(ana, 7), theo];
    await Promise.allSettled(proposers.map((student) => propose('goalDays', 3, student)));
    expect(ana.stored('Deal')).toHaveLength(5);
    expect(theo.stored('Deal')).toHaveLength(1);
  });
});

test('a proposal can’t approve itself', async () => {
  const form = { conditionType: 'questions', target: 5, reward: ' Pizza\n' };
  await proposeDeal(ana.app, ana.id, { ...form, state: 'met', baseline: -5 });
  expect(ana.stored('Deal')).toMatchObject([{ state: 'proposed', baseline: 0, reward: 'Pizza' }]);
});
