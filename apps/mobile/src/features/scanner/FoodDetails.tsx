import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import type { Allergen } from '@/api/schema.gen';
import { Card, Column, LinkButton, Text } from '@/components';
import { capitalize } from '@/i18n/formatter';
import { useFormat } from '@/i18n/useFormat';
import { spacing } from '@/theme';
import type { ScanView } from './queries';

const OPEN_FOOD_FACTS_URL = 'https://world.openfoodfacts.org';

function Detail({ title, text }: { title: string; text: string | undefined }): ReactElement | null {
  if (!text) return null;
  return (
    <Column gap="none">
      <Text variant="label" color="secondary">
        {title}
      </Text>
      <Text>{capitalize(text)}</Text>
    </Column>
  );
}

/** What is known about the food, the way to correct it, and the credit for its source. */
export function FoodDetails({ view: { scan, food } }: { view: ScanView }): ReactElement {
  const { t } = useTranslation('scanner');
  const format = useFormat();
  const { product, dish } = food;
  const listAllergens = (allergens: readonly Allergen[] = [], otherText?: string): string =>
    format.list([...allergens.map((allergen) => t(`allergens.${allergen}`)), ...(otherText ? [otherText] : [])]);

  return (
    <>
      {product ? (
        <Card>
          <Detail
            title={t('label.contains')}
            text={
              listAllergens(product.allergens, product.allergensText) ||
              t(product.hasAllergenData ? 'result.noneDeclared' : 'result.noAllergenData')
            }
          />
          <Detail title={t('label.traces')} text={listAllergens(product.traces, product.tracesText)} />
          <Detail title={t('result.ingredients')} text={product.ingredientsText} />
          <LinkButton
            label={t('result.correct')}
            onPress={() => router.push(`/scanner/label/${product.barcode}?scanId=${scan.id}`)}
          />
        </Card>
      ) : (
        <Card>
          <Detail
            title={t('result.usuallyContains')}
            text={listAllergens(dish.allergens) || t('result.noUsualAllergens')}
          />
        </Card>
      )}
      <Column gap="sm" align="flex-start" style={{ paddingHorizontal: spacing.xs }}>
        <Text variant="caption" color="secondary">
          {t(`result.sources.${product?.source ?? 'dish'}`)}
        </Text>
        {product?.source === 'open_food_facts' && (
          <LinkButton
            label="world.openfoodfacts.org"
            icon="open-outline"
            onPress={() => void Linking.openURL(OPEN_FOOD_FACTS_URL)}
          />
        )}
      </Column>
    </>
  );
}
