import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useEffect, useState } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { goalTypeValues } from '@/api/schema.gen';
import {
  Button,
  ChipGroup,
  FieldError,
  LeaveGuard,
  navigateBack,
  NavigationHeader,
  Screen,
  SectionHeader,
} from '@/components';
import type { PlanView } from '@/domain/adaptation/planView';
import { FieldCard } from '@/features/onboarding/fields/FieldCard';
import { createResolver } from '@/features/onboarding/fields/formResolver';
import {
  type GoalValues,
  listGoalRules,
  requireAnswer,
  toGoalSettings,
  toGoalValues,
} from '@/features/onboarding/fields/goalValues';
import { RaceFields } from '@/features/onboarding/fields/RaceFields';
import { ScheduleFields } from '@/features/onboarding/fields/ScheduleFields';
import { TargetDateField } from '@/features/onboarding/fields/TargetDateField';
import { TrainingFields } from '@/features/onboarding/fields/TrainingFields';
import { ActivePlanGate } from '@/features/plan/ActivePlanGate';
import { PreviewSheet } from '@/features/plan/PreviewSheet';
import { editGoal } from '@/features/training/commands';
import { useFormat } from '@/i18n/useFormat';
import { useToday } from '@/services/useNow';
import { showToast } from '@/store/toastStore';

import { GoalChanges } from './GoalChanges';
import { stampReportedFitness, suggestLaterDate } from './goalEdit';

export function GoalEditScreen(): ReactElement {
  const { t } = useTranslation('goal');
  return <ActivePlanGate title={t('edit.title')}>{(plan) => <GoalForm plan={plan} />}</ActivePlanGate>;
}

function GoalForm({ plan: { goal, baseline } }: { plan: PlanView }): ReactElement {
  const { t } = useTranslation(['goal', 'plan', 'training', 'onboarding']);
  const format = useFormat();
  const today = useToday();
  const isLaterDateOffer = useLocalSearchParams<{ offer?: string }>().offer === 'later_date';
  const [edit, setEdit] = useState<Parameters<typeof editGoal>[1] | null>(null);
  const [isSaved, setIsSaved] = useState(false);

  const targetDate = isLaterDateOffer ? suggestLaterDate(goal.targetDate, today) : goal.targetDate;
  const form = useForm<GoalValues>({
    defaultValues: toGoalValues({ ...goal, targetDate }, baseline.athlete, today),
    resolver: createResolver((values) =>
      Object.assign({}, ...Object.values(listGoalRules(values, format, today, goal.targetDate))),
    ),
  });
  const type = useWatch({ control: form.control, name: 'type' });
  const { isDirty, errors } = form.formState;

  // Leaving waits for a render, in which the guard against unsaved changes is lifted.
  useEffect(() => {
    if (isSaved) navigateBack();
  }, [isSaved]);

  function openPreview(values: GoalValues): void {
    setEdit({
      goal: stampReportedFitness(toGoalSettings(values), goal, today),
      equipment: values.equipment,
      experience: requireAnswer(values.experience, 'experience'),
    });
  }

  return (
    <Screen
      header={<NavigationHeader title={t('edit.title')} />}
      footer={
        <>
          <FieldError message={Object.keys(errors).length > 0 ? t('onboarding:hasErrors') : undefined} />
          <Button
            label={t('plan:preview.button')}
            disabled={!isDirty && !isLaterDateOffer}
            onPress={() => void form.handleSubmit(openPreview)()}
          />
        </>
      }
    >
      <FormProvider {...form}>
        <FieldCard title={t('edit.type')}>
          <ChipGroup
            isSingleChoice
            options={goalTypeValues.map((value) => ({ value, label: t(`training:goalType.${value}`) }))}
            selectedValues={type ? [type] : []}
            onSelect={(value) => form.setValue('type', value, { shouldDirty: true })}
          />
        </FieldCard>
        {type === 'race' && !goal.race && <RaceFields />}
        <SectionHeader title={t('edit.date')} />
        <TargetDateField />
        <SectionHeader title={t('edit.schedule')} />
        <ScheduleFields />
        {type === 'race' && goal.race && (
          <>
            <SectionHeader title={t('training:goalType.race')} />
            <RaceFields />
          </>
        )}
        <SectionHeader title={t('onboarding:experience.title')} />
        <TrainingFields />
      </FormProvider>
      <Button variant="text" label={t('edit.startOver')} onPress={() => router.replace('/onboarding')} />
      <LeaveGuard hasUnsavedChanges={isDirty && !isSaved} />
      {edit && (
        <PreviewSheet
          title={t('edit.confirmTitle')}
          message={t('edit.confirmMessage')}
          confirmLabel={t('edit.confirm')}
          command={editGoal}
          input={edit}
          Effect={GoalChanges}
          onConfirmed={() => {
            showToast({ message: t('edit.saved') });
            setIsSaved(true);
          }}
          onClose={() => setEdit(null)}
        />
      )}
    </Screen>
  );
}
