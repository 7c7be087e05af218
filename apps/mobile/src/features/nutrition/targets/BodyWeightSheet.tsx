import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { Weight } from '@/api/schema.gen';
import { Button, FormField, Sheet } from '@/components';
import { convertWeight } from '@/domain/units';
import { BODY_WEIGHT_RANGES } from '@/features/onboarding/fields/bodyValues';
import { createNumberSchema } from '@/i18n/numberSchema';
import { useFormat } from '@/i18n/useFormat';
import { useCommand } from '@/providers/useCommand';
import { showToast } from '@/store/toastStore';
import { logBodyWeight } from '../commands';

interface BodyWeightSheetProps {
  latestWeight: Weight | undefined;
  onClose: () => void;
}

/** Logs today's body weight. */
export function BodyWeightSheet({ latestWeight, onClose }: BodyWeightSheetProps): ReactElement {
  const { t } = useTranslation(['nutrition', 'common']);
  const format = useFormat();
  const log = useCommand(logBodyWeight);
  const unit = format.weightUnit;
  const shownValue = latestWeight && convertWeight(latestWeight, unit).value;
  const form = useForm({
    defaultValues: { value: shownValue === undefined ? '' : format.inputNumber(shownValue) },
    resolver: zodResolver(z.object({ value: createNumberSchema(format, BODY_WEIGHT_RANGES[unit]) })),
  });
  const submit = form.handleSubmit(({ value }) =>
    // An unedited value is saved as it was stored, so that converting it twice cannot change it.
    log.run(latestWeight && value === shownValue ? latestWeight : { value, unit }, () => {
      showToast({ message: t('targets.weightSaved') });
      onClose();
    }),
  );
  return (
    <Sheet title={t('targets.logWeight')} subtitle={t('targets.weightHint')} onClose={onClose}>
      <FormField
        control={form.control}
        name="value"
        label={t('targets.bodyWeight')}
        unit={unit}
        inputMode="decimal"
        maxLength={10}
        selectTextOnFocus
        onSubmitEditing={() => void submit()}
      />
      <Button label={t('common:save')} isLoading={log.isRunning} onPress={() => void submit()} />
    </Sheet>
  );
}
