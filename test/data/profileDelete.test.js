import { deleteProfile, editProfile } from '../../src/services/profiles';
import { loadHousehold } from '../../src/services/startup';
import { answerRight, createFamily, nextShowing } from './support/family';
import { DISK_ERROR, rigEachStatement } from './support/faults';

let family, before;
beforeAll(async () => {
  family = await createFamily();
  before = (await family.launch()).database.dump();
});

const deleteAna = (app) => deleteProfile(app, family.ana);

const isAnas = (row) => (row.profileId ?? row.id) === family.ana;

const withoutAna = () =>
  Object.fromEntries(
    Object.entries(before).map(([table, rows]) => [table, rows.filter((row) => !isAnas(row))]),
  );

test('deleting a profile removes its rows from every table, and no others', async () => {
  const tablesWithoutAna = Object.keys(before).filter((table) => !before[table].some(isAnas));
  expect(tablesWithoutAna).toEqual(['AppSettings']);

  const app = await family.launch();
  await deleteAna(app);
  expect(app.database.dump()).toEqual(withoutAna());
});

test('a delete that fails at any statement removes nothing, and can be retried', async () => {
  for (const app of (await rigEachStatement(family.launch, deleteAna)).rigged) {
    await expect(deleteAna(app)).rejects.toThrow(DISK_ERROR);
    expect(app.database.dump()).toEqual(before);

    await deleteAna(app);
    expect(app.database.dump()).toEqual(withoutAna());
  }
});

test.each(['CardState', 'Answer', 'DayLog', 'BadgeAward', 'Goal', 'Deal'])(
  'a delete that fails part of the way through %s removes nothing',
  async (table) => {
    const app = await family.launch();
    app.database.query(
      `CREATE TRIGGER fault AFTER DELETE ON ${table} BEGIN SELECT RAISE(ABORT, '${DISK_ERROR}'); END`,
    );

    await expect(deleteAna(app)).rejects.toThrow(DISK_ERROR);
    expect(app.database.dump()).toEqual(before);
  },
);

test('a late answer or edit does not bring a deleted profile back', async () => {
  const app = await family.launch();
  const showing = await nextShowing(app, family.ana);
  await deleteAna(app);

  await expect(answerRight(app, showing)).rejects.toThrow();
  await expect(editProfile(app, before.Profile.find(isAnas))).rejects.toThrow();
  expect(app.database.dump()).toEqual(withoutAna());
});

test('deleting the last profile keeps the PIN', async () => {
  const app = await family.launch();
  for (const profileId of [family.ana, family.zoe]) await deleteProfile(app, profileId);

  expect(await loadHousehold(app)).toEqual({ pinSet: true, hasProfiles: false });
});
