import { loadDashboard } from '../services/dashboard';
import { useQuery } from './useQuery';

export const useDashboard = (profileId) => useQuery(loadDashboard, profileId);
