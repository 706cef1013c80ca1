import skills from '../content/skills.json';
import { rankByWeakness, RECENT_ANSWERS } from '../domain/skills';

/** Everything the rules need about one student. Asked for in one go, so no write comes between. */
export async function readStudent(stores, profileId) {
  const [profile, cards, dayLogs, badges, goals, deals] = await Promise.all([
    stores.profiles.get(profileId),
    stores.cards.list(profileId),
    stores.dayLogs.list(profileId),
    stores.badges.list(profileId),
    stores.goals.list(profileId),
    stores.deals.list(profileId),
  ]);
  return { profile, cards, dayLogs, badges, goals, deals };
}

export async function readSkillsByWeakness(stores, profileId) {
  const skillIds = skills.map(({ id }) => id);
  const results = await stores.answers.recentResults(profileId, skillIds, RECENT_ANSWERS);
  return rankByWeakness(results, skills);
}
