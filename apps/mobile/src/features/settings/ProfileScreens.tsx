import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { FormProvider, useForm, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, LeaveGuard, navigateBack, NavigationHeader, QueryView, Screen, Text } from '@/components';
import { BodyFields } from '@/features/onboarding/fields/BodyFields';
import { listBodyRules, toBodyProfile, toBodyValues, type BodyValues } from '@/features/onboarding/fields/bodyValues';
import { FoodFields, type FoodValues } from '@/features/onboarding/fields/FoodFields';
import { createResolver } from '@/features/onboarding/fields/formResolver';
import { loadProfile, type Profile } from '@/features/profile/queries';
import { useFormat } from '@/i18n/useFormat';
import { useCommand } from '@/providers/useCommand';
import { useLocalQuery } from '@/providers/useLocalQuery';
import { useToday } from '@/services/useNow';
import { showToast } from '@/store/toastStore';
import { saveBodyProfile, saveFoodProfile } from './commands';

type ProfilePage = 'profile' | 'diet';

interface FormScreenProps<Values extends FieldValues> {
  page: ProfilePage;
  form: UseFormReturn<Values>;
  isSaving: boolean;
  onSave: (values: Values, onSaved: () => void) => void;
  children: ReactNode;
}

function FormScreen<Values extends FieldValues>({
  page,
  form,
  isSaving,
  onSave,
  children,
}: FormScreenProps<Values>): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const [isSaved, setIsSaved] = useState(false);
  const submit = form.handleSubmit((values) => onSave(values, () => setIsSaved(true)));

  // Leaving waits for a render, so that the guard has been lifted.
  useEffect(() => {
    if (!isSaved) return;
    showToast({ message: t('saved') });
    navigateBack();
  }, [isSaved, t]);

  return (
    <Screen
      header={<NavigationHeader title={t(`${page}.title`)} />}
      footer={<Button label={t('common:save')} isLoading={isSaving} onPress={() => void submit()} />}
    >
      <FormProvider {...form}>{children}</FormProvider>
      <Text variant="caption" color="secondary" align="center">
        {t(`${page}.note`)}
      </Text>
      <LeaveGuard hasUnsavedChanges={form.formState.isDirty && !isSaved} />
    </Screen>
  );
}

function BodyForm({ profile }: { profile: Profile }): ReactElement {
  const format = useFormat();
  const today = useToday();
  const save = useCommand(saveBodyProfile);
  const [saved] = useState({ settings: profile.settings, bodyWeight: profile.bodyWeight?.weight });
  const form = useForm<BodyValues>({
    defaultValues: toBodyValues(saved, format),
    resolver: createResolver((values) => listBodyRules(values, format, today)),
  });

  function saveValues(values: BodyValues, onSaved: () => void): void {
    const { settings, bodyWeight } = toBodyProfile(values, saved, format);
    // An unedited weight is not a new measurement.
    save.run({ settings, bodyWeight: bodyWeight === saved.bodyWeight ? undefined : bodyWeight }, onSaved);
  }

  return (
    <FormScreen page="profile" form={form} isSaving={save.isRunning} onSave={saveValues}>
      <BodyFields />
    </FormScreen>
  );
}

function FoodForm({ profile: { settings, allergies } }: { profile: Profile }): ReactElement {
  const save = useCommand(saveFoodProfile);
  const [before] = useState<FoodValues>({ dietType: settings.dietType ?? 'omnivore', allergies });
  const form = useForm({ defaultValues: before });
  return (
    <FormScreen
      page="diet"
      form={form}
      isSaving={save.isRunning}
      onSave={(after, onSaved) => save.run({ before, after }, onSaved)}
    >
      <FoodFields />
    </FormScreen>
  );
}

function ProfileLoader({ page, Form }: { page: ProfilePage; Form: typeof BodyForm }): ReactElement {
  const { t } = useTranslation('settings');
  const query = useLocalQuery(['settingsProfile'], ({ reader }) => loadProfile(reader));
  if (query.data) return <Form profile={query.data} />;
  return (
    <Screen header={<NavigationHeader title={t(`${page}.title`)} />}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}

export function ProfileScreen(): ReactElement {
  return <ProfileLoader page="profile" Form={BodyForm} />;
}

export function DietScreen(): ReactElement {
  return <ProfileLoader page="diet" Form={FoodForm} />;
}
