import { maker } from '@vos/domain/maker';
import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

export const lightColors = {
  background: '#F3F5F7',
  surface: '#FFFFFF',
  border: '#DFE2E6',
  outline: '#7C8289',
  scrim: 'rgba(8, 10, 12, 0.55)',
  pressed: 'rgba(20, 23, 26, 0.12)',
  switchThumb: '#FFFFFF',
  text: '#14171A',
  muted: '#565D65',
  mutedTint: '#E8EBEE',
  accent: maker.accent.light,
  accentTint: `${maker.accent.light}1A`,
  onAccent: '#FFFFFF',
  success: '#17633B',
  successTint: '#E2F1E7',
  warning: '#7D4A00',
  warningTint: '#FBEED6',
  error: '#A8231B',
  errorTint: '#FBE7E4',
  roadside: '#C8201A',
  onRoadside: '#FFFFFF',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  background: '#0D0F11',
  surface: '#191C20',
  border: '#2C3036',
  outline: '#7E868F',
  scrim: 'rgba(0, 0, 0, 0.7)',
  pressed: 'rgba(241, 242, 243, 0.12)',
  switchThumb: '#F1F2F3',
  text: '#F1F2F3',
  muted: '#A7AEB6',
  mutedTint: '#262A2F',
  accent: maker.accent.dark,
  accentTint: `${maker.accent.dark}24`,
  onAccent: '#0D0F11',
  success: '#7FD4A0',
  successTint: '#163022',
  warning: '#F0BE6C',
  warningTint: '#352811',
  error: '#FFA39A',
  errorTint: '#3C1B18',
  roadside: '#D02B24',
  onRoadside: '#FFFFFF',
};

/** The meanings that have both a foreground colour and a `…Tint` background. */
export type Tone = 'muted' | 'accent' | 'success' | 'warning' | 'error';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const radii = { small: 6, control: 10, card: 14 };
export const MIN_TOUCH_SIZE = 48;

// Line heights leave room for Devanagari's marks above and below the line.
export const typeScale = StyleSheet.create({
  display: { fontSize: 30, lineHeight: 42, fontWeight: '700' },
  title: { fontSize: 21, lineHeight: 30, fontWeight: '700' },
  heading: { fontSize: 17, lineHeight: 26, fontWeight: '600' },
  body: { fontSize: 15, lineHeight: 23, fontWeight: '400' },
  label: { fontSize: 15, lineHeight: 23, fontWeight: '500' },
  caption: { fontSize: 13, lineHeight: 20, fontWeight: '400' },
  tag: { fontSize: 13, lineHeight: 20, fontWeight: '500' },
});

export const ColorsContext = createContext<Colors>(lightColors);

export function useColors(): Colors {
  return use(ColorsContext);
}
