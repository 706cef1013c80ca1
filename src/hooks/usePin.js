import { useEffect } from 'react';
import { AppState } from 'react-native';
import { createPin, loadPinLock, storePin, tryPin } from '../services/pin';
import { useAction } from './useAction';
import { useQuery } from './useQuery';

// Hashing takes a moment. If the app leaves the screen during it, someone else may bring it back.
function useUnlockingAction(prove, onProved) {
  return useAction(async (app, pin) => {
    let hasLeft = false;
    const watch = AppState.addEventListener(
      'change',
      (state) => (hasLeft ||= state === 'background'),
    );
    const isProved = await prove(app, pin).finally(() => watch.remove());
    if (isProved && !hasLeft) onProved();
    return isProved;
  });
}

export const useCreatePin = (onCreated) =>
  useUnlockingAction((app, pin) => createPin(app, pin).then(() => true), onCreated);

export const useReplacePin = () => useAction(storePin);

export function usePinCheck(onPass) {
  const { data: lock, error, retry: reloadLock } = useQuery(loadPinLock);
  const attempt = useUnlockingAction(tryPin, onPass);

  useEffect(() => {
    if (!lock?.secondsLocked) return undefined;
    const countdown = setTimeout(reloadLock, 1000);
    return () => clearTimeout(countdown);
  }, [lock, reloadLock]);

  function retry() {
    attempt.reset();
    reloadLock();
  }
  return {
    lock: { data: lock, error: error ?? attempt.error, retry },
    busy: attempt.busy,
    wasWrong: attempt.result === false,
    submit: attempt.run,
  };
}
