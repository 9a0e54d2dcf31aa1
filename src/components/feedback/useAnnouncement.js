import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/**
 * Speaks the text, if any, on a phone: iOS has no live regions, and Android ignores `aria-live` on
 * a Text. In a browser this does nothing, and the element's role does it.
 */
export function announce(text) {
  if (text) {
    AccessibilityInfo.announceForAccessibility(text);
  }
}

export default function useAnnouncement(text) {
  useEffect(() => announce(text), [text]);
}
