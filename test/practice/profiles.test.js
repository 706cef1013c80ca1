import { proposeDeal } from '../../src/services/deals';
import { chooseGoal } from '../../src/services/goals';
import { deleteProfile, editProfile } from '../../src/services/profiles';
import { loadRoster } from '../../src/services/roster';
import { addStudent } from '../support/testApp';
import { startStudent } from './testStudent';

let ana;
beforeEach(async () => {
  ana = await startStudent();
});

async function fillEveryTable({ app, id, play }) {
  await play();
  await chooseGoal(app, id, { type: 'level', target: 5 });
  await proposeDeal(app, id, { conditionType: 'goalDays', target: 3, reward: 'Movie night' });
}

test('a new profile starts at streak 0, level 1 and 0/10', async () => {
  expect(await ana.progress()).toMatchObject({
    totals: { streak: 0, level: 1, xp: 0 },
    status: { progress: 0, dailyGoal: 10, goalMet: false, phase: 'new', due: 0, unseen: 827 },
  });
});

test('a faulty form is refused and changes nothing', async () => {
  const before = ana.app.database.dump();
  await expect(addStudent(ana.app, { name: ' ' })).rejects.toMatchObject({ reason: 'field.name' });
  await expect(ana.edit({ grade: 13 })).rejects.toMatchObject({ reason: 'field.grade' });
  expect(ana.app.database.dump()).toEqual(before);
});

test('an edit from a form opened earlier keeps what was earned since', async () => {
  const opened = ana.storedProfile();
  await ana.play();
  const changes = { name: 'Anna', avatarColor: 'green', grade: 7, dailyGoal: 15, nudge: 1 };
  await editProfile(ana.app, { ...opened, ...changes });
  expect(ana.storedProfile()).toMatchObject({ ...changes, xp: 120, streak: 1 });
});

test('the roster keeps its order and gives each student their own streak', async () => {
  await startStudent({ app: ana.app, name: 'Theo' });
  await ana.play();
  await ana.edit({ name: 'Zoë' });
  expect(await loadRoster(ana.app)).toMatchObject([
    { name: 'Zoë', streak: 1 },
    { name: 'Theo', streak: 0 },
  ]);
});

test('deleting a profile removes all of its rows and none of another’s', async () => {
  await fillEveryTable(ana);
  const anaAlone = ana.app.database.dump();
  const theo = await startStudent({ app: ana.app, name: 'Theo' });
  await fillEveryTable(theo);

  await deleteProfile(ana.app, theo.id);
  expect(ana.app.database.dump()).toEqual(anaAlone);
  expect(await loadRoster(ana.app)).toMatchObject([{ name: 'Ana' }]);
});
