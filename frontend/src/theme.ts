import Feather from '@expo/vector-icons/Feather';
import { useFonts } from 'expo-font';
import type { TextStyle } from 'react-native';

export const colors = {
  brand: '#1B3B6F',
  brandTint: '#EEF3F9',
  action: '#0272A8',
  actionTint: '#E0F7FC',
  /** For dots and the logo only: its contrast is too low for text. */
  highlight: '#00A8E8',
  destructive: '#DC2626',
  textPrimary: '#0F172A',
  textSecondary: '#475569',
  textTertiary: '#64748B',
  textOnDark: '#FFFFFF',
  outline: '#E2E8F0',
  outlineStrong: '#8492A6',
  divider: '#EEF2F6',
  fill: '#E8EDF4',
  screenBackground: '#F8FAFC',
  cardBackground: '#FFFFFF',
  darkBackground: '#0F172A',
  actionOnDark: '#7DD3FC',
  successOnDark: '#6EE7B7',
  warningOnDark: '#FCD34D',
  dangerOnDark: '#FCA5A5',
  progressSent: '#10B981',
  progressFailed: '#EF4444',
} as const;

export const tones = {
  success: { foreground: '#047857', background: '#DCFAEF' },
  brand: { foreground: colors.brand, background: '#D9E4F2' },
  warning: { foreground: '#B45309', background: '#FEF3C7' },
  danger: { foreground: '#B91C1C', background: '#FFE8E8' },
  neutral: { foreground: colors.textSecondary, background: '#F1F5F9' },
  action: { foreground: colors.action, background: colors.actionTint },
} as const;

export type Tone = keyof typeof tones;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, gutter: 16 } as const;

export const radii = { checkbox: 7, input: 12, button: 14, card: 16, sheet: 24, full: 999 } as const;

export const sizes = { touchTarget: 48, button: 52, chip: 34, avatar: 42, tabBar: 56 } as const;

export const fonts = {
  regular: 'Pretendard-Regular',
  semiBold: 'Pretendard-SemiBold',
  bold: 'Pretendard-Bold',
} as const;

export const typography = {
  title: { fontFamily: fonts.bold, fontSize: 24, lineHeight: 30, letterSpacing: -0.4 },
  count: { fontFamily: fonts.bold, fontSize: 22, lineHeight: 26 },
  heading: { fontFamily: fonts.bold, fontSize: 18, lineHeight: 24, letterSpacing: -0.2 },
  button: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 22 },
  input: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 24 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 22 },
  bodyStrong: { fontFamily: fonts.semiBold, fontSize: 15, lineHeight: 21 },
  label: { fontFamily: fonts.semiBold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: fonts.semiBold, fontSize: 13, lineHeight: 18 },
  overline: {
    fontFamily: fonts.bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.5,
    textTransform: 'uppercase',
  },
  pill: { fontFamily: fonts.semiBold, fontSize: 12, lineHeight: 16 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

/** Returns true after a load error too, so that the app starts with the system font. */
export function useFontsLoaded(): boolean {
  const [isLoaded, error] = useFonts({
    // Otherwise each icon renders empty, and shifts its row, until it has loaded the font itself.
    ...Feather.font,
    [fonts.regular]: require('pretendard/dist/public/static/Pretendard-Regular.otf'),
    [fonts.semiBold]: require('pretendard/dist/public/static/Pretendard-SemiBold.otf'),
    [fonts.bold]: require('pretendard/dist/public/static/Pretendard-Bold.otf'),
  });
  return isLoaded || error !== null;
}
