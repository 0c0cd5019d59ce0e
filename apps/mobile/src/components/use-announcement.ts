import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Reads `message` out through VoiceOver or TalkBack whenever it changes. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
