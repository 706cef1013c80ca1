import { checkProfile, valuesOrRefuse } from '../domain/forms';

export function createProfile({ repository, clock, crypto }, form) {
  return repository.transaction(async (stores) => {
    const profile = {
      id: crypto.randomId(),
      ...valuesOrRefuse(checkProfile(form)),
      xp: 0,
      level: 1,
      streak: 0,
      bestStreak: 0,
      lastGoalDate: null,
      createdAt: clock.now().stamp,
    };
    await stores.profiles.save(profile);
    return profile;
  });
}

export function editProfile({ repository }, form) {
  return repository.transaction(async (stores) => {
    const profile = {
      ...(await stores.profiles.get(form.id)),
      ...valuesOrRefuse(checkProfile(form)),
    };
    await stores.profiles.save(profile);
    return profile;
  });
}

export const deleteProfile = ({ repository }, profileId) =>
  repository.transaction((stores) => stores.profiles.remove(profileId));
