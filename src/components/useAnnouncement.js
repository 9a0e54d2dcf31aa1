import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/**
 * Speaks each new text on a phone: iOS has no live regions, and Android ignores `aria-live` on a
 * Text. In a browser this does nothing, and the element's role does it.
 */
export default function useAnnouncement(text) {
  useEffect(() => {
    if (text) {
      AccessibilityInfo.announceForAccessibility(text);
    }
  }, [text]);
}
