import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useApp } from './useApp';

/** Reads `load(app, argument)` now, whenever its screen returns to view, and when data or the date changes. */
export function useQuery(load, argument, useWhileInView = useFocusEffect) {
  const { app, stale } = useApp();
  const [result, setResult] = useState({});

  useWhileInView(
    useCallback(() => {
      let latest;
      function read() {
        const reading = load(app, argument).then(
          (data) => reading === latest && setResult({ data }),
          (error) => reading === latest && setResult(({ data }) => ({ data, error })),
        );
        latest = reading;
      }
      read();
      const unsubscribe = stale.subscribe(read);
      return () => {
        latest = null;
        unsubscribe();
      };
    }, [app, stale, load, argument]),
  );

  return { ...result, retry: stale.emit };
}
