import { useEffect } from 'react';
import { createPin, loadPinLock, storePin, tryPin } from '../services/pin';
import { useAction } from './useAction';
import { useQuery } from './useQuery';

export const useCreatePin = (onCreated) => useAction(createPin, onCreated);

export const useReplacePin = () => useAction(storePin);

export function usePinCheck(onPass) {
  const { data: lock, error, retry: reloadLock } = useQuery(loadPinLock);
  const attempt = useAction(tryPin, (isRight) => isRight && onPass());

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
