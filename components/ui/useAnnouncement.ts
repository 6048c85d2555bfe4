import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has VoiceOver say a message when it appears. iOS has no live regions; in a browser, the role does this. */
export function useAnnouncement(text: string | undefined): void {
  useEffect(() => {
    if (text !== undefined) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}
