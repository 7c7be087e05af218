import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { hideToast, useToastStore } from '@/store/toastStore';
import { chartColors, createStyles, MIN_TOUCH_SIZE, radius, spacing } from '@/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const HEADER_HEIGHT = 64;
const DISPLAY_MILLISECONDS = 3000;
const EXTENDED_DISPLAY_MILLISECONDS = 6000;

/** Shows the current toast below the header, clear of the back button, the primary action and the keyboard. */
export function ToastHost(): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const toast = useToastStore((state) => state.toast);

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timeout = setTimeout(
      hideToast,
      toast.onUndo || toast.isError ? EXTENDED_DISPLAY_MILLISECONDS : DISPLAY_MILLISECONDS,
    );
    return () => clearTimeout(timeout);
  }, [toast]);

  if (!toast) return null;
  return (
    <Animated.View entering={FadeInUp.duration(180)} style={[styles.toast, { top: insets.top + HEADER_HEIGHT }]}>
      <Icon
        name={toast.isError ? 'alert-circle' : 'checkmark-circle'}
        tintColor={toast.isError ? chartColors.heart : chartColors.taper}
      />
      <Text variant="label" isFlexible style={styles.message}>
        {toast.message}
      </Text>
      {toast.onUndo && (
        <Touchable
          onPress={() => {
            hideToast();
            toast.onUndo?.();
          }}
          style={styles.undoButton}
        >
          <Text variant="label" style={styles.undoLabel}>
            {t('undo')}
          </Text>
        </Touchable>
      )}
    </Animated.View>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  toast: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    minHeight: 52,
    paddingHorizontal: spacing.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    borderRadius: radius.card,
    backgroundColor: colors.inverse,
    boxShadow: shadows.floating,
    pointerEvents: 'box-none',
  },
  message: { color: colors.onInverse, paddingVertical: spacing.sm, pointerEvents: 'none' },
  undoButton: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, justifyContent: 'center' },
  undoLabel: { color: colors.onInverseAccent },
}));
