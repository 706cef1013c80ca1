import { bank } from '../content/bank';
import { checkGoal, valuesOrRefuse } from '../domain/forms';
import { totalsOf } from '../domain/totals';
import { readStudent } from './student';

/** Sets a student's goal, in place of any earlier one. */
export function chooseGoal({ repository, clock }, profileId, form) {
  const now = clock.now();
  return repository.transaction(async (stores) => {
    const totals = totalsOf(await readStudent(stores, profileId), bank, now.date);
    const values = valuesOrRefuse(checkGoal(form, totals));
    await stores.goals.save({ profileId, ...values, createdAt: now.stamp, completedAt: null });
  });
}
