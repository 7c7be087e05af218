import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, DividedList, ListRow, SearchField, Text } from '@/components';
import type { SwapOption } from '@/domain/nutrition/swap';
import { usePantry } from '@/features/pantry/usePantry';
import { capitalize } from '@/i18n/formatter';
import { useFormat } from '@/i18n/useFormat';
import { searchIngredients } from '../foodSearch';
import { useFoodText } from '../foodText';

const MIN_SEARCHABLE_OPTION_COUNT = 10;

interface SwapOptionListProps {
  options: readonly SwapOption[];
  onSelect: (option: SwapOption) => void;
}

/** Lists what is in the pantry first, then full swaps before capped ones, then by name. */
export function SwapOptionList({ options, onSelect }: SwapOptionListProps): ReactElement {
  const { t } = useTranslation('nutrition');
  const format = useFormat();
  const foodText = useFoodText();
  const stocks = usePantry().data ?? [];
  const [query, setQuery] = useState('');
  const [firstOption] = options;
  if (!firstOption) return <Text color="secondary">{t('swap.none')}</Text>;

  const isInPantry = ({ ingredient }: SwapOption): boolean =>
    stocks.some((stock) => stock.item.ingredientId === ingredient.id && stock.freeGrams > 0);
  const getRank = (option: SwapOption): number => (isInPantry(option) ? 0 : 2) + (option.shortfall === null ? 0 : 1);
  const matches = query.trim() ? searchIngredients(query) : null;
  const visibleOptions = options
    .filter((option) => matches?.includes(option.ingredient) ?? true)
    .sort(
      (first, second) =>
        getRank(first) - getRank(second) ||
        format.text(first.ingredient.name).localeCompare(format.text(second.ingredient.name), format.language),
    );

  function describeOption(option: SwapOption): string {
    const changes = (['kcal', 'proteinG'] as const).map((macro) =>
      Math.round(Math.abs(option.macroChange[macro])) === 0
        ? t(`swap.same.${macro}`)
        : t(`macroAmount.${macro}`, { amount: foodText.macroChange(macro, option.macroChange[macro]) }),
    );
    return capitalize([...(isInPantry(option) ? [t('inPantry')] : []), ...changes].join(' · '));
  }

  return (
    <Column gap="sm">
      <Text role="heading" variant="label" color="secondary">
        {t(`swap.heading.${firstOption.matchedMacro}`)}
      </Text>
      {options.length >= MIN_SEARCHABLE_OPTION_COUNT && (
        <SearchField placeholder={t('swap.search')} value={query} onChangeText={setQuery} />
      )}
      {visibleOptions.length === 0 && <Text color="secondary">{t('swap.noMatch')}</Text>}
      <DividedList>
        {visibleOptions.map((option) => (
          <ListRow
            key={option.ingredient.id}
            title={format.text(option.ingredient.name)}
            subtitle={describeOption(option)}
            trailing={
              <Text variant="bodyStrong" color="nutrition" isTabular>
                {foodText.grams(option.item.grams)}
              </Text>
            }
            onPress={() => onSelect(option)}
          />
        ))}
      </DividedList>
    </Column>
  );
}
