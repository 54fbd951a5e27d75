import {useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';

/** Has a phone's screen reader say the text when it appears or changes. Browsers do that from roles and focus. */
export const useAnnouncement = (text: string | undefined): void =>
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
