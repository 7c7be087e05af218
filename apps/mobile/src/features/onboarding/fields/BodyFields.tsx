import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { sexValues, type UnitSystem, unitSystemValues } from '@/api/schema.gen';
import { Card, Column, FieldError, FormField, ListCard, Row, SegmentedControl, SwitchRow } from '@/components';
import { getWeightUnit } from '@/domain/units';
import { useFormat } from '@/i18n/useFormat';

import { type BodyValues, convertMeasurements } from './bodyValues';
import { FieldCard } from './FieldCard';

/** Sex, year of birth, units, height and weight, inside a `FormProvider` whose values include `BodyValues`. */
export function BodyFields(): ReactElement {
  const { t } = useTranslation('onboarding');
  const format = useFormat();
  const { control, getValues, setValue, clearErrors, trigger, formState } = useFormContext<BodyValues>();
  const { field: units } = useController({ control, name: 'units' });
  const { field: sex, fieldState: sexState } = useController({ control, name: 'sex' });
  const { field: pregnancy } = useController({ control, name: 'isPregnantOrBreastfeeding' });
  const { isSubmitted } = formState;

  function changeUnits(nextUnits: UnitSystem): void {
    if (nextUnits === units.value) return;
    const { height, heightInches, weight } = convertMeasurements(getValues(), nextUnits, format);
    setValue('height', height);
    setValue('heightInches', heightInches);
    setValue('weight', weight);
    clearErrors(['height', 'weight']);
    units.onChange(nextUnits);
  }

  return (
    <>
      <FieldCard title={t('body.sex')}>
        <SegmentedControl
          label={t('body.sex')}
          options={sexValues.map((value) => ({ value, label: t(`body.${value}`) }))}
          value={sex.value ?? undefined}
          onChange={sex.onChange}
        />
        <FieldError message={sexState.error?.message} />
        <FormField control={control} name="birthYear" label={t('body.birthYear')} inputMode="numeric" maxLength={6} />
      </FieldCard>
      <Card>
        <SegmentedControl
          label={t('body.units')}
          options={unitSystemValues.map((value) => ({ value, label: t(`body.${value}`) }))}
          value={units.value}
          onChange={changeUnits}
        />
        {units.value === 'metric' ? (
          <FormField
            control={control}
            name="height"
            label={t('body.height')}
            unit="cm"
            inputMode="decimal"
            maxLength={8}
          />
        ) : (
          <Row align="flex-start">
            <Column isFlexible>
              <FormField
                control={control}
                name="height"
                label={t('body.heightFeet')}
                unit="ft"
                inputMode="numeric"
                maxLength={3}
              />
            </Column>
            <Column isFlexible>
              <FormField
                control={control}
                name="heightInches"
                label={t('body.heightInches')}
                unit="in"
                inputMode="decimal"
                maxLength={5}
                onEndEditing={() => isSubmitted && void trigger('height')}
              />
            </Column>
          </Row>
        )}
        <FormField
          control={control}
          name="weight"
          label={t('body.weight')}
          unit={getWeightUnit(units.value)}
          inputMode="decimal"
          maxLength={8}
        />
      </Card>
      {sex.value === 'female' && (
        <ListCard>
          <SwitchRow
            title={t('body.pregnancy')}
            subtitle={t('body.pregnancyHint')}
            value={pregnancy.value}
            onChange={pregnancy.onChange}
          />
        </ListCard>
      )}
    </>
  );
}
