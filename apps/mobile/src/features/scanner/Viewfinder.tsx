import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ScanResult } from '@/api/schema.gen';
import { Icon, Text, Touchable } from '@/components';
import { createStyles, MIN_TOUCH_SIZE, radius, spacing } from '@/theme';

export type ScanMode = ScanResult['mode'];

const CORNER_SIZE = 36;
const CORNER_WIDTH = 4;
const CORNERS = [
  { top: 0, left: 0 },
  { top: 0, right: 0, transform: [{ rotate: '90deg' }] },
  { bottom: 0, right: 0, transform: [{ rotate: '180deg' }] },
  { bottom: 0, left: 0, transform: [{ rotate: '270deg' }] },
];

interface ViewfinderProps {
  mode: ScanMode;
  hint: string;
  isTorchOn: boolean;
  onToggleTorch: () => void;
  /** The camera's preview. */
  children: ReactNode;
}

export function Viewfinder({ mode, hint, isTorchOn, onToggleTorch, children }: ViewfinderProps): ReactElement {
  const { t } = useTranslation('scanner');
  const styles = useStyles();
  return (
    <View style={styles.viewfinder}>
      {children}
      <Touchable
        role="switch"
        aria-checked={isTorchOn}
        aria-label={t('camera.torch')}
        onPress={onToggleTorch}
        style={[styles.torch, isTorchOn && styles.activeTorch]}
      >
        <Icon name={isTorchOn ? 'flash' : 'flash-off'} color="onPrimary" />
      </Touchable>
      <View aria-hidden style={[styles.frame, mode === 'barcode' ? styles.barcodeFrame : styles.photoFrame]}>
        {CORNERS.map((position, index) => (
          <View key={index} style={[styles.corner, position]} />
        ))}
        <View style={styles.symbol}>
          <Icon name={mode === 'barcode' ? 'barcode-outline' : 'restaurant-outline'} size={64} color="onPrimary" />
        </View>
      </View>
      <View style={styles.hint}>
        <Text variant="label" color="onPrimary" align="center" aria-live="polite">
          {hint}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  viewfinder: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.card,
    overflow: 'hidden',
    backgroundColor: colors.inverse,
  },
  torch: {
    alignSelf: 'flex-end',
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.inverse,
  },
  activeTorch: { backgroundColor: colors.primary },
  frame: { width: '86%', flexShrink: 1, alignItems: 'center', justifyContent: 'center' },
  barcodeFrame: { height: 160 },
  photoFrame: { height: 290 },
  corner: {
    position: 'absolute',
    width: CORNER_SIZE,
    height: CORNER_SIZE,
    borderTopWidth: CORNER_WIDTH,
    borderLeftWidth: CORNER_WIDTH,
    borderTopLeftRadius: radius.control,
    borderColor: colors.onPrimary,
  },
  symbol: { opacity: 0.25 },
  hint: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
    backgroundColor: colors.inverse,
  },
}));
