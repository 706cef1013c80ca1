import { meaningCode, sheetCode } from '../../scripts/bank/fingerprints';
import { bank } from '../../src/content/bank';
import { TIERS } from '../../src/domain/tiers';
import blueprint from './blueprint.json';
import { habitEdge, idsWhere, signsOfTemplates, winningHabits } from './measures';
import readings from './readings.json';
import released from './released.json';

const { questions } = bank;

describe('the bank', () => {
  test('holds 827 questions with ids of their own, in the eleven skills', () => {
    expect([questions.length, bank.byId.size]).toEqual([827, 827]);
    expect(bank.skills.map(({ id }) => id)).toEqual(Object.keys(blueprint));
  });

  test('keeps two-choice questions to a third', () => {
    expect(idsWhere(questions, ({ choices }) => choices.length === 2).length).toBeLessThan(827 / 3);
  });

  test('rewards no guessing habit', () => {
    expect(winningHabits(questions)).toEqual([]);
  });

  test.each([0, 1, 2, 3])('has the key at position %i about as often as chance', (position) => {
    const { wins, chance } = habitEdge(questions, (_choice, _choices, index) => index === position);
    expect(Math.abs(wins - chance)).toBeLessThanOrEqual(5);
  });

  test('shows no sign of a template', () => {
    expect(signsOfTemplates(questions)).toEqual([]);
  });

  test('keeps every id’s choices and key as released (pin new ids with bank:release)', () => {
    expect(idsWhere(questions, (q) => released[q.id] !== meaningCode(q))).toEqual([]);
  });
});

describe('the last blind reading', () => {
  test('is of each question as it stands now', () => {
    expect(idsWhere(questions, (q) => readings[q.id]?.code !== sheetCode(q))).toEqual([]);
  });

  test('accepts exactly the key, with no disputed usage and no giveaway', () => {
    function isFlagged({ id, choices, correctIndex }) {
      const { accepted, disputed, giveaway } = readings[id];
      return disputed || giveaway || accepted.length !== 1 || accepted[0] !== choices[correctIndex];
    }
    expect(idsWhere(questions, isFlagged)).toEqual([]);
  });

  test.each([...bank.bySkill])('finds %s harder at each tier', (_, ofSkill) => {
    const means = TIERS.map((tier) => {
      const estimates = ofSkill.filter((q) => q.tier === tier).map(({ id }) => readings[id].tier);
      return estimates.reduce((sum, estimate) => sum + estimate) / estimates.length;
    });
    means.slice(1).forEach((mean, below) => expect(mean).toBeGreaterThan(means[below]));
  });
});
