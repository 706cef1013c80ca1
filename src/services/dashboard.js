import { bank } from '../content/bank';
import { mostMissed, weeklyFigures } from '../domain/reports';
import { streaksOf } from '../domain/streaks';
import { readSkillsByWeakness, readStudent } from './student';

const WEAK_SKILLS_SHOWN = 3;

export async function loadDashboard({ repository, clock }, profileId) {
  const { cards, dayLogs } = await readStudent(repository, profileId);
  const today = clock.now().date;
  return {
    hasPractice: dayLogs.length > 0,
    ...streaksOf(dayLogs, today),
    weeks: weeklyFigures(dayLogs, today),
    weakestSkills: (await readSkillsByWeakness(repository, profileId)).slice(0, WEAK_SKILLS_SHOWN),
    mostMissed: mostMissed(cards, bank),
  };
}
