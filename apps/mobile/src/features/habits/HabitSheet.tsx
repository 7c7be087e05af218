import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Habit } from '@/api/schema.gen';
import { Button, ChipGroup, Column, FormField, Sheet, Stepper, Text } from '@/components';
import { DAYS_PER_WEEK } from '@/domain/calendar';
import { createRandomId } from '@/domain/recordId';
import { useCommand } from '@/providers/useCommand';
import { showToast } from '@/store/toastStore';
import { deleteHabit, habitSchema, MAX_HABIT_NAME_LENGTH, saveHabit } from './commands';

const SUGGESTION_KEYS = ['stretch', 'water', 'walk', 'sleep'] as const;

/** Edits `habit`, or creates one when it is absent. */
export function HabitSheet({ habit, onClose }: { habit?: Habit; onClose: () => void }): ReactElement {
  const { t } = useTranslation('habits');
  const save = useCommand(saveHabit);
  const remove = useCommand(deleteHabit);
  const [id] = useState(() => habit?.id ?? createRandomId());
  const { control, handleSubmit, setValue } = useForm({
    // The target comes from a stepper, so only the name can be invalid.
    resolver: zodResolver(habitSchema, { error: () => t('form.nameError', { maximum: MAX_HABIT_NAME_LENGTH }) }),
    defaultValues: { name: habit?.name ?? '', targetPerWeek: habit?.targetPerWeek ?? DAYS_PER_WEEK },
  });
  const name = useWatch({ control, name: 'name' });
  const submit = handleSubmit((fields) => save.run({ ...fields, id, createdAt: habit?.createdAt }, onClose));

  function deleteWithUndo(deletedHabit: Habit): void {
    remove.run(id, () => {
      onClose();
      showToast({ message: t('deleted', { name: deletedHabit.name }), onUndo: () => save.run(deletedHabit) });
    });
  }

  return (
    <Sheet title={t(habit ? 'form.editTitle' : 'form.newTitle')} onClose={onClose}>
      <FormField control={control} name="name" label={t('form.name')} enterKeyHint="done" />
      {!habit && (
        <ChipGroup
          isSingleChoice
          tone="nutrition"
          options={SUGGESTION_KEYS.map((key) => ({ value: t(`suggestions.${key}`), label: t(`suggestions.${key}`) }))}
          selectedValues={[name]}
          onSelect={(suggestion) => setValue('name', suggestion, { shouldValidate: true })}
        />
      )}
      <Column gap="sm">
        <Text variant="label" color="secondary">
          {t('form.target')}
        </Text>
        <Controller
          control={control}
          name="targetPerWeek"
          render={({ field: { value, onChange } }) => (
            <Stepper
              label={t('form.target')}
              value={value}
              valueText={value === DAYS_PER_WEEK ? t('form.everyDay') : t('form.targetValue', { count: value })}
              minimum={1}
              maximum={DAYS_PER_WEEK}
              onChange={onChange}
            />
          )}
        />
      </Column>
      <Column gap="xs">
        <Button label={t('form.save')} isLoading={save.isRunning} onPress={() => void submit()} />
        {habit && <Button label={t('form.delete')} variant="dangerText" onPress={() => deleteWithUndo(habit)} />}
      </Column>
    </Sheet>
  );
}
