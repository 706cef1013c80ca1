import { createContext, useContext, useEffect, useMemo, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { loadHousehold } from '../services/startup';
import { useApp } from './useApp';
import { useQuery } from './useQuery';

// After this long, whoever closes a share sheet or file chooser may not be the parent.
const ABANDONED_SHEET_MS = 5 * 60_000;

export const SessionContext = createContext(null);

export const useSession = () => useContext(SessionContext);

const useWhileMounted = (effect) => useEffect(() => effect(), [effect]);

function stageOf({ hasProfiles, isUnlocked, profileId }) {
  if (!hasProfiles) return isUnlocked ? 'firstProfile' : 'welcome';
  if (isUnlocked) return 'parent';
  return profileId ? 'student' : 'picker';
}

/** Who is using the app. `stage` decides which screens exist. */
export function useSessionState() {
  const {
    app: { clock },
    household,
  } = useApp();
  const { pinSet, hasProfiles } =
    useQuery(loadHousehold, undefined, useWhileMounted).data ?? household;
  const [profileId, openProfile] = useState(null);
  const [isUnlocked, setUnlocked] = useState(false);
  const isSystemSheetUp = useRef(false);

  // Gaining the first profile or losing the last one ends the parent's visit.
  const [hadProfiles, setHadProfiles] = useState(hasProfiles);
  if (hadProfiles !== hasProfiles) {
    setHadProfiles(hasProfiles);
    setUnlocked(false);
  }

  useEffect(() => {
    const leaving = AppState.addEventListener('change', (state) => {
      if (state === 'background' && !isSystemSheetUp.current) setUnlocked(false);
    });
    return () => leaving.remove();
  }, []);

  return useMemo(
    () => ({
      stage: stageOf({ hasProfiles, isUnlocked, profileId }),
      pinSet,
      profileId,
      openProfile,
      unlock: () => setUnlocked(true),
      lock: () => setUnlocked(false),
      // On Android a share sheet or file chooser sends the app to the background.
      async behindSystemSheet(show) {
        const openedAt = clock.now().ms;
        isSystemSheetUp.current = true;
        try {
          return await show();
        } finally {
          isSystemSheetUp.current = false;
          if (clock.now().ms - openedAt > ABANDONED_SHEET_MS) setUnlocked(false);
        }
      },
    }),
    [clock, hasProfiles, isUnlocked, pinSet, profileId],
  );
}
