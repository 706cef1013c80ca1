// Faults that users of other flashcard and habit apps have reported.
import { loadRoster } from '../../src/services/roster';
import { day, range } from '../rules/samples';
import { idsOf, never, startStudent } from './testStudent';

// Hours ahead of UTC.
const NEW_YORK_SUMMER = -4;
const NEW_YORK = -5;
const LOS_ANGELES = -8;

let ana, clock;
beforeEach(async () => {
  ana = await startStudent();
  clock = ana.app.clock;
});

const storedCard = (id) => ana.stored('CardState').find(({ questionId }) => questionId === id);

test('Midnight: an answer given after midnight belongs wholly to the new day', async () => {
  await ana.play({ answers: 9 });
  clock.set(day(0), '23:59:50', NEW_YORK);
  const showing = await ana.firstShowing();
  clock.advance(15_000);
  await ana.respond(showing);

  expect(ana.stored('Answer').at(-1)).toMatchObject({
    date: day(1),
    answeredAt: `${day(1)}T00:00:05.000-05:00`,
  });
  expect(ana.stored('DayLog')).toMatchObject([
    { date: day(0), answered: 9, goalMet: 0 },
    { date: day(1), answered: 1, newAnswered: 1, goalMet: 0 },
  ]);
  expect(storedCard(showing.question.id).dueDate).toBe(day(4));
});

test('Midnight: a save that runs past midnight belongs wholly to the old day', async () => {
  await ana.play({ answers: 9 });
  clock.set(day(0), '23:59:59');
  const showing = await ana.firstShowing();
  ana.app.database.beforeStatement = () => clock.advance(2000);
  await ana.respond(showing);

  expect(clock.now().date).toBe(day(1));
  expect(ana.stored('Answer').at(-1).date).toBe(day(0));
  expect(ana.stored('DayLog')).toMatchObject([{ date: day(0), answered: 10, goalMet: 1 }]);
  expect(storedCard(showing.question.id).dueDate).toBe(day(3));
});

test('Daylight saving: the 25-hour day is one day', async () => {
  clock.set('2026-10-31', '16:00:00', NEW_YORK_SUMMER);
  await ana.play();
  clock.set('2026-11-01', '00:30:00', NEW_YORK_SUMMER);
  const [missedId] = idsOf(await ana.play({ answers: 1, knows: never }));
  expect(storedCard(missedId).dueDate).toBe('2026-11-02');

  // More than 24 hours after the miss, and still its date.
  clock.set('2026-11-01', '23:40:00', NEW_YORK);
  expect(idsOf(await ana.play())).not.toContain(missedId);

  clock.set('2026-11-02', '00:10:00', NEW_YORK);
  expect(idsOf(await ana.play())[0]).toBe(missedId);
  expect(ana.storedProfile().streak).toBe(3);
});

test('Travel: going back into Monday neither resets nor grows the streak, nor pays twice', async () => {
  clock.set(day(0), '16:00:00', NEW_YORK);
  await ana.play();
  clock.set(day(1), '00:30:00', NEW_YORK);
  await ana.play();
  expect(ana.storedProfile()).toMatchObject({ streak: 2, xp: 240 });

  clock.set(day(0), '21:35:00', LOS_ANGELES);
  await ana.play({ answers: 12 });
  expect(ana.storedProfile()).toMatchObject({ streak: 2, xp: 360 });
  expect(await loadRoster(ana.app)).toMatchObject([{ streak: 2 }]);

  clock.set(day(1), '09:00:00', LOS_ANGELES);
  await ana.play({ answers: 12 });
  expect(ana.storedProfile()).toMatchObject({ streak: 2, xp: 480 });
  expect(ana.stored('DayLog')).toMatchObject([{ answered: 22 }, { answered: 22 }]);
});

test('Travel: going back into Monday neither repeats a miss nor raises a box again', async () => {
  clock.set(day(1), '00:30:00', NEW_YORK);
  const [missed, known] = await ana.play({ answers: 2, knows: (_, index) => index === 1 });

  clock.set(day(0), '21:35:00', LOS_ANGELES);
  expect(await ana.firstShowing(missed.answer.skillId)).toBeNull();
  const [replayedId] = idsOf(await ana.play({ skillId: known.answer.skillId, answers: 1 }));
  expect(storedCard(replayedId)).toMatchObject({ box: 1, dueDate: day(4), timesSeen: 2 });
});

test.each([
  ['ahead', 365],
  ['back', -365],
])('Wrong clock: one answer a year %s costs neither the streak nor the card', async (_, jump) => {
  await ana.playDays(range(12));
  const [strayId] = idsOf(await ana.playDays([11 + jump], { answers: 1 }));

  ana.goToDay(11);
  expect(await ana.progress()).toMatchObject({ totals: { streak: 12 }, status: { due: 1 } });
  expect(await loadRoster(ana.app)).toMatchObject([{ streak: 12 }]);
  expect(await ana.play({ answers: 1 })).toMatchObject([
    { answer: { questionId: strayId, phase: 'review' }, status: { due: 0 } },
  ]);
  expect(ana.storedProfile().streak).toBe(12);

  await ana.playDays([12]);
  expect(ana.storedProfile().streak).toBe(13);
});

test('Holiday: after 60 days on and 14 off, the goal is met after 30 answers', async () => {
  const knows = () => ana.app.random() < 0.8;
  await ana.playDays(range(60), { knows });

  const roundBack = await ana.playDays([74], { knows });
  expect(roundBack).toHaveLength(30);
  expect(await ana.status()).toMatchObject({ goalMet: true, phase: 'review', reviewsDone: 30 });
});

test('Learned position: one question on ten days has its right answer in varying places', async () => {
  const showings = [];
  for (const count of range(10)) {
    ana.goToDay(count);
    const showing = await ana.firstShowing();
    expect([...showing.choiceOrder].sort()).toEqual(range(showing.question.choices.length));
    await ana.respond(showing, { isRight: false });
    showings.push(showing);
  }

  expect(new Set(showings.map(({ question }) => question.id)).size).toBe(1);
  const places = showings.map((each) => each.choiceOrder.indexOf(each.question.correctIndex));
  expect(new Set(places).size).toBeGreaterThan(1);
});
