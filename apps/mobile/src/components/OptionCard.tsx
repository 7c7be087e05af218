import type { ReactElement } from 'react';
import { createStyles, radius, spacing, useTheme, type Tone } from '@/theme';
import { playSelectionHaptic } from './haptics';
import { Icon, type IconName } from './Icon';
import { ListRow } from './ListRow';
import { Touchable } from './Touchable';

interface OptionCardProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  isSelected: boolean;
  role?: 'radio' | 'checkbox';
  onPress: () => void;
}

/** A large choice with a check mark. */
export function OptionCard({ isSelected, role = 'radio', onPress, ...props }: OptionCardProps): ReactElement {
  const styles = useStyles();
  const { colors, tones } = useTheme();
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      onPress={() => {
        playSelectionHaptic();
        onPress();
      }}
      style={[styles.card, isSelected && styles.selectedCard]}
    >
      <ListRow
        {...props}
        trailing={
          <Icon
            name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
            size={26}
            tintColor={isSelected ? colors.primary : tones.neutral.solid}
          />
        }
      />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  card: {
    paddingHorizontal: spacing.lg - 2,
    paddingVertical: spacing.xs,
    borderRadius: radius.card,
    borderWidth: 2,
    borderColor: 'transparent',
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  selectedCard: { borderColor: colors.primary },
}));
