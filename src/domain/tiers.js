import { clamp } from './arithmetic';

export const TIERS = [1, 2, 3, 4, 5];

const TIER_BY_GRADE = { 6: 1, 7: 2, 8: 2, 9: 3, 10: 3, 11: 4, 12: 4 };

export const GRADES = Object.keys(TIER_BY_GRADE).map(Number);
export const NUDGES = [-1, 0, 1];

export const startTier = ({ grade, nudge }) => clamp(TIER_BY_GRADE[grade] + nudge, 1, TIERS.length);

/** From the start tier up to the top, then the easier tiers from the highest down. */
export function tierOrder(profile) {
  const start = startTier(profile);
  return [
    ...TIERS.filter((tier) => tier >= start),
    ...TIERS.filter((tier) => tier < start).reverse(),
  ];
}
