import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme, type Tone } from '@/theme';
import { resolveContentColor, type ContentColor } from './Text';

export type IconName = ComponentProps<typeof Ionicons>['name'];

interface IconProps {
  name: IconName;
  size?: number;
  color?: ContentColor;
  /** A theme color that replaces `color`. */
  tintColor?: string;
}

/** A decorative icon. Screen readers skip it, so its control needs a label. */
export function Icon({ name, size = 20, color = 'primary', tintColor }: IconProps): ReactElement {
  const theme = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={tintColor ?? resolveContentColor(theme, color)} />;
}

/** An icon on a rounded square of its tone's tint. */
export function IconTile({ name, tone, size = 40 }: { name: IconName; tone: Tone; size?: number }): ReactElement {
  const { tones } = useTheme();
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: size * 0.3,
        backgroundColor: tones[tone].tint,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Icon name={name} size={size / 2} color={tone} />
    </View>
  );
}
