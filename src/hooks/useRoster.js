import { loadRoster } from '../services/roster';
import { useQuery } from './useQuery';

export const useRoster = () => useQuery(loadRoster);
