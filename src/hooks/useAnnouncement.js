import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has the phone's screen reader say these lines when they appear or change. */
export function useAnnouncement(lines) {
  const text = lines.filter(Boolean).join('\n');
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}
