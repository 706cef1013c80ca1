import { useEffect, useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { createRoundFlow } from './roundFlow';
import { useApp } from './useApp';
import { useSession } from './useSession';

export function useRound(skillId) {
  const { app, stale } = useApp();
  const { profileId } = useSession();
  const [flow] = useState(() => createRoundFlow(app, { profileId, skillId }));

  useEffect(() => {
    flow.advance();
    const unsubscribe = stale.subscribe(flow.followDate);
    const presence = AppState.addEventListener('change', (state) =>
      flow.setInForeground(state === 'active'),
    );
    return () => {
      unsubscribe();
      presence.remove();
    };
  }, [flow, stale]);

  const { advance, choose, finish } = flow;
  return { ...useSyncExternalStore(flow.subscribe, flow.getState), advance, choose, finish };
}
