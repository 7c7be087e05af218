import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Meal } from '@/api/schema.gen';
import { FOOD_CATALOG } from '@/catalog/foodCatalog';
import { DividedList, ListRow, QueryView, Sheet, Text } from '@/components';
import { calculateItemsMacros, type MealContent } from '@/domain/nutrition/meal';
import { formatMealName } from '@/domain/nutrition/recipeText';
import { useFormat } from '@/i18n/useFormat';
import { useCommand } from '@/providers/useCommand';
import { useLocalQuery } from '@/providers/useLocalQuery';
import { showToast } from '@/store/toastStore';
import { saveMealContent } from '../commands';
import { useFoodText } from '../foodText';
import { loadMealAlternatives } from './queries';

export function ReplaceMealSheet({ meal, onClose }: { meal: Meal; onClose: () => void }): ReactElement {
  const { t } = useTranslation('nutrition');
  const format = useFormat();
  const foodText = useFoodText();
  const save = useCommand(saveMealContent);
  const query = useLocalQuery(['mealAlternatives', meal], (context) => loadMealAlternatives(context, meal));

  function replaceMeal(content: MealContent): void {
    save.run({ ...meal, ...content }, () => {
      showToast({ message: t('meal.replaced'), onUndo: () => save.run(meal) });
      onClose();
    });
  }

  function describeAlternative({ recipeId, items }: MealContent): string {
    const minutes = format.minutes(FOOD_CATALOG.recipes.get(recipeId)?.minutes ?? 0);
    return `${foodText.macroSummary(calculateItemsMacros(items, FOOD_CATALOG))} · ${minutes}`;
  }

  return (
    <Sheet title={t('meal.replace')} subtitle={t('meal.replaceHint')} onClose={onClose}>
      <QueryView query={query} skeletonHeights={[400]}>
        {(alternatives) =>
          alternatives.length === 0 ? (
            <Text>{t('meal.noAlternatives')}</Text>
          ) : (
            <DividedList>
              {alternatives.map((content) => (
                <ListRow
                  key={content.recipeId}
                  testID={`recipe-${content.recipeId}`}
                  title={format.text(formatMealName(content, FOOD_CATALOG))}
                  subtitle={describeAlternative(content)}
                  onPress={() => replaceMeal(content)}
                />
              ))}
            </DividedList>
          )
        }
      </QueryView>
    </Sheet>
  );
}
