import { addDays } from '../src/domain/dates';
import { moveDeal, proposeDeal } from '../src/services/deals';
import { chooseGoal } from '../src/services/goals';
import { createPin } from '../src/services/pin';
import { createProfile } from '../src/services/profiles';
import { createManualClock } from './clocks';
import { seededRandom } from './seededRandom';
import { playRound } from './simulatedStudent';

export const DEMO_PIN = '2468';

const DAYS = 56;

// Deals are listed by the day they are proposed. A `rewardedOn` day closes one that has been met.
const STUDENTS = [
  {
    form: { name: 'Ana', avatarColor: 'violet', grade: 6, dailyGoal: 10, nudge: 0 },
    accuracy: 0.76,
    hardSkills: ['commas', 'apostrophes'],
    daysOff: [5, 6, 12, 13, 19, 20, 26, 27, 33, 34, 40, 41, 46],
    goal: { type: 'streak', target: 30 },
    deals: {
      0: { conditionType: 'goalDays', target: 5, reward: 'Pancake breakfast', rewardedOn: 8 },
      48: { conditionType: 'goalDays', target: 10, reward: 'Movie night' },
    },
  },
  {
    form: { name: 'Theo', avatarColor: 'green', grade: 11, dailyGoal: 5, nudge: 0 },
    accuracy: 0.82,
    hardSkills: ['modifiers', 'who-whom'],
    daysOff: [
      3,
      4,
      9,
      10,
      11,
      ...Array.from({ length: 14 }, (_, day) => 17 + day),
      37,
      38,
      44,
      45,
      52,
    ],
    goal: { type: 'skillMastery', skillId: 'commas', target: 25 },
    deals: {
      55: { conditionType: 'questions', target: 300, reward: 'Concert tickets', isUndecided: true },
    },
  },
];

async function liveEightWeeks(app, { form, accuracy, hardSkills, daysOff, goal, deals }, today) {
  app.clock.set(addDays(today, -DAYS));
  const { id } = await createProfile(app, form);
  await chooseGoal(app, id, goal);
  const knows = ({ question, card }) =>
    app.random() <
    accuracy + (card ? 0.1 : -0.05) - (hardSkills.includes(question.skill) ? 0.25 : 0);
  const toReward = {};

  for (let day = 0; day < DAYS; day += 1) {
    app.clock.set(addDays(today, day - DAYS));
    if (toReward[day]) await moveDeal(app, toReward[day], 'rewarded');
    if (deals[day]) {
      const deal = await proposeDeal(app, id, deals[day]);
      if (!deals[day].isUndecided) await moveDeal(app, deal, 'approved');
      if (deals[day].rewardedOn) toReward[deals[day].rewardedOn] = deal;
    }
    if (!daysOff.includes(day)) await playRound(app, id, { knows });
  }
}

/** Fills an empty database with two students and their history, made through the real services. */
export async function seedDemoFamily(realApp) {
  if (await realApp.repository.settings.isPinSet()) return;
  const today = realApp.clock.now().date;

  // One transaction holds it all: that is far quicker, and a reload can't leave half a family.
  await realApp.repository.transaction(async (stores) => {
    const app = {
      ...realApp,
      repository: { ...stores, transaction: (work) => work(stores) },
      clock: createManualClock(today),
      random: seededRandom(8),
      haptics: { verdict: async () => {} },
    };
    for (const student of STUDENTS) await liveEightWeeks(app, student, today);
    await createPin(app, DEMO_PIN);
  });
}
