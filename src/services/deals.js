import { bank } from '../content/bank';
import { dealAfterMove, hasRoomForDeal, isOpen, MOST_OPEN_DEALS, movesFor } from '../domain/deals';
import { checkDeal, valuesOrRefuse } from '../domain/forms';
import { Refusal } from '../domain/refusal';
import { totalsOf } from '../domain/totals';
import { loadProgress } from './progress';
import { readStudent } from './student';

export function proposeDeal({ repository, clock, crypto }, profileId, form) {
  const now = clock.now();
  return repository.transaction(async (stores) => {
    const student = await readStudent(stores, profileId);
    if (!hasRoomForDeal(student.deals))
      throw new Refusal('tooManyDeals', { limit: MOST_OPEN_DEALS });
    const deal = {
      id: crypto.randomId(),
      profileId,
      ...valuesOrRefuse(checkDeal(form, totalsOf(student, bank, now.date))),
      state: 'proposed',
      baseline: 0,
      proposedAt: now.stamp,
      decidedAt: null,
      metAt: null,
    };
    await stores.deals.save(deal);
    return deal;
  });
}

/** A parent's decision: `state` is approved, declined, cancelled or rewarded. */
export function moveDeal({ repository, clock }, { profileId, id }, state) {
  const now = clock.now();
  return repository.transaction(async (stores) => {
    const student = await readStudent(stores, profileId);
    const deal = student.deals.find((candidate) => candidate.id === id);
    if (!movesFor(deal).includes(state)) throw new Refusal('dealChanged');
    const moved = dealAfterMove(deal, state, totalsOf(student, bank, now.date), now);
    await stores.deals.save(moved);
    return moved;
  });
}

/** Every student's open deals, each with its profile. */
export async function loadOpenDeals(app) {
  const profiles = await app.repository.profiles.list();
  const standings = await Promise.all(profiles.map(({ id }) => loadProgress(app, id)));
  return standings.flatMap(({ profile, deals }) =>
    deals.filter(isOpen).map((deal) => ({ ...deal, profile })),
  );
}
