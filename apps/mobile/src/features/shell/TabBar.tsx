import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { Icon, playSelectionHaptic, Text, Touchable } from '@/components';
import { createStyles, radius, spacing } from '@/theme';

const BAR_HEIGHT = 64;
/** The bar and the gap below it. */
export const TAB_BAR_HEIGHT = BAR_HEIGHT + spacing.sm;

export const TAB_NAMES = ['today', 'plan', 'nutrition', 'coach', 'progress'] as const;
const TAB_ICONS = {
  today: 'sunny',
  plan: 'calendar',
  nutrition: 'restaurant',
  coach: 'chatbubble-ellipses',
  progress: 'trophy',
} as const;

export function useIsKeyboardVisible(): boolean {
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => {
    const subscriptions = [
      // Only iOS emits this event, before the keyboard's animation.
      Keyboard.addListener('keyboardWillShow', () => setIsVisible(true)),
      Keyboard.addListener('keyboardDidShow', () => setIsVisible(true)),
      Keyboard.addListener('keyboardDidHide', () => setIsVisible(false)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);
  return isVisible;
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.bar, { bottom: Math.max(insets.bottom, spacing.md) }]}>
      {TAB_NAMES.map((name) => {
        const isSelected = state.routes[state.index]?.name === name;
        const color = isSelected ? 'training' : 'secondary';
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={isSelected}
            onPress={() => {
              playSelectionHaptic();
              navigation.navigate(name);
            }}
            style={[styles.tab, isSelected && styles.selectedTab]}
          >
            <Icon name={isSelected ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`} size={22} color={color} />
            <Text variant="captionStrong" color={color} numberOfLines={1} allowFontScaling={false} style={styles.label}>
              {t(`tabs.${name}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors, shadows, tones }) => ({
  bar: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    height: BAR_HEIGHT,
    padding: 5,
    flexDirection: 'row',
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
  tab: { flex: 1, borderRadius: radius.pill, alignItems: 'center', justifyContent: 'center' },
  selectedTab: { backgroundColor: tones.training.tint },
  label: { fontSize: 11, letterSpacing: -0.2 },
}));
