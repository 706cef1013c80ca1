import { createContext, useContext, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { loadHousehold, startApp } from '../services/startup';
import { createSignal } from './signal';

const DATE_CHECK_MS = 1000;

// `app` is what services take, `household` is as found at launch, and `stale` asks screens to reread.
export const AppContext = createContext(null);

export const useApp = () => useContext(AppContext);

export function useStartup(device) {
  const [attempt, setAttempt] = useState(0);
  const [result, setResult] = useState({});
  const [stale] = useState(createSignal);

  useEffect(() => {
    startApp(device)
      .then(async (app) => ({ app, stale, household: await loadHousehold(app) }))
      .then(
        (data) => setResult({ data }),
        (error) => setResult({ error }),
      );
  }, [device, stale, attempt]);

  useEffect(() => onDateChange(device.clock, stale.emit), [device, stale]);

  return { ...result, retry: () => setAttempt(attempt + 1) };
}

// Polling catches midnight, travel and a corrected clock alike.
function onDateChange(clock, notify) {
  let today = clock.now().date;
  function check() {
    if (clock.now().date === today) return;
    today = clock.now().date;
    notify();
  }
  const timer = setInterval(check, DATE_CHECK_MS);
  const resume = AppState.addEventListener('change', check);
  return () => {
    clearInterval(timer);
    resume.remove();
  };
}
