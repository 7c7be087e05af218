import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

const PRESSED_STYLE: ViewStyle = { opacity: 0.7, transform: [{ scale: 0.985 }] };
const DISABLED_STYLE: ViewStyle = { opacity: 0.4 };

/** The base of everything that can be tapped: a button role, and a pressed and a disabled look. */
export function Touchable({ style, ...props }: TouchableProps): ReactElement {
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [style, pressed && PRESSED_STYLE, props.disabled && DISABLED_STYLE]}
      {...props}
    />
  );
}
