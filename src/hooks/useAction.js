import { useRef, useState } from 'react';
import { DOUBLE_TAP_MS } from './doubleTap';
import { useApp } from './useApp';

/** Runs `work(app, ...args)` once at a time, and keeps its result or its failure for the screen. */
export function useAction(work, onDone) {
  const { app, stale } = useApp();
  const isRunning = useRef(false);
  const [busy, setBusy] = useState(false);
  const [last, setLast] = useState({});

  async function run(...args) {
    if (isRunning.current) return;
    isRunning.current = true;
    setBusy(true);
    setLast({});
    const doubleTapOver = new Promise((resolve) => setTimeout(resolve, DOUBLE_TAP_MS));
    try {
      const result = await work(app, ...args);
      setLast({ args, result, isDone: true });
      onDone?.(result);
    } catch (error) {
      setLast({ args, error });
    }
    stale.emit();
    await doubleTapOver;
    isRunning.current = false;
    setBusy(false);
  }

  return { ...last, busy, run, retry: () => run(...last.args), reset: () => setLast({}) };
}
