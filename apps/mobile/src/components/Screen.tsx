import { createContext, use, type ReactElement, type ReactNode, type Ref } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles, spacing } from '@/theme';

/** The height that a floating tab bar covers, above the home indicator. It is 0 outside the tabs. */
export const TabBarHeightContext = createContext(0);

interface ScreenProps {
  /** Stays above the content, such as a `NavigationHeader`. A tab puts its `LargeHeader` in the content instead. */
  header?: ReactNode;
  /** Stays below the content and above the keyboard, for the primary action. */
  footer?: ReactNode;
  /** False when the content scrolls by itself. A list then takes `useContentPadding()` as its container style. */
  isScrollable?: boolean;
  scrollRef?: Ref<ScrollView>;
  children: ReactNode;
}

function useBottomClearance(): number {
  return useSafeAreaInsets().bottom + use(TabBarHeightContext) + spacing.lg;
}

/** Returns the padding that keeps scrolling content clear of the edges, the home indicator and the tab bar. */
export function useContentPadding(): { paddingHorizontal: number; paddingBottom: number } {
  return { paddingHorizontal: spacing.lg, paddingBottom: useBottomClearance() };
}

export function Screen({ header, footer, isScrollable = true, scrollRef, children }: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomClearance = useBottomClearance();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the home indicator, so the footer needs no inset above it.
      keyboardVerticalOffset={footer ? -insets.bottom : 0}
      style={[styles.screen, { paddingTop: insets.top }]}
    >
      {header && <View style={styles.header}>{header}</View>}
      {isScrollable ? (
        <ScrollView
          ref={scrollRef}
          keyboardShouldPersistTaps="handled"
          showsVerticalScrollIndicator={false}
          contentContainerStyle={[styles.content, { paddingBottom: footer ? spacing.lg : bottomClearance }]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={styles.fixedContent}>{children}</View>
      )}
      {footer && <View style={[styles.footer, { paddingBottom: bottomClearance }]}>{footer}</View>}
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.sm, gap: spacing.md },
  content: { flexGrow: 1, paddingHorizontal: spacing.lg, paddingTop: spacing.xs, gap: spacing.md },
  fixedContent: { flex: 1 },
  footer: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm, gap: spacing.sm },
}));
