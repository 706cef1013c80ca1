import * as fc from 'fast-check';
import { checkDeal, checkGoal, checkProfile, typedNumber } from '../../src/domain/forms';

const TOTALS = { level: 3, streak: 4, questions: 200, goalDays: 9, ringBySkill: { commas: 20 } };
const PROFILE = { name: 'Ana', avatarColor: 'violet', grade: 6, dailyGoal: 10, nudge: 0 };
const DEAL = { conditionType: 'goalDays', target: 3, reward: 'Movie night' };

function testFields(check, form, fields) {
  const faultsWith = (change) => Object.keys(check({ ...form, ...change }, TOTALS).problems);
  for (const [field, { good, bad }] of Object.entries(fields)) {
    test.each(good)(`takes ${field} %p`, (value) => {
      expect(faultsWith({ [field]: value })).toEqual([]);
    });
    test.each(bad)(`refuses ${field} %p`, (value) => {
      expect(faultsWith({ [field]: value })).toEqual([field]);
    });
  }
}

describe('a profile', () => {
  testFields(checkProfile, PROFILE, {
    name: {
      good: ['A', 'Zoë', '姚明', 'A/B', '=1+1', 'x'.repeat(20), '𠮷'.repeat(20)],
      bad: ['', '   ', '\n\t', '\ud83d', 'x'.repeat(21), '𠮷'.repeat(21), null, 7],
    },
    grade: { good: [6, 7, 8, 9, 10, 11, 12], bad: [5, 13, 6.5, '6', undefined] },
    dailyGoal: { good: [5, 10, 35, 50], bad: [0, 7, 55, -5, '10', NaN] },
    nudge: { good: [-1, 0, 1], bad: [-2, 2, 0.5] },
    avatarColor: { good: ['green'], bad: ['', '#00ff00'] },
  });

  test('reports every faulty field at once, with its limit', () => {
    expect(checkProfile({ ...PROFILE, name: '', grade: 4 }).problems).toMatchObject({
      name: { reason: 'field.name', details: { limit: 20 } },
      grade: { reason: 'field.grade' },
    });
  });

  test('has pasted text cleaned to one line before it is measured', () => {
    const name = `  Ana\n${' '.repeat(30)}María\u0000`;
    expect(checkProfile({ ...PROFILE, name })).toEqual({
      values: { ...PROFILE, name: 'Ana María' },
      problems: {},
    });
  });

  test('that was accepted once is accepted again unchanged', () => {
    const unit = fc.oneof(fc.constantFrom(...' \n\0'), fc.string({ unit: 'binary', maxLength: 2 }));
    fc.assert(
      fc.property(fc.string({ unit }), (name) => {
        const first = checkProfile({ ...PROFILE, name });
        fc.pre(!first.problems.name);
        expect(checkProfile(first.values)).toEqual(first);
      }),
    );
  });
});

describe('a deal', () => {
  testFields(checkDeal, DEAL, {
    conditionType: { good: ['questions', 'goalDays'], bad: ['level', undefined] },
    target: { good: [1, 9, 9999], bad: [0, -1, 2.5, 10_000, NaN, '3'] },
    reward: { good: ['x', 'x'.repeat(60)], bad: ['', '  ', 'x'.repeat(61)] },
  });
});

describe('a streak deal, on a streak of 4', () => {
  const form = { ...DEAL, conditionType: 'streak' };
  testFields(checkDeal, form, { target: { good: [5], bad: [4, 1] } });
});

describe('a level goal, at level 3', () => {
  const form = { type: 'level', target: 10 };
  testFields(checkGoal, form, {
    target: { good: [4, 50], bad: [3, 1, 0, 4.5, NaN, Infinity] },
    type: { good: ['streak'], bad: ['xp', undefined] },
  });

  test('keeps no skill', () => {
    const { values } = checkGoal({ ...form, skillId: 'commas' }, TOTALS);
    expect(values).toEqual({ type: 'level', target: 10, skillId: null });
  });
});

describe('a streak goal, on a streak of 4', () => {
  testFields(checkGoal, { type: 'streak' }, { target: { good: [5, 365], bad: [4, 0] } });
});

describe('a mastery goal, with the ring at 20%', () => {
  const form = { type: 'skillMastery', skillId: 'commas', target: 50 };
  testFields(checkGoal, form, {
    target: { good: [21, 100], bad: [20, 101] },
    skillId: { good: ['commas'], bad: ['spelling', null, undefined] },
  });
});

describe('a typed number', () => {
  test('may have thousands commas and spaces around it', () => {
    fc.assert(
      fc.property(fc.nat(), (number) => {
        expect(typedNumber(String(number))).toBe(number);
        expect(typedNumber(` ${number.toLocaleString('en-US')} `)).toBe(number);
      }),
    );
  });

  test.each(['', ' ', '1.5', '1,5', '-3', '1e3', '0x10', '1 000', 'ten', '5 days'])(
    'is not %p',
    (text) => expect(typedNumber(text)).toBeNaN(),
  );
});
