import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FOOD_CATALOG } from '@/catalog/foodCatalog';
import {
  Button,
  Card,
  EmptyState,
  navigateBack,
  NavigationHeader,
  PageTitle,
  Pill,
  playSuccessHaptic,
  QueryView,
  Row,
  Screen,
  SectionHeader,
  Text,
} from '@/components';
import { formatRecipeSteps } from '@/domain/nutrition/recipeText';
import { useFormat } from '@/i18n/useFormat';
import { useCommand } from '@/providers/useCommand';
import { useToday } from '@/services/useNow';
import { createStyles, radius, spacing } from '@/theme';
import { setMealEaten } from '../commands';
import { useFoodText } from '../foodText';
import { useNutritionDay } from '../hooks';
import { MacroFigures } from '../MacroFigures';
import { MealItemList } from '../MealItemList';
import { parseDateParameter } from '../parseDateParameter';
import type { MealView } from '../queries';
import { ReplaceMealSheet } from './ReplaceMealSheet';

function useSteps({ record, items }: MealView): string[] {
  const { t } = useTranslation('nutrition');
  const { language } = useFormat();
  const foodText = useFoodText();
  const sides = items.filter((item) => item.isSide && item.grams > 0);
  const powders = sides.filter((item) => item.ingredient.group === 'protein_powder');
  const otherSides = sides.filter((item) => !powders.includes(item));
  return [
    ...formatRecipeSteps(record, FOOD_CATALOG, language, (portions) => foodText.portions(portions)),
    ...(powders.length > 0 ? [t('meal.shakeStep', { portions: foodText.portions(powders) })] : []),
    ...(otherSides.length > 0 ? [t('meal.sidesStep', { portions: foodText.portions(otherSides) })] : []),
  ];
}

function MealDetail({ meal }: { meal: MealView }): ReactElement {
  const { t } = useTranslation('nutrition');
  const format = useFormat();
  const styles = useStyles();
  const steps = useSteps(meal);
  const [isReplaceOpen, setIsReplaceOpen] = useState(false);
  const recipe = FOOD_CATALOG.recipes.get(meal.record.recipeId);
  return (
    <>
      <PageTitle title={format.text(meal.name)} />
      <Card>
        <MacroFigures macros={meal.macros} />
      </Card>
      <SectionHeader title={t('meal.ingredients')} />
      <Card style={styles.ingredients}>
        <MealItemList meal={meal} hasMeasures />
      </Card>
      <Text variant="caption" color="secondary" style={styles.note}>
        {t('meal.weighNote')}
      </Text>
      <SectionHeader
        title={t('meal.steps')}
        accessory={recipe && <Pill icon="time-outline" label={format.minutes(recipe.minutes)} tone="nutrition" />}
      />
      <Card>
        {steps.map((step, index) => (
          <Row key={step} gap="md" align="flex-start">
            <View style={styles.stepNumber}>
              <Text variant="label" color="nutrition">
                {index + 1}
              </Text>
            </View>
            <Text isFlexible>{step}</Text>
          </Row>
        ))}
      </Card>
      {!meal.isEaten && (
        <Button label={t('meal.replace')} icon="shuffle" variant="surface" onPress={() => setIsReplaceOpen(true)} />
      )}
      {isReplaceOpen && <ReplaceMealSheet meal={meal.record} onClose={() => setIsReplaceOpen(false)} />}
    </>
  );
}

function EatenButton({ meal: { date, slot, isEaten } }: { meal: MealView }): ReactElement {
  const { t } = useTranslation('nutrition');
  const setEaten = useCommand(setMealEaten);
  return (
    <Button
      label={t(isEaten ? 'meal.markUneaten' : 'meal.markEaten')}
      icon={isEaten ? 'arrow-undo' : 'checkmark'}
      variant={isEaten ? 'surface' : 'primary'}
      onPress={() => setEaten.run({ date, slot, isEaten: !isEaten }, isEaten ? undefined : playSuccessHaptic)}
    />
  );
}

export function MealScreen(): ReactElement {
  const { t } = useTranslation(['nutrition', 'common']);
  const format = useFormat();
  const today = useToday();
  const parameters = useLocalSearchParams<{ date?: string; slot?: string }>();
  const date = parseDateParameter(parameters.date) ?? today;
  const query = useNutritionDay(date);
  const meal = query.data?.meals.find((candidate) => candidate.slot === parameters.slot);
  return (
    <Screen
      header={
        <NavigationHeader title={t(meal ? `slots.${meal.slot}` : 'title')} subtitle={format.date(date, 'full')} />
      }
      footer={meal && date <= today && <EatenButton meal={meal} />}
    >
      <QueryView query={query}>
        {() =>
          meal ? (
            <MealDetail meal={meal} />
          ) : (
            <EmptyState
              icon="restaurant"
              tone="nutrition"
              title={t('meal.missingTitle')}
              message={t('meal.missingMessage')}
              action={{ label: t('common:back'), onPress: navigateBack }}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}

const useStyles = createStyles(({ tones }) => ({
  ingredients: { paddingVertical: spacing.sm },
  note: { paddingHorizontal: spacing.xs },
  stepNumber: {
    minWidth: 24,
    minHeight: 24,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: tones.nutrition.tint,
  },
}));
