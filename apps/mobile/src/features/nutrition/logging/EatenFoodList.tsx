import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { EatenFood, EatenFoodSource } from '@/api/schema.gen';
import { ListCard, ListRow, SectionHeader, type IconName } from '@/components';
import { useFormat } from '@/i18n/useFormat';
import { useFoodText } from '../foodText';
import { LogFoodSheet } from './LogFoodSheet';
import { convertEatenFood } from './loggableFood';

const SOURCE_ICONS: Record<EatenFoodSource, IconName> = {
  search: 'nutrition',
  barcode: 'barcode',
  photo: 'camera',
  restaurant: 'storefront',
};

/** The foods logged outside the planned meals. Each opens for editing. */
export function EatenFoodList({ foods }: { foods: readonly EatenFood[] }): ReactElement | null {
  const { t } = useTranslation('nutrition');
  const { language } = useFormat();
  const foodText = useFoodText();
  const [openEntry, setOpenEntry] = useState<EatenFood | null>(null);
  if (foods.length === 0) return null;
  return (
    <>
      <SectionHeader title={t('day.otherFoods')} />
      <ListCard>
        {foods.map((food) => (
          <ListRow
            key={food.id}
            icon={SOURCE_ICONS[food.source]}
            tone="nutrition"
            title={convertEatenFood(food, language).name}
            subtitle={`${foodText.grams(food.grams)} · ${foodText.macroSummary(food.macros)}`}
            onPress={() => setOpenEntry(food)}
          />
        ))}
      </ListCard>
      {openEntry && (
        <LogFoodSheet
          food={convertEatenFood(openEntry, language)}
          date={openEntry.date}
          entry={openEntry}
          onClose={() => setOpenEntry(null)}
        />
      )}
    </>
  );
}
