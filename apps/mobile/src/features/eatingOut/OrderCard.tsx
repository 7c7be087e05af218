import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Column, Divider, Icon, IconButton, Pill, playSuccessHaptic, Row, Text } from '@/components';
import { deleteEatenFood, logEatenFood } from '@/features/nutrition/commands';
import { MacroFigures } from '@/features/nutrition/MacroFigures';
import { useFormat } from '@/i18n/useFormat';
import { useCommand } from '@/providers/useCommand';
import { showToast } from '@/store/toastStore';
import type { Suggestion } from './queries';

export function OrderCard({ suggestion, isFirst }: { suggestion: Suggestion; isFirst: boolean }): ReactElement {
  const { t } = useTranslation('eatingOut');
  const format = useFormat();
  const log = useCommand(logEatenFood);
  const undoLog = useCommand(deleteEatenFood);
  const { order, fit, eatenFoodId, isLogged } = suggestion;
  const name = format.text(order.name);
  const isOverBudget = fit.code === 'kcal_over_day' || fit.code === 'fat_over_day';

  function logOrder(): void {
    log.run({ id: eatenFoodId, name, source: 'restaurant', grams: order.grams, macros: order.macros }, () => {
      playSuccessHaptic();
      showToast({ message: t('loggedToast', { name }), onUndo: () => undoLog.run(eatenFoodId) });
    });
  }

  return (
    <Card testID="order">
      <Row align="flex-start">
        <Column gap="xs" align="flex-start" isFlexible>
          {isFirst && <Pill label={t('bestFit')} tone="nutrition" icon="star" />}
          <Text role="heading" variant="bodyStrong">
            {name}
          </Text>
          <Text variant="caption" color="secondary">
            {t('portion', { grams: format.quantity(order.grams, 'g') })}
          </Text>
        </Column>
        <IconButton
          icon={isLogged ? 'checkmark' : 'add'}
          label={t('log', { name })}
          variant={isLogged ? 'secondary' : 'primary'}
          disabled={isLogged}
          onPress={logOrder}
        />
      </Row>
      <MacroFigures macros={order.macros} />
      <Divider />
      <Column gap="sm">
        <Row align="flex-start">
          {isOverBudget && !isLogged ? (
            <Icon name="alert-circle" size={18} color="effort" />
          ) : (
            <Icon name="checkmark-circle" size={18} color="nutrition" />
          )}
          <Text variant="label" isFlexible>
            {isLogged ? t('logged') : t(`fits.${fit.code}`, { amount: format.number(fit.amount) })}
          </Text>
        </Row>
        <Row align="flex-start">
          <Icon name="bulb-outline" size={18} color="secondary" />
          <Text variant="caption" color="secondary" isFlexible>
            {t(`tips.${order.tip}`)}
          </Text>
        </Row>
      </Column>
    </Card>
  );
}
