import { awaitsParent } from '../domain/deals';
import { streaksOf } from '../domain/streaks';

/** Every profile, with its streak as of today rather than as of its last answer. */
export async function loadRoster({ repository, clock }) {
  const today = clock.now().date;
  const profiles = await repository.profiles.list();
  return Promise.all(
    profiles.map(async (profile) => ({
      ...profile,
      ...streaksOf(await repository.dayLogs.list(profile.id), today),
      dealsForParent: (await repository.deals.list(profile.id)).filter(awaitsParent).length,
    })),
  );
}
