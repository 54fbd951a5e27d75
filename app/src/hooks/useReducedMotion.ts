import {useEffect, useState} from 'react';
import {AccessibilityInfo} from 'react-native';

/** Reanimated has the same, but it is too heavy for the web build. */
export const useReducedMotion = (): boolean => {
  const [isReduced, setIsReduced] = useState(true);
  useEffect(() => void AccessibilityInfo.isReduceMotionEnabled().then(setIsReduced), []);
  return isReduced;
};
