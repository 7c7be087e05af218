import { router, useLocalSearchParams } from 'expo-router';
import { memo, useDeferredValue, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import {
  EmptyState,
  Icon,
  ListCard,
  ListRow,
  NavigationHeader,
  QueryView,
  Screen,
  SearchField,
  SectionHeader,
  Text,
} from '@/components';
import { useFormat } from '@/i18n/useFormat';
import { useLocalQuery } from '@/providers/useLocalQuery';
import { useToday } from '@/services/useNow';
import { searchFoods } from '../foodSearch';
import { useFoodText } from '../foodText';
import { parseDateParameter } from '../parseDateParameter';
import { LogFoodSheet } from './LogFoodSheet';
import {
  convertEatenFood,
  convertIngredient,
  convertUsdaFood,
  loadRecentFoods,
  type LoggableFood,
} from './loggableFood';

const MAX_QUERY_LENGTH = 80;

interface FoodListProps {
  onSelect: (food: LoggableFood) => void;
}

function FoodSection({
  title,
  foods,
  onSelect,
}: FoodListProps & { title: string; foods: LoggableFood[] }): ReactElement | null {
  const { t } = useTranslation('nutrition');
  const foodText = useFoodText();
  if (foods.length === 0) return null;
  return (
    <>
      <SectionHeader title={title} />
      <ListCard>
        {foods.map((food) => (
          <ListRow
            key={food.foodId ?? food.name}
            title={food.name}
            subtitle={t('search.per100', { macros: foodText.macroSummary(food.per100) })}
            trailing={<Icon name="add-circle" size={26} color="nutrition" />}
            onPress={() => {
              Keyboard.dismiss();
              onSelect(food);
            }}
          />
        ))}
      </ListCard>
    </>
  );
}

function ScanPrompt({ title, message }: { title: string; message: string }): ReactElement {
  const { t } = useTranslation('nutrition');
  const action = { label: t('day.scan'), onPress: () => router.navigate('/scanner') };
  return <EmptyState icon="search" tone="nutrition" title={title} message={message} action={action} />;
}

function RecentFoods({ onSelect }: FoodListProps): ReactElement {
  const { t } = useTranslation('nutrition');
  const { language } = useFormat();
  return (
    <QueryView query={useLocalQuery(['recentFoods'], loadRecentFoods)} skeletonHeights={[200]}>
      {(entries) =>
        entries.length === 0 ? (
          <ScanPrompt title={t('search.introTitle')} message={t('search.introMessage')} />
        ) : (
          <FoodSection
            title={t('search.recent')}
            foods={entries.map((entry) => convertEatenFood(entry, language))}
            onSelect={onSelect}
          />
        )
      }
    </QueryView>
  );
}

// Memoized, so that the field shows a keystroke before the results for it are rendered.
const SearchResults = memo(function SearchResults({
  query,
  onSelect,
}: FoodListProps & { query: string }): ReactElement {
  const { t } = useTranslation('nutrition');
  const { language } = useFormat();
  const { ingredients, usdaFoods } = searchFoods(query);
  if (ingredients.length + usdaFoods.length === 0) {
    return <ScanPrompt title={t('search.emptyTitle')} message={t('search.emptyMessage')} />;
  }
  return (
    <>
      <FoodSection
        title={t('search.everyday')}
        foods={ingredients.map((ingredient) => convertIngredient(ingredient, language))}
        onSelect={onSelect}
      />
      <FoodSection title={t('search.usda')} foods={usdaFoods.map(convertUsdaFood)} onSelect={onSelect} />
      <Text variant="caption" color="secondary" align="center">
        {t('search.source')}
      </Text>
    </>
  );
});

export function FoodSearchScreen(): ReactElement {
  const { t } = useTranslation('nutrition');
  const format = useFormat();
  const today = useToday();
  const parameters = useLocalSearchParams<{ query?: string; date?: string }>();
  const date = parseDateParameter(parameters.date) ?? today;
  const [query, setQuery] = useState(parameters.query?.slice(0, MAX_QUERY_LENGTH) ?? '');
  const deferredQuery = useDeferredValue(query.trim());
  const [openFood, setOpenFood] = useState<LoggableFood | null>(null);
  return (
    <Screen
      header={
        <>
          <NavigationHeader title={t('search.title')} subtitle={format.date(date, 'full')} />
          <SearchField autoFocus placeholder={t('search.placeholder')} value={query} onChangeText={setQuery} />
        </>
      }
    >
      {deferredQuery ? (
        <SearchResults query={deferredQuery} onSelect={setOpenFood} />
      ) : (
        <RecentFoods onSelect={setOpenFood} />
      )}
      {openFood && (
        <LogFoodSheet food={openFood} date={date} onClose={() => setOpenFood(null)} onLogged={() => setQuery('')} />
      )}
    </Screen>
  );
}
