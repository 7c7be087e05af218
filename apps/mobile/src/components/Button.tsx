import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, radius, spacing, useTheme, type Theme } from '@/theme';
import { Icon, type IconName } from './Icon';
import { resolveContentColor, Text, type ContentColor } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

/** `secondary` belongs on a card or a sheet, and `surface` on the screen's background. */
type ButtonVariant = 'primary' | 'secondary' | 'surface' | 'danger' | 'text' | 'dangerText';

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: ButtonVariant;
  icon?: IconName;
  isCompact?: boolean;
  isLoading?: boolean;
}

const CONTENT_COLORS: Record<ButtonVariant, ContentColor> = {
  primary: 'onPrimary',
  secondary: 'primary',
  surface: 'primary',
  danger: 'onPrimary',
  text: 'training',
  dangerText: 'health',
};

function getBackgroundColor({ colors }: Theme, variant: ButtonVariant): string {
  const backgrounds: Partial<Record<ButtonVariant, string>> = {
    primary: colors.primary,
    secondary: colors.fill,
    surface: colors.card,
    danger: colors.danger,
  };
  return backgrounds[variant] ?? 'transparent';
}

export function Button({
  label,
  variant = 'primary',
  icon,
  isCompact,
  isLoading,
  onPress,
  style,
  ...props
}: ButtonProps): ReactElement {
  const theme = useTheme();
  const color = CONTENT_COLORS[variant];
  return (
    <Touchable
      aria-busy={isLoading}
      onPress={isLoading ? undefined : onPress}
      style={[
        styles.button,
        isCompact && styles.compact,
        { backgroundColor: getBackgroundColor(theme, variant) },
        style,
      ]}
      {...props}
    >
      {isLoading && <ActivityIndicator aria-hidden color={resolveContentColor(theme, color)} />}
      {icon && !isLoading && <Icon name={icon} size={18} color={color} />}
      <Text variant={isCompact ? 'label' : 'bodyStrong'} color={color} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  variant?: ButtonVariant;
}

export function IconButton({ icon, label, variant = 'surface', style, ...props }: IconButtonProps): ReactElement {
  const backgroundColor = getBackgroundColor(useTheme(), variant);
  return (
    <Touchable aria-label={label} style={[styles.iconButton, { backgroundColor }, style]} {...props}>
      <Icon name={icon} size={22} color={CONTENT_COLORS[variant]} />
    </Touchable>
  );
}

/** An inline link, flush with the text around it. Its touch area overlaps the surrounding gap. */
export function LinkButton({ label, icon, onPress }: Pick<ButtonProps, 'label' | 'icon' | 'onPress'>): ReactElement {
  return (
    <Touchable onPress={onPress} style={styles.link}>
      <Text variant="label" color="training" style={styles.label}>
        {label}
      </Text>
      {icon && <Icon name={icon} size={15} color="training" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 50,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  compact: { minHeight: MIN_TOUCH_SIZE, gap: 6 },
  label: { flexShrink: 1 },
  iconButton: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  link: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    marginVertical: -spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: spacing.xs,
  },
});
