import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Column, FieldError, Row, TextField } from '@/components';

import type { RaceTimeValues } from './raceTime';

const PARTS = ['hours', 'minutes', 'seconds'] as const;

/** Edits the form's `raceTime` value, with one error for its three parts. */
export function RaceTimeFields(): ReactElement {
  const { t } = useTranslation('onboarding');
  const { field, fieldState } = useController<{ raceTime: RaceTimeValues }, 'raceTime'>({ name: 'raceTime' });
  return (
    <Column gap="xs">
      <Row align="flex-end">
        {PARTS.map((part) => (
          <Column key={part} isFlexible>
            <TextField
              label={t(`time.${part}`)}
              inputMode="numeric"
              maxLength={3}
              placeholder="0"
              value={field.value[part]}
              onChangeText={(text) => field.onChange({ ...field.value, [part]: text })}
            />
          </Column>
        ))}
      </Row>
      <FieldError message={fieldState.error?.message} />
    </Column>
  );
}
