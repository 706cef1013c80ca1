// The rules for what people type, shared by the forms, the services and the backup reader.
import * as v from 'valibot';
import { AVATAR_COLORS } from './avatars';
import { DAILY_GOAL } from './dailyGoal';
import { DEAL_CONDITIONS, HIGHEST_DEAL_TARGET, isMetByApproving } from './deals';
import { GOAL_TYPES, highestGoalTarget, isGoalReached } from './goals';
import { Refusal } from './refusal';
import { GRADES, NUDGES } from './tiers';

const LONGEST_NAME = 20;
export const LONGEST_REWARD = 60;

/** Digits, with or without thousands commas. Anything else is NaN, which no form accepts. */
export const typedNumber = (text) =>
  /^\s*\d+(,\d{3})*\s*$/.test(text) ? Number(text.replaceAll(',', '')) : NaN;

export const wholeNumber = (lowest, highest) =>
  v.pipe(v.number(), v.integer(), v.minValue(lowest), v.maxValue(highest));

const lineOfText = (longest) =>
  v.pipe(
    v.string(),
    // Pasted text can bring line breaks, control characters and halves of emoji.
    v.transform((text) => text.replace(/[\s\p{Cc}\p{Cs}]+/gu, ' ').trim()),
    v.nonEmpty(),
    v.check((text) => text.length <= 2 * longest && [...text].length <= longest),
  );

export const profileFields = {
  name: lineOfText(LONGEST_NAME),
  avatarColor: v.picklist(AVATAR_COLORS),
  grade: v.picklist(GRADES),
  dailyGoal: v.pipe(
    wholeNumber(DAILY_GOAL.lowest, DAILY_GOAL.highest),
    v.multipleOf(DAILY_GOAL.step),
  ),
  nudge: v.picklist(NUDGES),
};

export const dealFields = {
  conditionType: v.picklist(DEAL_CONDITIONS),
  target: wholeNumber(1, HIGHEST_DEAL_TARGET),
  reward: lineOfText(LONGEST_REWARD),
};

// Each check gives { values, problems }: the cleaned form, and a refusal for each faulty field.
function check(fields, form, limits) {
  const { output, issues = [] } = v.safeParse(v.object(fields), form);
  const faulty = issues.map(({ path }) => path[0].key);
  const refusalFor = (field) => new Refusal(`field.${field}`, { limit: limits[field] });
  return {
    values: output,
    problems: Object.fromEntries(faulty.map((field) => [field, refusalFor(field)])),
  };
}

export const checkProfile = (form) => check(profileFields, form, { name: LONGEST_NAME });

export function checkDeal(form, totals) {
  const checked = check(dealFields, form, { target: HIGHEST_DEAL_TARGET, reward: LONGEST_REWARD });
  if (isMetByApproving(form, totals)) {
    checked.problems.target ??= new Refusal('streakReached', { count: totals.streak });
  }
  return checked;
}

export function checkGoal({ type, target, skillId }, totals) {
  const hasSkill = type === 'skillMastery';
  const values = { type, target, skillId: hasSkill ? skillId : null };
  const skill = hasSkill ? v.picklist(Object.keys(totals.ringBySkill)) : v.null();
  const kind = check({ type: v.picklist(GOAL_TYPES), skillId: skill }, values, {});
  // A target can be judged only once it is known what it measures.
  if (!isSound(kind)) return { values, problems: kind.problems };

  const highest = highestGoalTarget(type);
  const { problems } = check({ target: wholeNumber(1, highest) }, values, { target: highest });
  if (isGoalReached(values, totals)) problems.target ??= new Refusal('goalReached');
  return { values, problems };
}

export const isSound = ({ problems }) => Object.keys(problems).length === 0;

export function valuesOrRefuse({ values, problems }) {
  const [refusal] = Object.values(problems);
  if (refusal) throw refusal;
  return values;
}
