import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FOOD_CATALOG } from '@/catalog/foodCatalog';
import {
  Button,
  Column,
  EmptyState,
  IconButton,
  IconTile,
  ListCard,
  NavigationHeader,
  Notice,
  ProgressBar,
  QueryView,
  Row,
  Screen,
  Text,
  Touchable,
} from '@/components';
import { sortBy } from '@/domain/collections';
import { sumFreeStock, type PantryStock } from '@/domain/nutrition/pantry';
import { normalizeSearchText } from '@/domain/search';
import { SECTION_STYLES } from '@/features/nutrition/appearance';
import { useFoodText } from '@/features/nutrition/foodText';
import { RegenerateSheet } from '@/features/nutrition/WeekPlanning';
import { useFormat } from '@/i18n/useFormat';
import { chartColors, spacing } from '@/theme';
import { IngredientPickerSheet } from './IngredientPickerSheet';
import { getPantryItemName, parseProductParameters, type PantryDraft } from './pantryDraft';
import { PantryItemSheet } from './PantryItemSheet';
import { usePantry } from './usePantry';

type OpenSheet =
  { name: 'picker' } | { name: 'regenerate' } | { name: 'item'; draft: PantryDraft; stock?: PantryStock };

function StockRow({ stock, onPress }: { stock: PantryStock; onPress: () => void }): ReactElement {
  const { t } = useTranslation('nutrition');
  const { language } = useFormat();
  const foodText = useFoodText();
  const { item, stockGrams, freeGrams, hasAllergen, isExpired } = stock;
  const plannedGrams = stockGrams - freeGrams;
  const section = FOOD_CATALOG.ingredients.get(item.ingredientId ?? '')?.storeSection;
  const { icon, tone } =
    section && !item.product ? SECTION_STYLES[section] : ({ icon: 'barcode', tone: 'neutral' } as const);

  function describeStock(): string {
    if (isExpired) return t('pantry.expired');
    if (stockGrams === 0) return t('pantry.usedUp');
    if (hasAllergen) return t('pantry.allergen');
    if (item.ingredientId === null) return t('pantry.unlinked');
    if (plannedGrams === 0) return t('pantry.unplanned');
    if (freeGrams === 0) return t('pantry.allPlanned');
    return t('pantry.planned', { planned: foodText.storeWeight(plannedGrams), free: foodText.storeWeight(freeGrams) });
  }

  return (
    <Touchable onPress={onPress} style={styles.row}>
      <IconTile name={icon} tone={tone} />
      <Column gap="xs" isFlexible>
        <Row align="flex-start">
          <Text variant="bodyStrong" isFlexible>
            {getPantryItemName(item, language)}
          </Text>
          <Text variant="bodyStrong" isTabular>
            {foodText.storeWeight(stockGrams)}
          </Text>
        </Row>
        {plannedGrams > 0 && <ProgressBar fraction={plannedGrams / stockGrams} color={chartColors.taper} />}
        <Text variant="caption" color={hasAllergen ? 'health' : 'secondary'}>
          {describeStock()}
        </Text>
      </Column>
    </Touchable>
  );
}

function StockList({ stocks, onOpen }: { stocks: PantryStock[]; onOpen: (sheet: OpenSheet) => void }): ReactElement {
  const { t } = useTranslation('nutrition');
  const { language } = useFormat();
  const getSortKey = ({ item, stockGrams }: PantryStock): string =>
    `${stockGrams === 0 ? 1 : 0}${normalizeSearchText(getPantryItemName(item, language))}`;
  const hasFreeStock = sumFreeStock(stocks).size > 0;
  return (
    <>
      <ListCard>
        {sortBy(stocks, getSortKey).map((stock) => (
          <StockRow
            key={stock.item.id}
            stock={stock}
            onPress={() => onOpen({ name: 'item', stock, draft: { ...stock.item, quantityG: stock.stockGrams } })}
          />
        ))}
      </ListCard>
      {hasFreeStock && (
        <Notice
          icon="restaurant"
          tone="nutrition"
          message={t('pantry.useUp')}
          action={{ label: t('pantry.useUpAction'), onPress: () => onOpen({ name: 'regenerate' }) }}
        />
      )}
    </>
  );
}

export function PantryScreen(): ReactElement {
  const { t } = useTranslation('nutrition');
  const query = usePantry();
  const [openSheet, setOpenSheet] = useState<OpenSheet | null>(null);
  const scannedDraft = parseProductParameters(useLocalSearchParams());
  const closeSheet = (): void => setOpenSheet(null);
  const openPicker = (): void => setOpenSheet({ name: 'picker' });
  return (
    <Screen
      header={
        <NavigationHeader
          title={t('pantry.title')}
          action={<IconButton icon="scan" label={t('day.scan')} onPress={() => router.navigate('/scanner')} />}
        />
      }
      footer={Boolean(query.data?.length) && <Button label={t('pantry.add')} icon="add" onPress={openPicker} />}
    >
      <QueryView query={query} skeletonHeights={[300]}>
        {(stocks) =>
          stocks.length > 0 ? (
            <StockList stocks={stocks} onOpen={setOpenSheet} />
          ) : (
            <EmptyState
              icon="file-tray-stacked"
              tone="nutrition"
              title={t('pantry.emptyTitle')}
              message={t('pantry.emptyMessage')}
              action={{ label: t('pantry.add'), onPress: openPicker }}
            />
          )
        }
      </QueryView>
      {scannedDraft && <PantryItemSheet draft={scannedDraft} onClose={() => router.setParams({ productName: '' })} />}
      {openSheet?.name === 'picker' && (
        <IngredientPickerSheet
          title={t('pantry.add')}
          onSelect={(ingredientId) => setOpenSheet({ name: 'item', draft: { ingredientId, quantityG: null } })}
          onClose={closeSheet}
        />
      )}
      {openSheet?.name === 'item' && (
        <PantryItemSheet draft={openSheet.draft} stock={openSheet.stock} onClose={closeSheet} />
      )}
      {openSheet?.name === 'regenerate' && <RegenerateSheet onClose={closeSheet} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
