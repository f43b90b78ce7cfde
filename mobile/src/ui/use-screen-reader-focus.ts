import { useEffect, useRef } from 'react';
import { AccessibilityInfo, Platform, type Text } from 'react-native';
import { useHasPainted } from './deferred';

/** Returns a ref whose text gets the screen reader's focus once drawn. A route or a `Modal` needs none. */
export function useScreenReaderFocus() {
  const textRef = useRef<Text>(null);
  const hasPainted = useHasPainted();

  useEffect(() => {
    if (hasPainted && textRef.current && Platform.OS !== 'web')
      AccessibilityInfo.sendAccessibilityEvent(textRef.current, 'focus');
  }, [hasPainted]);

  return textRef;
}
