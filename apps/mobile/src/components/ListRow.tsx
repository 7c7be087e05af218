import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';
import { spacing, useTheme, type Tone } from '@/theme';
import { Icon, IconTile, type IconName } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the icon tile. */
  leading?: ReactNode;
  /** Secondary text before the chevron. */
  value?: string;
  /** Replaces the chevron. */
  trailing?: ReactNode;
  onPress?: () => void;
  testID?: string;
}

export function ListRow({
  title,
  subtitle,
  icon,
  tone = 'training',
  leading,
  value,
  trailing,
  onPress,
  testID,
}: ListRowProps): ReactElement {
  const Container = onPress ? Touchable : View;
  return (
    <Container onPress={onPress} testID={testID} style={styles.row}>
      {leading ?? (icon && <IconTile name={icon} tone={tone} />)}
      <Column gap="none" isFlexible>
        <Text variant="bodyStrong">{title}</Text>
        {subtitle ? (
          <Text variant="caption" color="secondary">
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {value ? (
        <Text color="secondary" align="right" style={styles.value}>
          {value}
        </Text>
      ) : null}
      {trailing ?? (onPress && <Icon name="chevron-forward" size={18} color="secondary" />)}
    </Container>
  );
}

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'tone'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ value, onChange, ...props }: SwitchRowProps): ReactElement {
  const { colors, tones } = useTheme();
  return (
    <ListRow
      {...props}
      trailing={
        <Switch
          // Switch ignores aria-label on iOS and Android.
          accessibilityLabel={props.title}
          value={value}
          onValueChange={onChange}
          trackColor={{ true: colors.primary, false: tones.neutral.solid }}
          {...{ thumbColor: colors.onPrimary, activeThumbColor: colors.onPrimary }}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 56, paddingVertical: spacing.md, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  value: { maxWidth: '45%' },
});
