import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { LoggedSet } from '@/api/schema.gen';
import { Button, Column, FormField, Row } from '@/components';
import { getMetersPerDistanceUnit } from '@/domain/units';
import { createNumberSchema } from '@/i18n/numberSchema';
import { useFormat } from '@/i18n/useFormat';

const MAX_MINUTES = 1439;
const MAX_DISTANCE = 300;

export type EnduranceValues = Pick<LoggedSet, 'durationSeconds' | 'distanceMeters'>;

interface EnduranceFormProps {
  initial: EnduranceValues;
  onSubmit: (values: EnduranceValues) => void;
}

export function EnduranceForm({ initial, onSubmit }: EnduranceFormProps): ReactElement {
  const { t } = useTranslation('player');
  const format = useFormat();
  const metersPerUnit = getMetersPerDistanceUnit(format.units);
  const { durationSeconds = 0, distanceMeters } = initial;
  const defaultValues = {
    minutes: String(Math.floor(durationSeconds / 60)),
    seconds: String(durationSeconds % 60),
    distance: distanceMeters ? format.inputNumber(Math.round((distanceMeters / metersPerUnit) * 100) / 100) : '',
  };
  const makeOptional = (schema: z.ZodType<number, string>): z.ZodType<number | undefined, string> =>
    z
      .string()
      .transform((text) => text.trim() || undefined)
      .pipe(schema.optional());
  const schema = z.object({
    minutes: createNumberSchema(format, { minimum: 1, maximum: MAX_MINUTES, isInteger: true }),
    seconds: makeOptional(createNumberSchema(format, { minimum: 0, maximum: 59, isInteger: true })),
    distance: makeOptional(createNumberSchema(format, { minimum: 0.01, maximum: MAX_DISTANCE })),
  });
  const { control, handleSubmit, getValues } = useForm({ defaultValues, resolver: zodResolver(schema) });

  const submit = handleSubmit(({ minutes, seconds = 0, distance }) =>
    onSubmit({
      durationSeconds: minutes * 60 + seconds,
      distanceMeters:
        getValues('distance') === defaultValues.distance ? distanceMeters : distance && distance * metersPerUnit,
    }),
  );

  return (
    <Column>
      <Row align="flex-start">
        {(['minutes', 'seconds'] as const).map((name) => (
          <Column key={name} isFlexible>
            <FormField control={control} name={name} label={t(`run.${name}`)} inputMode="numeric" selectTextOnFocus />
          </Column>
        ))}
      </Row>
      <FormField
        control={control}
        name="distance"
        label={t('run.distance')}
        unit={format.distanceUnit}
        inputMode="decimal"
      />
      <Button icon="checkmark" label={t('run.log')} onPress={() => void submit()} />
    </Column>
  );
}
