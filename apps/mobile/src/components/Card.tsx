import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createStyles, radius, spacing } from '@/theme';
import { Divider } from './Layout';
import { Touchable } from './Touchable';

interface CardProps {
  children: ReactNode;
  onPress?: () => void;
  'aria-label'?: string;
  testID?: string;
  style?: StyleProp<ViewStyle>;
}

export function Card({ onPress, style, ...props }: CardProps): ReactElement {
  const styles = useStyles();
  if (onPress) return <Touchable onPress={onPress} style={[styles.card, style]} {...props} />;
  return <View style={[styles.card, style]} {...props} />;
}

/** Puts a divider between its children. */
export function DividedList({ children }: { children: ReactNode }): ReactElement {
  return (
    <View>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

/** A card of rows with dividers. */
export function ListCard({ children, testID }: Pick<CardProps, 'children' | 'testID'>): ReactElement {
  return (
    <Card testID={testID} style={useStyles().listCard}>
      <DividedList>{children}</DividedList>
    </Card>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  card: {
    backgroundColor: colors.card,
    borderRadius: radius.card,
    padding: spacing.lg,
    gap: spacing.md,
    boxShadow: shadows.card,
  },
  listCard: { paddingVertical: spacing.xs },
}));
