import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FOOD_CATALOG } from '@/catalog/foodCatalog';
import {
  Button,
  ListCard,
  ListRow,
  NavigationHeader,
  QueryView,
  Screen,
  SectionHeader,
  SwitchRow,
  Text,
} from '@/components';
import { saveSettings } from '@/features/profile/commands';
import { loadProfile, type Profile } from '@/features/profile/queries';
import { useFormat } from '@/i18n/useFormat';
import { useCommand } from '@/providers/useCommand';
import { useLocalQuery } from '@/providers/useLocalQuery';
import { allowIngredient } from '../commands';
import { useFoodRestrictions } from '../hooks';
import { NoTargetState } from '../NoTargetState';
import { loadTargetCalculation } from '../profileQueries';
import { BodyWeightSheet } from './BodyWeightSheet';
import { TargetBreakdown } from './TargetBreakdown';

function BodySection({
  profile: { settings, bodyWeight },
  onLogWeight,
}: {
  profile: Profile;
  onLogWeight: () => void;
}): ReactElement {
  const { t } = useTranslation('nutrition');
  const format = useFormat();
  const save = useCommand(saveSettings);
  const isPregnant = settings.isPregnantOrBreastfeeding ?? false;
  return (
    <>
      <SectionHeader title={t('targets.you')} />
      <ListCard>
        <ListRow
          icon="scale"
          tone="nutrition"
          title={t('targets.bodyWeight')}
          subtitle={bodyWeight ? format.date(bodyWeight.date, 'long') : undefined}
          value={bodyWeight ? format.weight(bodyWeight.weight) : undefined}
          onPress={onLogWeight}
        />
        {(settings.sex === 'female' || isPregnant) && (
          <SwitchRow
            title={t('targets.pregnancy')}
            subtitle={t('targets.pregnancyHint')}
            value={isPregnant}
            onChange={(isPregnantOrBreastfeeding) => save.run({ isPregnantOrBreastfeeding })}
          />
        )}
      </ListCard>
    </>
  );
}

function ExcludedIngredients(): ReactElement | null {
  const { t } = useTranslation('nutrition');
  const format = useFormat();
  const allow = useCommand(allowIngredient);
  const excludedIds = useFoodRestrictions().data?.excludedIngredientIds ?? [];
  const ingredients = [...excludedIds].sort().flatMap((id) => FOOD_CATALOG.ingredients.get(id) ?? []);
  if (ingredients.length === 0) return null;
  return (
    <>
      <SectionHeader title={t('targets.excluded')} />
      <ListCard>
        {ingredients.map(({ id, name }) => (
          <ListRow
            key={id}
            title={format.text(name)}
            trailing={
              <Button
                label={t('targets.allow')}
                aria-label={t('targets.allowLabel', { name: format.text(name) })}
                variant="secondary"
                isCompact
                onPress={() => allow.run(id)}
              />
            }
          />
        ))}
      </ListCard>
    </>
  );
}

export function TargetsScreen(): ReactElement {
  const { t } = useTranslation('nutrition');
  const [isWeightOpen, setIsWeightOpen] = useState(false);
  const query = useLocalQuery(['nutritionTargets'], async (context) => ({
    calculation: await loadTargetCalculation(context),
    profile: await loadProfile(context.reader),
  }));
  return (
    <Screen
      header={<NavigationHeader title={t('targets.title')} />}
      footer={query.data && <Button label={t('targets.logWeight')} onPress={() => setIsWeightOpen(true)} />}
    >
      <QueryView query={query}>
        {({ calculation, profile }) => (
          <>
            {calculation ? <TargetBreakdown calculation={calculation} /> : <NoTargetState />}
            <BodySection profile={profile} onLogWeight={() => setIsWeightOpen(true)} />
            <ExcludedIngredients />
            <Text variant="caption" color="secondary" align="center">
              {t('targets.disclaimer')}
            </Text>
            {isWeightOpen && (
              <BodyWeightSheet latestWeight={profile.bodyWeight?.weight} onClose={() => setIsWeightOpen(false)} />
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
