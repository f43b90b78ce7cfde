import { useEffect, useState, type PropsWithChildren } from 'react';
import { Keyboard, View, type KeyboardEvent } from 'react-native';

/** The screen position of the keyboard's top edge, or undefined while it is hidden. */
function useKeyboardTop(): number | undefined {
  const [lastEvent, setLastEvent] = useState<{ top: number | undefined }>();

  useEffect(() => {
    const handleShow = (event: KeyboardEvent) =>
      setLastEvent({ top: event.endCoordinates.screenY });
    const handleHide = () => setLastEvent({ top: undefined });
    const animateLayout = (event: KeyboardEvent) => Keyboard.scheduleLayoutAnimation(event);
    const subscriptions = [
      Keyboard.addListener('keyboardDidShow', handleShow),
      Keyboard.addListener('keyboardDidHide', handleHide),
      // Only iOS emits these, before the keyboard moves.
      Keyboard.addListener('keyboardWillShow', animateLayout),
      Keyboard.addListener('keyboardWillShow', handleShow),
      Keyboard.addListener('keyboardWillHide', handleHide),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);

  if (lastEvent) return lastEvent.top;
  // Not an initial state, which would go stale inside a hidden `Activity`, where nothing listens.
  return Keyboard.isVisible() ? Keyboard.metrics()?.screenY : undefined;
}

/**
 * Fills a parent that starts at the top of the screen, and keeps `children` above the keyboard,
 * which an edge-to-edge Android window does not do either. Unlike `KeyboardAvoidingView`, it also
 * avoids a keyboard that stayed open from the previous screen, for which Android emits no event.
 */
export function KeyboardAvoider({ children }: PropsWithChildren) {
  const keyboardTop = useKeyboardTop();
  const [bottom, setBottom] = useState(0);
  // With "Prefer Cross-Fade Transitions", iOS reports a top of 0 for a hidden keyboard.
  const overlap = keyboardTop ? Math.max(bottom - keyboardTop, 0) : 0;

  return (
    <View
      onLayout={({ nativeEvent: { layout } }) => setBottom(layout.y + layout.height)}
      style={{ flex: 1, paddingBottom: overlap }}
    >
      {children}
    </View>
  );
}
