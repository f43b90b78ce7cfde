import type { PropsWithChildren } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { DefaultTheme, PaperProvider } from 'react-native-paper';
import { ColorsContext, darkColors, lightColors } from './theme';

/** Follows the phone's colour scheme, for our components, react-native-paper's and the status bar. */
export function ThemeProvider({ children }: PropsWithChildren) {
  const isDark = useColorScheme() === 'dark';
  const colors = isDark ? darkColors : lightColors;
  // Paper's Babel plugin has no mapping for `MD3DarkTheme`: importing it bundles every component.
  const paperColors = {
    ...DefaultTheme.colors,
    primary: colors.accent,
    onPrimary: colors.onAccent,
    background: colors.background,
    surface: colors.surface,
    surfaceVariant: colors.mutedTint,
    onSurface: colors.text,
    onSurfaceVariant: colors.muted,
    surfaceDisabled: colors.mutedTint,
    onSurfaceDisabled: colors.muted,
    outline: colors.outline,
    outlineVariant: colors.border,
    error: colors.error,
    backdrop: colors.scrim,
  };

  return (
    <PaperProvider theme={{ ...DefaultTheme, dark: isDark, colors: paperColors }}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <ColorsContext value={colors}>{children}</ColorsContext>
    </PaperProvider>
  );
}
