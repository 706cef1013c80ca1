import { useState } from 'react';
import { loadProgress } from '../services/progress';
import { useQuery } from './useQuery';
import { useSession } from './useSession';

export function useProgress() {
  // A screen keeps its student while it slides away after "Switch profile".
  const [profileId] = useState(useSession().profileId);
  return useQuery(loadProgress, profileId);
}
