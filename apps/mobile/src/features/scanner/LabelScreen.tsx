import { zodResolver } from '@hookform/resolvers/zod';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import type { Product } from '@/api/schema.gen';
import {
  Button,
  Card,
  FieldError,
  FormField,
  LeaveGuard,
  navigateBack,
  NavigationHeader,
  Notice,
  QueryView,
  Screen,
  Text,
} from '@/components';
import { createRandomId } from '@/domain/recordId';
import { normalizeBarcode } from '@/domain/scanner/barcode';
import { NotFoundScreen } from '@/features/shell/NotFoundScreen';
import { useFormat } from '@/i18n/useFormat';
import { useCommand } from '@/providers/useCommand';
import { useLocalQuery } from '@/providers/useLocalQuery';
import { saveLabel } from './commands';
import { AllergenFields, NutritionFields } from './LabelFields';
import { createLabelSchema, MAX_NAME_LENGTH, toLabelValues } from './labelSchema';
import { loadScanView } from './queries';

interface LabelFormProps {
  barcode: string;
  /** The scan to correct. Without it, saving creates one. */
  correction?: { scanId: string; product: Product };
  isUnknownToServer?: boolean;
}

export function LabelForm({ barcode, correction, isUnknownToServer }: LabelFormProps): ReactElement {
  const { t } = useTranslation('scanner');
  const format = useFormat();
  const [scanId] = useState(() => correction?.scanId ?? createRandomId());
  const [isSaved, setIsSaved] = useState(false);
  const save = useCommand(saveLabel);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(createLabelSchema(format)),
    defaultValues: toLabelValues(correction?.product ?? null, format),
  });
  const scrollRef = useRef<ScrollView>(null);
  const isCorrection = correction !== undefined;

  function submit(): void {
    void handleSubmit(
      (label) => save.run({ scanId, barcode, label }, () => setIsSaved(true)),
      // Every field that can be refused is near the top.
      () => scrollRef.current?.scrollTo({ y: 0 }),
    )();
  }

  // Leaving waits for the render that lifts the guard.
  useEffect(() => {
    if (!isSaved) return;
    if (isCorrection) navigateBack();
    else router.replace(`/scanner/result/${scanId}`);
  }, [isCorrection, isSaved, scanId]);

  return (
    <Screen
      scrollRef={scrollRef}
      header={<NavigationHeader title={t(isCorrection ? 'label.correctTitle' : 'label.title')} subtitle={barcode} />}
      footer={
        <>
          <FieldError message={Object.keys(formState.errors).length > 0 ? t('label.checkFields') : undefined} />
          <Button label={t('label.save')} isLoading={save.isRunning} onPress={submit} />
        </>
      }
    >
      <LeaveGuard hasUnsavedChanges={formState.isDirty && !isSaved} />
      {isUnknownToServer && <Notice title={t('label.unknownTitle')} message={t('label.unknownMessage')} />}
      <Card>
        <FormField control={control} name="name" label={t('label.name')} maxLength={MAX_NAME_LENGTH} />
      </Card>
      <NutritionFields control={control} />
      <AllergenFields control={control} />
      <Text variant="caption" color="secondary" align="center">
        {t(isCorrection ? 'label.correctionNote' : 'label.sharingNote')}
      </Text>
    </Screen>
  );
}

function CorrectionForm({ scanId }: { scanId: string }): ReactElement {
  const query = useLocalQuery(['scanView', scanId], (context) => loadScanView(context, scanId));
  const product = query.data?.food.product;
  if (product) return <LabelForm barcode={product.barcode} correction={{ scanId, product }} />;
  if (query.isSuccess) return <NotFoundScreen />;
  return (
    <Screen>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}

export function LabelScreen(): ReactElement {
  const parameters = useLocalSearchParams<{ barcode: string; scanId?: string }>();
  const barcode = normalizeBarcode(parameters.barcode, 'unknown');
  if (parameters.scanId) return <CorrectionForm scanId={parameters.scanId} />;
  return barcode ? <LabelForm barcode={barcode} /> : <NotFoundScreen />;
}
