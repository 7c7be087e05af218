import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { typography, useTheme, type Theme, type Tone } from '@/theme';

const MAX_FONT_SCALE = 2;

export type ContentColor = 'primary' | 'secondary' | 'onPrimary' | Tone;

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  color?: ContentColor;
  align?: 'center' | 'right';
  /** Gives digits one width, for numbers that change or line up. */
  isTabular?: boolean;
  /** Takes the free width of a row and wraps. */
  isFlexible?: boolean;
}

export function resolveContentColor({ colors, tones }: Theme, color: ContentColor): string {
  if (color === 'primary') return colors.text;
  if (color === 'secondary') return colors.secondaryText;
  return color === 'onPrimary' ? colors.onPrimary : tones[color].text;
}

export function Text({
  variant = 'body',
  color = 'primary',
  align,
  isTabular,
  isFlexible,
  style,
  ...props
}: TextProps): ReactElement {
  const theme = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        typography[variant],
        { color: resolveContentColor(theme, color), textAlign: align },
        isTabular && { fontVariant: ['tabular-nums'] },
        isFlexible && { flex: 1 },
        style,
      ]}
      {...props}
    />
  );
}
