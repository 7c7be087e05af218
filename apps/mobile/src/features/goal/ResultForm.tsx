import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getExercise } from '@/catalog/exercises';
import {
  Button,
  Card,
  Column,
  FormField,
  LeaveGuard,
  NavigationHeader,
  PageTitle,
  playSuccessHaptic,
  Row,
  Screen,
} from '@/components';
import type { PlanView } from '@/domain/adaptation/planView';
import { hasExternalLoad } from '@/domain/exercise';
import { FieldCard } from '@/features/onboarding/fields/FieldCard';
import { createResolver } from '@/features/onboarding/fields/formResolver';
import { RaceTimeFields } from '@/features/onboarding/fields/RaceTimeFields';
import { recordGoalResult } from '@/features/training/commands';
import { useTrainingText } from '@/features/training/trainingText';
import { useFormat } from '@/i18n/useFormat';
import { useCommand } from '@/providers/useCommand';

import { listResultRules, type ResultValues, toGoalResult, toResultValues } from './resultValues';

const MAX_NOTE_LENGTH = 500;

export function ResultForm({
  plan: { goal, baseline },
  onSaved,
}: {
  plan: PlanView;
  onSaved: () => void;
}): ReactElement {
  const { t } = useTranslation('goal');
  const format = useFormat();
  const text = useTrainingText();
  const save = useCommand(recordGoalResult);
  const liftIds = goal.type === 'strength' ? (baseline.sessions.at(-1)?.event?.exerciseIds ?? []) : [];
  const form = useForm<ResultValues>({
    defaultValues: toResultValues(goal, liftIds, format),
    resolver: createResolver((values) => listResultRules(values, goal, format)),
  });
  const { control } = form;
  const weightProps = { control, unit: format.weightUnit, inputMode: 'decimal', maxLength: 8 } as const;

  function saveResult(values: ResultValues): void {
    save.run(toGoalResult(values, goal, format), () => {
      playSuccessHaptic();
      onSaved();
    });
  }

  return (
    <Screen
      header={<NavigationHeader title={t('result.title')} subtitle={text.goal(goal)} leaveIcon="close" />}
      footer={
        <Button
          label={t('result.save')}
          isLoading={save.isRunning}
          onPress={() => void form.handleSubmit(saveResult)()}
        />
      }
    >
      <PageTitle title={t('result.question')} subtitle={t('result.subtitle')} />
      {goal.race && (
        <FieldCard title={t('result.finishTime')}>
          <FormProvider {...form}>
            <RaceTimeFields />
          </FormProvider>
        </FieldCard>
      )}
      {liftIds.map((exerciseId, index) => (
        <FieldCard key={exerciseId} title={text.exerciseName(exerciseId)}>
          <Row align="flex-start">
            {hasExternalLoad(getExercise(exerciseId)) && (
              <Column isFlexible>
                <FormField {...weightProps} name={`lifts.${index}.load`} label={t('result.load')} />
              </Column>
            )}
            <Column isFlexible>
              <FormField
                control={control}
                name={`lifts.${index}.reps`}
                label={t('result.reps')}
                inputMode="numeric"
                maxLength={4}
              />
            </Column>
          </Row>
        </FieldCard>
      ))}
      <Card>
        <FormField {...weightProps} name="bodyWeight" label={t('result.bodyWeight')} />
        <FormField control={control} name="note" label={t('result.note')} multiline maxLength={MAX_NOTE_LENGTH} />
      </Card>
      <LeaveGuard hasUnsavedChanges={form.formState.isDirty} />
    </Screen>
  );
}
