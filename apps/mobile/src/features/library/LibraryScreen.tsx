import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { equipmentValues } from '@/api/schema.gen';
import {
  Divider,
  EmptyState,
  FilterChips,
  NavigationHeader,
  Screen,
  SearchField,
  useContentPadding,
} from '@/components';
import { MUSCLES } from '@/domain/exercise';
import { useFormat } from '@/i18n/useFormat';
import { createStyles, radius, spacing } from '@/theme';
import { ExerciseRow } from './ExerciseRow';
import { openExercise } from './openExercise';
import { createExerciseSearch, type ExerciseFilter } from './searchExercises';

const NO_FILTER: ExerciseFilter = { query: '', muscle: 'all', equipment: 'all' };

export function LibraryScreen(): ReactElement {
  const { t } = useTranslation(['library', 'training']);
  const { language } = useFormat();
  const styles = useStyles();
  const contentPadding = useContentPadding();
  const [filter, setFilter] = useState(NO_FILTER);
  const search = useMemo(() => createExerciseSearch(language), [language]);
  const exercises = useMemo(() => search(filter), [search, filter]);

  const header = (
    <>
      <NavigationHeader title={t('title')} subtitle={t('training:exerciseCount', { count: exercises.length })} />
      <SearchField
        placeholder={t('search')}
        value={filter.query}
        onChangeText={(query) => setFilter({ ...filter, query })}
      />
      <FilterChips<ExerciseFilter['muscle']>
        options={[
          { value: 'all', label: t('allMuscles') },
          ...MUSCLES.map((value) => ({ value, label: t(`training:muscle.${value}`) })),
        ]}
        value={filter.muscle}
        onChange={(muscle) => setFilter({ ...filter, muscle })}
      />
      <FilterChips<ExerciseFilter['equipment']>
        options={[
          { value: 'all', label: t('allEquipment') },
          ...(['none', ...equipmentValues] as const).map((value) => ({
            value,
            label: t(`training:equipment.${value}`),
          })),
        ]}
        value={filter.equipment}
        onChange={(equipment) => setFilter({ ...filter, equipment })}
      />
    </>
  );

  return (
    <Screen header={header} isScrollable={false}>
      <FlashList
        data={exercises}
        keyExtractor={({ id }) => id}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{ disabled: true }}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={{ ...contentPadding, paddingTop: spacing.xs }}
        renderItem={({ item, index }) => (
          <View style={[styles.row, index === 0 && styles.firstRow, index === exercises.length - 1 && styles.lastRow]}>
            {index > 0 && <Divider />}
            <ExerciseRow exercise={item} onPress={() => openExercise(item.id)} />
          </View>
        )}
        ListEmptyComponent={
          <EmptyState
            icon="search"
            title={t('empty.title')}
            message={t('empty.message')}
            action={{ label: t('empty.action'), onPress: () => setFilter(NO_FILTER) }}
          />
        }
      />
    </Screen>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { paddingHorizontal: spacing.lg, backgroundColor: colors.card },
  firstRow: { paddingTop: spacing.xs, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  lastRow: { paddingBottom: spacing.xs, borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
}));
