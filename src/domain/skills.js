import { accuracyPercent } from './arithmetic';
import { skillOfCard } from './bank';
import { isDue, isMastered } from './cards';
import { by } from './ordering';

export const RECENT_ANSWERS = 30;
const ANSWERS_TO_TRUST = 5;

/** Each skill with its counts and its mastery ring, in teaching order. */
export function skillStandings(cards, bank, today) {
  const counts = new Map(bank.skills.map(({ id }) => [id, { seen: 0, due: 0, mastered: 0 }]));
  for (const card of cards) {
    const count = counts.get(skillOfCard(card, bank));
    if (!count) continue;
    count.seen += 1;
    if (isDue(card, today)) count.due += 1;
    if (isMastered(card)) count.mastered += 1;
  }
  return bank.skills.map((skill) => {
    const count = counts.get(skill.id);
    const total = bank.bySkill.get(skill.id).length;
    // Rounded down, so a ring says 100% only when it is.
    return { ...skill, ...count, total, percent: Math.floor((100 * count.mastered) / total) };
  });
}

/** Skills from weakest to strongest, given each one's recent answers. Untried skills are left out. */
export function rankByWeakness(recentResults, skills) {
  return skills
    .map((skill) => ({ ...skill, ...recentResults.find(({ skillId }) => skillId === skill.id) }))
    .filter(({ answered }) => answered > 0)
    .sort(
      by(
        ({ answered }) => answered < ANSWERS_TO_TRUST,
        ({ answered, correct }) => correct / answered,
        ({ answered, correct }) => correct - answered,
        ({ order }) => order,
      ),
    )
    .map((skill) => ({ ...skill, accuracy: accuracyPercent(skill) }));
}
