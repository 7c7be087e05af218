import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  EmptyState,
  IconButton,
  ListRow,
  NavigationHeader,
  ProgressBar,
  QueryView,
  Screen,
  SegmentedControl,
  Text,
} from '@/components';
import { addDays, DAYS_PER_WEEK, getWeekStart, type CalendarDate } from '@/domain/calendar';
import type { HouseholdUnit } from '@/domain/nutrition/food';
import type { ShoppingLine } from '@/domain/nutrition/shoppingList';
import { SECTION_STYLES } from '@/features/nutrition/appearance';
import { useFoodText } from '@/features/nutrition/foodText';
import { UnplannedWeek } from '@/features/nutrition/WeekPlanning';
import { useFormat } from '@/i18n/useFormat';
import { useCommand } from '@/providers/useCommand';
import { useLocalQuery } from '@/providers/useLocalQuery';
import { useShareText } from '@/providers/useShareText';
import { useToday } from '@/services/useNow';
import { showToast } from '@/store/toastStore';
import { chartColors } from '@/theme';
import { CheckRow } from './CheckRow';
import { moveCheckedToPantry, setLineChecked } from './commands';
import { CustomItems } from './CustomItems';
import { loadShoppingList, type ShoppingList } from './queries';
import { SectionCard } from './SectionCard';
import { formatShoppingList, groupBySection } from './shoppingText';

/** The household measures in which food is sold. */
const BOUGHT_UNITS: readonly HouseholdUnit[] = ['piece', 'fillet', 'can', 'container'];

function countChecked({ lines, customItems }: ShoppingList): { lineCount: number; totalCount: number } {
  const lineCount = lines.filter((line) => line.checkedGrams !== null).length;
  return { lineCount, totalCount: lineCount + customItems.filter((item) => item.isChecked).length };
}

function LineRow({ line, weekStart }: { line: ShoppingLine; weekStart: CalendarDate }): ReactElement {
  const { t } = useTranslation('nutrition');
  const format = useFormat();
  const foodText = useFoodText();
  const check = useCommand(setLineChecked);
  const { ingredient, neededGrams, pantryGrams, missingGrams, checkedGrams } = line;
  const grams = checkedGrams ?? missingGrams;

  function describeLine(): string | undefined {
    if (missingGrams > grams) return t('shopping.moreNeeded', { grams: foodText.storeWeight(missingGrams - grams) });
    if (pantryGrams > 0) {
      return t('shopping.pantryNote', {
        needed: foodText.storeWeight(neededGrams),
        pantry: foodText.storeWeight(pantryGrams),
      });
    }
    return BOUGHT_UNITS.includes(ingredient.measure.unit) ? foodText.householdMeasure(ingredient, grams) : undefined;
  }

  return (
    <CheckRow
      name={format.text(ingredient.name)}
      note={describeLine()}
      quantity={foodText.storeWeight(grams)}
      isChecked={checkedGrams !== null}
      onChange={(isChecked) =>
        check.run({ weekStart, ingredientId: ingredient.id, grams: isChecked ? missingGrams : null })
      }
    />
  );
}

function ListSummary({ list }: { list: ShoppingList }): ReactElement {
  const { t } = useTranslation('nutrition');
  if (!list.hasMeals && list.lines.length === 0) return <UnplannedWeek weekStart={list.weekStart} />;
  if (list.lines.length === 0) {
    return (
      <EmptyState
        icon="checkmark-done"
        tone="nutrition"
        title={t('shopping.doneTitle')}
        message={t('shopping.doneMessage')}
      />
    );
  }
  const checked = countChecked(list).totalCount;
  const total = list.lines.length + list.customItems.length;
  return (
    <Card>
      <Text variant="bodyStrong">{t('shopping.progress', { checked, total })}</Text>
      <ProgressBar fraction={checked / total} color={chartColors.taper} height={8} />
    </Card>
  );
}

function ListContent({ list }: { list: ShoppingList }): ReactElement {
  const { t } = useTranslation('nutrition');
  const format = useFormat();
  const foodText = useFoodText();
  return (
    <>
      <ListSummary list={list} />
      {groupBySection(list.lines, format.language).map(({ section, lines }) => (
        <SectionCard key={section} title={t(`sections.${section}`)} {...SECTION_STYLES[section]}>
          {lines.map((line) => (
            <LineRow key={line.ingredient.id} line={line} weekStart={list.weekStart} />
          ))}
        </SectionCard>
      ))}
      <CustomItems items={list.customItems} />
      {list.coveredLines.length > 0 && (
        <SectionCard title={t('shopping.covered')} icon="file-tray-stacked" tone="nutrition">
          {list.coveredLines.map(({ ingredient, neededGrams }) => (
            <ListRow
              key={ingredient.id}
              title={format.text(ingredient.name)}
              value={foodText.storeWeight(neededGrams)}
            />
          ))}
        </SectionCard>
      )}
      {list.hasMeals && (
        <Text variant="caption" color="secondary" align="center">
          {t('shopping.staples')}
        </Text>
      )}
    </>
  );
}

function MoveButton({ list }: { list: ShoppingList }): ReactElement {
  const { t } = useTranslation('nutrition');
  const move = useCommand(moveCheckedToPantry);
  const count = countChecked(list).lineCount;
  return (
    <Button
      label={count > 0 ? t('shopping.move', { count }) : t('shopping.clear')}
      isLoading={move.isRunning}
      onPress={() => move.run(list.weekStart, () => count > 0 && showToast({ message: t('shopping.moved') }))}
    />
  );
}

export function ShoppingScreen(): ReactElement {
  const { t } = useTranslation('nutrition');
  const format = useFormat();
  const shareText = useShareText(t('shopping.shareError'));
  const currentWeekStart = getWeekStart(useToday());
  const nextWeekStart = addDays(currentWeekStart, DAYS_PER_WEEK);
  const [selectedWeekStart, setSelectedWeekStart] = useState(useLocalSearchParams<{ weekStart?: string }>().weekStart);
  const weekStart = selectedWeekStart === nextWeekStart ? nextWeekStart : currentWeekStart;
  const query = useLocalQuery(['shoppingList', weekStart], (context) => loadShoppingList(context, weekStart));
  const list = query.data;
  const dateRange = format.dateRange(weekStart, addDays(weekStart, DAYS_PER_WEEK - 1));

  function shareList(sharedList: ShoppingList): void {
    shareText(formatShoppingList(sharedList, `${t('shopping.title')}, ${dateRange}`, t, format));
  }

  return (
    <Screen
      header={
        <NavigationHeader
          title={t('shopping.title')}
          subtitle={dateRange}
          action={
            list &&
            list.lines.length + list.customItems.length > 0 && (
              <IconButton icon="share-outline" label={t('share', { ns: 'common' })} onPress={() => shareList(list)} />
            )
          }
        />
      }
      footer={list && countChecked(list).totalCount > 0 && <MoveButton list={list} />}
    >
      <SegmentedControl
        label={t('shopping.week')}
        options={[
          { value: currentWeekStart, label: t('week.current') },
          { value: nextWeekStart, label: t('week.next') },
        ]}
        value={weekStart}
        onChange={setSelectedWeekStart}
      />
      <QueryView query={query}>{(loadedList) => <ListContent list={loadedList} />}</QueryView>
    </Screen>
  );
}
