// Random family histories, lived through the real services.
import * as fc from 'fast-check';
import { playRound } from '../../../dev/simulatedStudent';
import skills from '../../../src/content/skills.json';
import { AVATAR_COLORS } from '../../../src/domain/avatars';
import { addDays } from '../../../src/domain/dates';
import { checkProfile, isSound } from '../../../src/domain/forms';
import { Refusal } from '../../../src/domain/refusal';
import { moveDeal, proposeDeal } from '../../../src/services/deals';
import { chooseGoal } from '../../../src/services/goals';
import { createProfile, deleteProfile, editProfile } from '../../../src/services/profiles';

const ODD_NAMES = ['Zoë', '姚明', 'مريم', '👩‍👩‍👧', "O'Neil", 'A/B', ' Ana\nMaría\0', 'e\u0301\u202e'];
const NAMES_LIKE_DATA = ['=1+1', '007', '1e5', 'null', 'true', '["a"]', '"a",b;c', '\\u0000', '?'];

const text = (longest) =>
  fc.oneof(
    fc.constantFrom(...ODD_NAMES, ...NAMES_LIKE_DATA, '🦊'.repeat(longest)),
    fc.string({ unit: 'binary', minLength: 1, maxLength: longest }),
  );

// Half are within a day's reach, so that goals get completed and deals get met.
const target = fc.oneof(fc.constant(1), fc.constantFrom(2, 3, 100, 999, 9999));
const skillId = fc.constantFrom(...skills.map(({ id }) => id));

const profileForm = fc
  .record({
    name: text(20),
    avatarColor: fc.constantFrom(...AVATAR_COLORS),
    grade: fc.integer({ min: 6, max: 12 }),
    dailyGoal: fc.constantFrom(5, 5, 10, 50),
    nudge: fc.constantFrom(-1, 0, 1),
  })
  .filter((form) => isSound(checkProfile(form)));

const EVENTS = {
  add: { weight: 2, details: profileForm, happen: (app, _, form) => createProfile(app, form) },
  edit: { details: profileForm, happen: (app, id, form) => editProfile(app, { ...form, id }) },
  remove: {
    details: fc.constant(null),
    // Backup & Export can't be reached without a profile.
    happen: async (app, id) => storedProfileIds(app).length > 1 && deleteProfile(app, id),
  },
  practice: {
    weight: 8,
    details: fc.record({
      results: fc.array(fc.boolean(), { minLength: 1, maxLength: 8 }),
      skillId: fc.constantFrom(undefined, undefined, 'agreement'),
    }),
    happen: (app, id, { results, skillId }) =>
      playRound(app, id, { answers: results.length, knows: (_, at) => results[at], skillId }),
  },
  // A night's sleep, travel in either direction, or a clock that is years out.
  clock: {
    weight: 5,
    details: fc.record({
      days: fc.constantFrom(1, 1, 1, 0, -1, 9, 365, -365, -20_000),
      time: fc.constantFrom('16:00:00', '00:00:00', '23:59:50'),
      zone: fc.constantFrom(0, -12, -3.5, 5.75, 14),
    }),
    happen: async ({ clock }, _, { days, time, zone }) =>
      clock.set(addDays(clock.now().date, days), time, zone),
  },
  goal: {
    weight: 2,
    details: fc.record({
      type: fc.constantFrom('streak', 'level', 'skillMastery'),
      target,
      skillId,
    }),
    happen: (app, id, goal) =>
      chooseGoal(app, id, goal).then(() => playRound(app, id, { answers: 5 })),
  },
  propose: {
    weight: 3,
    details: fc.record({
      conditionType: fc.constantFrom('streak', 'questions', 'goalDays'),
      target,
      reward: text(60),
    }),
    happen: proposeDeal,
  },
  decide: {
    weight: 4,
    details: fc.constantFrom(
      'approved',
      'approved',
      'rewarded',
      'rewarded',
      'declined',
      'cancelled',
    ),
    async happen(app, id, state) {
      for (const deal of app.database.query('SELECT * FROM Deal WHERE profileId = ?', [id])) {
        await moveDeal(app, deal, state).catch(ignoreRefusal);
      }
    },
  },
};

const storedProfileIds = ({ database }) =>
  database.query('SELECT id FROM Profile ORDER BY rowid').map(({ id }) => id);

function ignoreRefusal(error) {
  if (!(error instanceof Refusal)) throw error;
}

export const familyEvent = fc.oneof(
  ...Object.entries(EVENTS).map(([kind, { weight = 1, details }]) => ({
    weight,
    arbitrary: fc.record({
      kind: fc.constant(kind),
      student: fc.constantFrom(0, 0, 0, 1, 2),
      details,
    }),
  })),
);

export async function live(app, { kind, student, details }) {
  const ids = storedProfileIds(app);
  await EVENTS[kind].happen(app, ids[student % ids.length], details).catch(ignoreRefusal);
}

export const familyHistory = fc.record({
  firstProfile: profileForm,
  events: fc.array(familyEvent, { maxLength: 40, size: 'max' }),
});

export async function liveHistory(app, { firstProfile, events }) {
  await createProfile(app, firstProfile);
  for (const event of events) await live(app, event);
}
