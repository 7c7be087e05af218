import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { GoalType } from '@/api/schema.gen';
import { Column, FieldError, type IconName, OptionCard } from '@/components';
import type { Tone } from '@/theme';

import { useGoalField } from './useGoalField';

const OPTIONS: readonly { type: GoalType; icon: IconName; tone: Tone }[] = [
  { type: 'race', icon: 'flag', tone: 'health' },
  { type: 'strength', icon: 'barbell', tone: 'training' },
  { type: 'muscle_gain', icon: 'body', tone: 'recovery' },
  { type: 'fat_loss', icon: 'flame', tone: 'effort' },
];

export function GoalTypeField(): ReactElement {
  const { t } = useTranslation('onboarding');
  const field = useGoalField('type');
  return (
    <Column role="radiogroup">
      {OPTIONS.map(({ type, icon, tone }) => (
        <OptionCard
          key={type}
          title={t(`goal.${type}.title`)}
          subtitle={t(`goal.${type}.subtitle`)}
          icon={icon}
          tone={tone}
          isSelected={field.value === type}
          onPress={() => field.onChange(type)}
        />
      ))}
      <FieldError message={field.error} />
    </Column>
  );
}
