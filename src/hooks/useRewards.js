import { loadOpenDeals, moveDeal, proposeDeal } from '../services/deals';
import { chooseGoal } from '../services/goals';
import { useAction } from './useAction';
import { useQuery } from './useQuery';

export const useChooseGoal = (onChosen) => useAction(chooseGoal, onChosen);

export const useProposeDeal = (onProposed) => useAction(proposeDeal, onProposed);

export const useOpenDeals = () => useQuery(loadOpenDeals);

export const useMoveDeal = (onMoved) => useAction(moveDeal, onMoved);
