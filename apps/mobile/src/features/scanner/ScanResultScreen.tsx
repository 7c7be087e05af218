import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { allergenValues } from '@/api/schema.gen';
import {
  Button,
  NavigationHeader,
  PageTitle,
  playSuccessHaptic,
  LinkButton,
  QueryView,
  Row,
  Screen,
} from '@/components';
import { listProductAllergens } from '@/domain/scanner/verdict';
import { deleteEatenFood } from '@/features/nutrition/commands';
import { NotFoundScreen } from '@/features/shell/NotFoundScreen';
import { createNumberSchema } from '@/i18n/numberSchema';
import { useFormat } from '@/i18n/useFormat';
import { useCommandContext } from '@/providers/DatabaseProvider';
import { useApi } from '@/providers/useApi';
import { useCommand } from '@/providers/useCommand';
import { useErrorReporter } from '@/providers/useErrorReporter';
import { useLocalQuery } from '@/providers/useLocalQuery';
import { useIsOnline } from '@/services/useIsOnline';
import { showToast } from '@/store/toastStore';
import { spacing } from '@/theme';
import { logScan, refreshScan } from './commands';
import { DeleteScanButton } from './DeleteScanButton';
import { FoodDetails } from './FoodDetails';
import { PhotoImage } from './PhotoImage';
import { loadScanView, type ScanView } from './queries';
import { assessServing, getFoodName, getServingGrams, type ScannedFood } from './scannedFood';
import { MAX_GRAMS, ServingCard } from './ServingCard';
import { VerdictCard } from './VerdictCard';

function useProductRefresh(scanId: string, barcode: string | undefined): void {
  const { database, clock } = useCommandContext();
  const api = useApi();
  const isOnline = useIsOnline();
  const reportError = useErrorReporter();
  useEffect(() => {
    if (barcode && isOnline) refreshScan({ database, clock }, api, scanId, barcode).catch(reportError);
  }, [api, barcode, clock, database, isOnline, reportError, scanId]);
}

/** The pantry asks for the quantity, and for an ingredient that meal plans can take it for. */
function openPantry({ product, dish }: ScannedFood, productName: string, grams: number): void {
  const allergens = product
    ? listProductAllergens(product, allergenValues).map(({ allergen }) => allergen)
    : dish.allergens;
  router.push({
    pathname: '/pantry',
    params: {
      productName,
      barcode: product?.barcode,
      allergens: allergens.join(','),
      quantityG: product?.packageG ?? grams,
    },
  });
}

/** `photoId` is null on a phone that does not have the photo and its candidates. */
function OtherDishLinks({ photoId }: { photoId: string | null }): ReactElement {
  const { t } = useTranslation('scanner');
  return (
    <Row gap="lg" isWrapping style={{ paddingHorizontal: spacing.xs }}>
      {photoId && (
        <LinkButton
          label={t('result.otherDish')}
          onPress={() => router.push(`/scanner/photo/${photoId}?isCorrection=true`)}
        />
      )}
      <LinkButton label={t('search')} onPress={() => router.push('/food-search')} />
    </Row>
  );
}

function ScanResult({ view }: { view: ScanView }): ReactElement {
  const { t } = useTranslation('scanner');
  const format = useFormat();
  const { scan, food, criteria, eatenFood, jpegBase64 } = view;
  const [gramsText, setGramsText] = useState(format.inputNumber(scan.grams));
  const log = useCommand(logScan);
  const undoLog = useCommand(deleteEatenFood);

  useProductRefresh(scan.id, food.product?.barcode);

  const parsedGrams = createNumberSchema(format, { minimum: 0.1, maximum: MAX_GRAMS }).safeParse(gramsText);
  const grams = parsedGrams.data ?? scan.grams;
  const { macros, ...assessment } = assessServing(food, grams, criteria);
  const name = format.text(getFoodName(food));
  const isLogged = eatenFood?.grams === grams && eatenFood.macros.kcal === macros?.kcal;
  const logLabel = isLogged ? 'result.logged' : eatenFood ? 'result.updateLog' : 'result.log';

  function logAsEaten(): void {
    log.run({ id: scan.id, food, grams, language: format.language }, (eatenFoodId) => {
      playSuccessHaptic();
      showToast({
        message: t('result.loggedToast', { name }),
        onUndo: eatenFood ? undefined : () => undoLog.run(eatenFoodId),
      });
    });
  }

  return (
    <Screen
      header={
        <NavigationHeader
          title={t(`modes.${scan.mode}`)}
          subtitle={food.product?.barcode}
          action={<DeleteScanButton id={scan.id} />}
        />
      }
      footer={
        <>
          {macros ? (
            <Button
              label={t(logLabel)}
              icon={isLogged ? 'checkmark' : undefined}
              variant={assessment.verdict === 'avoid' || isLogged ? 'surface' : 'primary'}
              disabled={isLogged || !parsedGrams.success}
              isLoading={log.isRunning}
              onPress={logAsEaten}
            />
          ) : (
            <Button
              label={t('lookup.enterLabel')}
              onPress={() => router.push(`/scanner/label/${food.product?.barcode}?scanId=${scan.id}`)}
            />
          )}
          <Button label={t('result.addToPantry')} variant="surface" onPress={() => openPantry(food, name, grams)} />
        </>
      }
    >
      {jpegBase64 && <PhotoImage jpegBase64={jpegBase64} />}
      <PageTitle title={name} subtitle={food.product ? food.product.brand : t('result.estimate')} />
      {food.dish && <OtherDishLinks photoId={jpegBase64 ? scan.id : null} />}
      <VerdictCard {...assessment} />
      {macros && (
        <ServingCard
          macros={macros}
          remainingKcal={criteria.remainingKcal}
          servingG={getServingGrams(food)}
          grams={grams}
          gramsText={gramsText}
          gramsError={parsedGrams.error?.issues[0]?.message}
          onChangeGramsText={setGramsText}
        />
      )}
      <FoodDetails view={view} />
    </Screen>
  );
}

export function ScanResultScreen(): ReactElement {
  const { t } = useTranslation('scanner');
  const { scanId } = useLocalSearchParams<{ scanId: string }>();
  const query = useLocalQuery(['scanView', scanId], (context) => loadScanView(context, scanId));

  if (query.data === null) return <NotFoundScreen />;
  // Another dish or a corrected serving size resets the typed amount.
  if (query.data)
    return <ScanResult key={`${query.data.scan.id}:${getServingGrams(query.data.food)}`} view={query.data} />;
  return (
    <Screen header={<NavigationHeader title={t('title')} />}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}
