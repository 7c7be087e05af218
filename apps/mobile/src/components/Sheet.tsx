import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { createContext, useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { registerOpenSheet, useSheetStore } from '@/store/sheetStore';
import { createStyles, spacing } from '@/theme';
import { Button } from './Button';
import { Column, Row } from './Layout';
import { Text } from './Text';

/** True inside a sheet, where a text input must report its focus so that the sheet clears the keyboard. */
export const InsideSheetContext = createContext(false);

interface SheetProps {
  title: string;
  subtitle?: string;
  /** Shown beside the title. */
  accessory?: ReactNode;
  /** Called when the user dismisses the sheet. The parent then stops rendering it. */
  onClose: () => void;
  children: ReactNode;
}

/** A bottom sheet that is open while it is rendered. It fits its content, and scrolls when that is too tall. */
export function Sheet({ title, subtitle, accessory, onClose, children }: SheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheetModal>(null);
  const isMountedRef = useRef(false);

  useEffect(() => {
    isMountedRef.current = true;
    // The library only avoids the keyboard of a sheet's own inputs, so a screen's keyboard would cover the sheet.
    Keyboard.dismiss();
    sheetRef.current?.present();
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  useEffect(() => registerOpenSheet(), []);

  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      sheetRef.current?.dismiss();
      return true;
    });
    return () => subscription.remove();
  }, []);

  return (
    <BottomSheetModal
      ref={sheetRef}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      stackBehavior="push"
      topInset={insets.top + spacing.xl}
      keyboardBlurBehavior="restore"
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      // The library also reports the dismissal that follows an unmount, when another sheet can already be open.
      onDismiss={() => isMountedRef.current && onClose()}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <InsideSheetContext value>
          <Column
            role="dialog"
            aria-modal
            aria-label={title}
            onAccessibilityEscape={onClose}
            style={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
          >
            <Column gap="xs">
              <Row>
                <Text role="heading" variant="heading" isFlexible>
                  {title}
                </Text>
                {accessory}
              </Row>
              {subtitle ? <Text color="secondary">{subtitle}</Text> : null}
            </Column>
            {children}
          </Column>
        </InsideSheetContext>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

/** Wraps the screens, and hides them from VoiceOver and TalkBack while a sheet is open. View ignores `aria-modal`. */
export function SheetUnderlay({ children }: { children: ReactNode }): ReactElement {
  const isCovered = useSheetStore((state) => state.openSheetCount > 0);
  return (
    <View
      collapsable={false}
      accessibilityElementsHidden={isCovered}
      importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
      style={useStyles().underlay}
    >
      {children}
    </View>
  );
}

function SheetBackdrop(props: BottomSheetBackdropProps): ReactElement {
  const { t } = useTranslation();
  return <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} accessibilityLabel={t('close')} />;
}

function SheetBackground(): ReactElement {
  return <View style={useStyles().background} />;
}

function SheetHandle(): ReactElement {
  return <View style={useStyles().handle} />;
}

interface ConfirmSheetProps extends Pick<SheetProps, 'title' | 'onClose'> {
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  onConfirm: () => void;
  children?: ReactNode;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  isLoading,
  onConfirm,
  children,
  ...props
}: ConfirmSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet {...props} subtitle={message}>
      {children}
      <Column gap="sm">
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'danger' : 'primary'}
          isLoading={isLoading}
          onPress={onConfirm}
        />
        <Button label={cancelLabel ?? t('cancel')} variant="secondary" onPress={props.onClose} />
      </Column>
    </Sheet>
  );
}

const useStyles = createStyles(({ colors, tones }) => ({
  underlay: { flex: 1 },
  background: {
    position: 'absolute',
    inset: 0,
    pointerEvents: 'none',
    backgroundColor: colors.card,
    borderTopLeftRadius: 28,
    borderTopRightRadius: 28,
  },
  handle: {
    alignSelf: 'center',
    width: 38,
    height: 5,
    marginVertical: spacing.md,
    borderRadius: 3,
    opacity: 0.5,
    backgroundColor: tones.neutral.solid,
  },
  content: { paddingHorizontal: spacing.lg + spacing.xs, gap: spacing.lg },
}));
