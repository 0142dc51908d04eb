import {useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';

/** Has screen readers speak `message` when it appears or changes. role="alert" alone does not. */
export function useAnnouncement(message) {
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
}
