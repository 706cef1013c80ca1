import { createContext, useContext, useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

export const MotionContext = createContext(false);

export const useMotionAllowed = () => useContext(MotionContext);

export function useMotionSetting() {
  const [isReduced, setReduced] = useState(false);
  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(setReduced);
    const change = AccessibilityInfo.addEventListener('reduceMotionChanged', setReduced);
    return () => change.remove();
  }, []);
  return !isReduced;
}
