import type { TextStyle } from 'react-native';

/** One color per subject. Nutrition also means success, recovery XP, health pain and errors, and effort warnings. */
export type Tone = 'training' | 'nutrition' | 'recovery' | 'health' | 'effort' | 'neutral';

export interface ToneColors {
  /** Has at least 4.5:1 contrast on `tint`, the card and the background. */
  text: string;
  tint: string;
  /** For bars, rings and dots; never for text. */
  solid: string;
}

export interface Theme {
  isDark: boolean;
  colors: Record<
    | 'background'
    | 'card'
    | 'fill'
    | 'divider'
    | 'text'
    | 'secondaryText'
    | 'primary'
    | 'onPrimary'
    | 'danger'
    | 'success'
    | 'inverse'
    | 'inverseFill'
    | 'onInverse'
    | 'onInverseSecondary'
    | 'onInverseAccent'
    | 'mediaBackground',
    string
  >;
  tones: Record<Tone, ToneColors>;
  shadows: Record<'card' | 'floating', string>;
}

export const chartColors = {
  base: '#35B4E8',
  build: '#2B66F6',
  peak: '#8B55F0',
  taper: '#22B573',
  adjusted: '#FF9F2E',
  heart: '#F0435F',
  lime: '#9BE15D',
} as const;

const fixedColors = {
  onPrimary: '#FFFFFF',
  danger: '#C9213F',
  success: '#0A7A45',
  onInverse: '#F5F6FA',
  onInverseSecondary: '#B4B9C7',
  onInverseAccent: '#7AA5FF',
  mediaBackground: '#FFFFFF',
};

export const lightTheme: Theme = {
  isDark: false,
  colors: {
    ...fixedColors,
    background: '#F2F3F7',
    card: '#FFFFFF',
    fill: '#ECEEF3',
    divider: '#E3E5EC',
    text: '#14161C',
    secondaryText: '#5D6272',
    primary: '#1B57F0',
    inverse: '#14161C',
    inverseFill: '#2B2F39',
  },
  tones: {
    training: { text: '#1B57F0', tint: '#E8EFFF', solid: chartColors.build },
    nutrition: { text: '#0A7A45', tint: '#E2F6EA', solid: chartColors.taper },
    recovery: { text: '#7238D9', tint: '#F1EAFE', solid: chartColors.peak },
    health: { text: '#C9213F', tint: '#FDE9EC', solid: chartColors.heart },
    effort: { text: '#9E5200', tint: '#FFF0DC', solid: chartColors.adjusted },
    neutral: { text: '#5D6272', tint: '#ECEEF3', solid: '#A0A5B4' },
  },
  shadows: { card: '0 6px 18px rgba(20, 22, 28, 0.05)', floating: '0 8px 24px rgba(20, 22, 28, 0.16)' },
};

export const darkTheme: Theme = {
  isDark: true,
  colors: {
    ...fixedColors,
    background: '#050608',
    card: '#16181D',
    fill: '#23262E',
    divider: '#272A33',
    text: '#F5F6FA',
    secondaryText: '#A0A5B4',
    primary: '#2B66F6',
    inverse: '#23262E',
    inverseFill: '#383C48',
  },
  tones: {
    training: { text: '#7AA5FF', tint: '#17264A', solid: chartColors.build },
    nutrition: { text: '#4CD68F', tint: '#11321F', solid: chartColors.taper },
    recovery: { text: '#BC9BFF', tint: '#2A1D47', solid: chartColors.peak },
    health: { text: '#FF8094', tint: '#42161F', solid: chartColors.heart },
    effort: { text: '#FFB45C', tint: '#3D270B', solid: chartColors.adjusted },
    neutral: { text: '#A0A5B4', tint: '#23262E', solid: '#5D6272' },
  },
  shadows: { card: '0 0 0 transparent', floating: '0 8px 24px rgba(0, 0, 0, 0.6)' },
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export type Spacing = keyof typeof spacing;

export const radius = { tile: 12, control: 16, card: 24, pill: 999 } as const;
export const MIN_TOUCH_SIZE = 44;

export const fonts = { regular: 'Inter_400Regular', semibold: 'Inter_600SemiBold', bold: 'Inter_700Bold' } as const;

export const typography = {
  title: { fontFamily: fonts.bold, fontSize: 32, lineHeight: 38, letterSpacing: -0.9 },
  subtitle: { fontFamily: fonts.bold, fontSize: 26, lineHeight: 32, letterSpacing: -0.7 },
  heading: { fontFamily: fonts.bold, fontSize: 21, lineHeight: 26, letterSpacing: -0.4 },
  metric: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 32, letterSpacing: -0.6, fontVariant: ['tabular-nums'] },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22, letterSpacing: -0.2 },
  bodyStrong: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 22, letterSpacing: -0.2 },
  label: { fontFamily: fonts.semibold, fontSize: 14, lineHeight: 18, letterSpacing: -0.1 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: fonts.semibold, fontSize: 12, lineHeight: 16 },
} satisfies Record<string, TextStyle>;
