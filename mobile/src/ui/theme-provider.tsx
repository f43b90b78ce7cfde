import type { PropsWithChildren } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { ColorsContext, darkColors, lightColors } from './theme';

/** Follows the phone's colour scheme, for our components and the status bar. */
export function ThemeProvider({ children }: PropsWithChildren) {
  const isDark = useColorScheme() === 'dark';
  return (
    <ColorsContext value={isDark ? darkColors : lightColors}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {children}
    </ColorsContext>
  );
}
