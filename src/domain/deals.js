import { clamp } from './arithmetic';
import { by } from './ordering';

// Each condition is named after the total that measures it.
export const DEAL_CONDITIONS = ['streak', 'questions', 'goalDays'];
export const DEAL_STATES = ['met', 'proposed', 'approved', 'rewarded', 'declined', 'cancelled'];
export const MOST_OPEN_DEALS = 5;
export const HIGHEST_DEAL_TARGET = 9999;

const PARENT_MOVES = {
  proposed: ['approved', 'declined', 'cancelled'],
  approved: ['cancelled'],
  met: ['rewarded', 'cancelled'],
};

export const byState = by((deal) => DEAL_STATES.indexOf(deal.state));

/** The states that a parent can move this deal to. */
export const movesFor = (deal) => PARENT_MOVES[deal.state] ?? [];

export const isOpen = (deal) => movesFor(deal).length > 0;

export const isActive = ({ state }) => state === 'approved' || state === 'met';

export const awaitsParent = ({ state }) => state === 'proposed' || state === 'met';

export const hasRoomForDeal = (deals) => deals.filter(isOpen).length < MOST_OPEN_DEALS;

export function dealProgress({ state, conditionType, baseline, target }, totals) {
  if (state === 'met' || state === 'rewarded') return target;
  if (state !== 'approved') return 0;
  return clamp(totals[conditionType] - (conditionType === 'streak' ? 0 : baseline), 0, target);
}

const hasReachedTarget = (deal, totals) =>
  deal.state === 'approved' && dealProgress(deal, totals) >= deal.target;

export const newlyMetDeals = (deals, totals, now) =>
  deals
    .filter((deal) => hasReachedTarget(deal, totals))
    .map((deal) => ({ ...deal, state: 'met', metAt: now.stamp }));

const asApproved = (deal, totals) => ({
  ...deal,
  state: 'approved',
  baseline: totals[deal.conditionType],
});

export const isMetByApproving = (deal, totals) =>
  hasReachedTarget(asApproved(deal, totals), totals);

/** The deal after a parent moves it to `state`, one of `movesFor(deal)`. */
export function dealAfterMove(deal, state, totals, now) {
  const decided = { ...deal, state, decidedAt: deal.decidedAt ?? now.stamp };
  if (state !== 'approved') return decided;
  const approved = asApproved(decided, totals);
  return newlyMetDeals([approved], totals, now)[0] ?? approved;
}
