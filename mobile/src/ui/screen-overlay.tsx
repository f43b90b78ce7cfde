import { useIsFocused } from '@react-navigation/native';
import { createContext, use, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from './theme';

/** What floats above the footer of the focused screen. Provide it only around a navigator. */
export const ScreenOverlayContext = createContext<ReactNode>(null);

function FocusedOverlay({ children }: PropsWithChildren) {
  return useIsFocused() ? <View style={styles.overlay}>{children}</View> : null;
}

/** Fills the space between a screen's header and footer, so the overlay covers neither. */
export function OverlayArea({ children }: PropsWithChildren) {
  const overlay = use(ScreenOverlayContext);
  return (
    <View style={styles.area}>
      {children}
      {overlay ? <FocusedOverlay>{overlay}</FocusedOverlay> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1 },
  overlay: { position: 'absolute', left: spacing.sm, right: spacing.sm, bottom: spacing.sm },
});
