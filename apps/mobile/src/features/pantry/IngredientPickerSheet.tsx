import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FOOD_CATALOG } from '@/catalog/foodCatalog';
import { Button, DividedList, ListRow, SearchField, Sheet, Text } from '@/components';
import { requireIngredient } from '@/domain/nutrition/food';
import { isIngredientAllowed } from '@/domain/nutrition/restrictions';
import { SECTION_STYLES } from '@/features/nutrition/appearance';
import { searchIngredients } from '@/features/nutrition/foodSearch';
import { useFoodRestrictions } from '@/features/nutrition/hooks';
import { useFormat } from '@/i18n/useFormat';

/** Shown before anything is typed, unless they conflict with a restriction. */
const STAPLE_IDS = ['white_rice', 'pasta', 'oats', 'egg', 'olive_oil', 'chicken_breast'];
const MAX_RESULT_COUNT = 12;
const ROW_HEIGHT = 65;

interface IngredientPickerSheetProps {
  title: string;
  onSelect: (ingredientId: string) => void;
  /** Adds a button that removes the current choice. */
  onClear?: () => void;
  onClose: () => void;
}

export function IngredientPickerSheet({ title, onSelect, onClear, onClose }: IngredientPickerSheetProps): ReactElement {
  const { t } = useTranslation('nutrition');
  const format = useFormat();
  const [query, setQuery] = useState('');
  const restrictions = useFoodRestrictions().data;
  const staples = STAPLE_IDS.map((id) => requireIngredient(FOOD_CATALOG, id)).filter(
    (ingredient) => restrictions && isIngredientAllowed(ingredient, restrictions),
  );
  const ingredients = query.trim() ? searchIngredients(query).slice(0, MAX_RESULT_COUNT) : staples;
  return (
    <Sheet title={title} onClose={onClose}>
      <SearchField placeholder={t('pantry.search')} value={query} onChangeText={setQuery} />
      <View style={styles.results}>
        {query.trim() !== '' && ingredients.length === 0 && <Text color="secondary">{t('pantry.noMatch')}</Text>}
        <DividedList>
          {ingredients.map(({ id, name, storeSection }) => (
            <ListRow
              key={id}
              {...SECTION_STYLES[storeSection]}
              title={format.text(name)}
              onPress={() => onSelect(id)}
            />
          ))}
        </DividedList>
      </View>
      {onClear && <Button label={t('pantry.unlink')} variant="secondary" onPress={onClear} />}
    </Sheet>
  );
}

// A minimum height keeps the sheet from collapsing under the field while the results narrow.
const styles = StyleSheet.create({ results: { minHeight: STAPLE_IDS.length * ROW_HEIGHT } });
