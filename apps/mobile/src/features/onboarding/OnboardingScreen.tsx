import { router } from 'expo-router';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, type ScrollView } from 'react-native';

import {
  Button,
  FieldError,
  LeaveGuard,
  navigateBack,
  PageTitle,
  playSuccessHaptic,
  QueryView,
  Screen,
  Text,
} from '@/components';
import { createGoal } from '@/features/training/commands';
import { UnitsContext, useFormat } from '@/i18n/useFormat';
import { useCommand } from '@/providers/useCommand';
import { useLocalQuery } from '@/providers/useLocalQuery';
import { useToday } from '@/services/useNow';

import { BodyFields } from './fields/BodyFields';
import { type BodyValues, listBodyRules, toBodyProfile, toBodyValues } from './fields/bodyValues';
import { FoodFields, type FoodValues } from './fields/FoodFields';
import { createResolver } from './fields/formResolver';
import { GoalTypeField } from './fields/GoalTypeField';
import { type GoalValues, listGoalRules, requireAnswer, toGoalSettings, toGoalValues } from './fields/goalValues';
import { RaceFields } from './fields/RaceFields';
import { ScheduleFields } from './fields/ScheduleFields';
import { TargetDateField } from './fields/TargetDateField';
import { TrainingFields } from './fields/TrainingFields';
import { type GoalInput, PlanPreview } from './PlanPreview';
import { loadPreviousAnswers, type PreviousAnswers } from './queries';
import { WizardHeader } from './WizardHeader';

const STEP_FIELDS = {
  goal: GoalTypeField,
  race: RaceFields,
  date: TargetDateField,
  schedule: ScheduleFields,
  body: BodyFields,
  training: TrainingFields,
  food: FoodFields,
};
const STEPS = ['goal', 'race', 'date', 'schedule', 'body', 'training', 'food', 'preview'] as const;

type Step = (typeof STEPS)[number];
type OnboardingValues = GoalValues & BodyValues & FoodValues;

export function OnboardingScreen(): ReactElement {
  const query = useLocalQuery(['previousAnswers'], loadPreviousAnswers);

  if (query.isSuccess) return <GoalWizard previous={query.data} />;
  return (
    <Screen>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}

function GoalWizard({ previous }: { previous: PreviousAnswers }): ReactElement {
  const { t } = useTranslation(['onboarding', 'common']);
  const format = useFormat();
  const today = useToday();
  const save = useCommand(createGoal);
  const scrollRef = useRef<ScrollView>(null);
  const [step, setStep] = useState<Step>('goal');
  const [isSaved, setIsSaved] = useState(false);
  const [hasPreviousGoal] = useState(previous.goal !== null);

  const { settings, allergies } = previous.profile;
  const savedBody = { settings, bodyWeight: previous.profile.bodyWeight?.weight };
  const form = useForm<OnboardingValues>({
    defaultValues: {
      ...toGoalValues(previous.goal ?? {}, settings, today),
      ...toBodyValues(savedBody, format),
      dietType: settings.dietType ?? 'omnivore',
      allergies,
    },
    resolver: createResolver((values) => {
      const goalRules = listGoalRules(values, format, today);
      // The date is checked again at the end, since midnight can pass in between.
      return { ...goalRules, body: listBodyRules(values, format, today), food: {}, preview: goalRules.date }[step];
    }),
  });
  const { type, units } = useWatch({ control: form.control });
  const hasErrors = Object.keys(form.formState.errors).length > 0;
  const steps = STEPS.filter((other) => other !== 'race' || type === 'race');
  const previousStep = steps[steps.indexOf(step) - 1];
  const nextStep = steps[steps.indexOf(step) + 1];

  // Leaving waits for a render, in which the guard against unsaved changes is lifted.
  useEffect(() => {
    if (isSaved) router.dismissTo('/today');
  }, [isSaved]);

  function openStep(otherStep: Step): void {
    Keyboard.dismiss();
    // Resetting keeps the answers and clears the submitted state, so that the step is not validated while typed in.
    form.reset(form.getValues());
    setStep(otherStep);
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }

  function toGoalInput(values: OnboardingValues): GoalInput {
    const { settings: bodySettings, bodyWeight } = toBodyProfile(values, savedBody, format);
    const { equipment, dietType } = values;
    const experience = requireAnswer(values.experience, 'experience');
    return {
      goal: toGoalSettings(values),
      settings: { ...bodySettings, experience, equipment, dietType },
      allergies: values.allergies,
      bodyWeight,
    };
  }

  function submitStep(values: OnboardingValues): void {
    if (nextStep) return openStep(nextStep);
    save.run(toGoalInput(values), () => {
      playSuccessHaptic();
      setIsSaved(true);
    });
  }

  const Fields = step === 'preview' ? null : STEP_FIELDS[step];
  return (
    <Screen
      scrollRef={scrollRef}
      header={
        <WizardHeader
          stepNumber={steps.indexOf(step) + 1}
          stepCount={steps.length}
          onBack={previousStep ? () => openStep(previousStep) : hasPreviousGoal ? navigateBack : undefined}
        />
      }
      footer={
        <>
          <FieldError message={hasErrors && step !== 'goal' ? t('hasErrors') : undefined} />
          {!nextStep && (
            <Text variant="caption" color="secondary" align="center">
              {t('disclaimer.consent')}
            </Text>
          )}
          <Button
            label={nextStep ? t('common:continue') : t('start')}
            isLoading={save.isRunning}
            onPress={() => void form.handleSubmit(submitStep, () => !nextStep && setStep('date'))()}
          />
        </>
      }
    >
      <PageTitle title={t(`step.${step}.title`)} subtitle={t(`step.${step}.subtitle`)} />
      <FormProvider {...form}>
        <UnitsContext value={units ?? format.units}>
          {Fields ? <Fields /> : <PlanPreview {...toGoalInput(form.getValues())} />}
        </UnitsContext>
      </FormProvider>
      <LeaveGuard hasUnsavedChanges={hasPreviousGoal && step !== 'goal' && !isSaved} />
    </Screen>
  );
}
