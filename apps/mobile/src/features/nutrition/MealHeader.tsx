import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Icon, IconTile, playSuccessHaptic, Row, Text, Touchable } from '@/components';
import { useFormat } from '@/i18n/useFormat';
import { useCommand } from '@/providers/useCommand';
import { useToday } from '@/services/useNow';
import { createStyles, MIN_TOUCH_SIZE, radius, spacing } from '@/theme';
import { SLOT_ICONS } from './appearance';
import { setMealEaten } from './commands';
import { useFoodText } from './foodText';
import type { MealView } from './queries';

/** A meal's name, which opens the meal, and its one-tap "ate this" check. */
export function MealHeader({ meal }: { meal: MealView }): ReactElement {
  const { t } = useTranslation('nutrition');
  const format = useFormat();
  const foodText = useFoodText();
  const styles = useStyles();
  const today = useToday();
  const setEaten = useCommand(setMealEaten);
  const { date, slot, isEaten } = meal;
  const slotName = t(`slots.${slot}`);
  return (
    <Row>
      <Touchable onPress={() => router.navigate({ pathname: '/meal', params: { date, slot } })} style={styles.link}>
        <IconTile name={SLOT_ICONS[slot]} tone="nutrition" />
        <Column gap="none" isFlexible>
          <Text variant="bodyStrong">{format.text(meal.name)}</Text>
          <Text variant="caption" color="secondary">
            {slotName} · {foodText.macroSummary(meal.macros)}
          </Text>
        </Column>
      </Touchable>
      {(date <= today || isEaten) && (
        <Touchable
          role="checkbox"
          aria-checked={isEaten}
          aria-label={t('meal.eatenLabel', { slot: slotName })}
          onPress={() => setEaten.run({ date, slot, isEaten: !isEaten }, isEaten ? undefined : playSuccessHaptic)}
          style={[styles.check, isEaten && styles.checked]}
        >
          <Icon name={isEaten ? 'checkmark-done' : 'checkmark'} size={22} color={isEaten ? 'onPrimary' : 'secondary'} />
        </Touchable>
      )}
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  link: { flex: 1, minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  check: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.fill,
  },
  checked: { backgroundColor: colors.success },
}));
