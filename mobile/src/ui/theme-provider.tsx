import type { PropsWithChildren } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { MD3DarkTheme, MD3LightTheme, PaperProvider } from 'react-native-paper';
import { useColors } from './theme';

/** Applies our tokens to react-native-paper's components and to the status bar. */
export function ThemeProvider({ children }: PropsWithChildren) {
  const colors = useColors();
  const isDark = useColorScheme() === 'dark';
  const baseTheme = isDark ? MD3DarkTheme : MD3LightTheme;
  const paperColors = {
    ...baseTheme.colors,
    primary: colors.accent,
    onPrimary: colors.onAccent,
    background: colors.background,
    surface: colors.surface,
    surfaceVariant: colors.mutedTint,
    onSurface: colors.text,
    onSurfaceVariant: colors.muted,
    outline: colors.outline,
    outlineVariant: colors.border,
    error: colors.error,
    backdrop: colors.scrim,
  };

  return (
    <PaperProvider theme={{ ...baseTheme, colors: paperColors }}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {children}
    </PaperProvider>
  );
}
