import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  EmptyState,
  ListCard,
  ListRow,
  navigateBack,
  NavigationHeader,
  Notice,
  QueryView,
  Screen,
  SectionHeader,
  Text,
} from '@/components';
import type { RankedOrder } from '@/domain/eatingOut/rankOrders';
import { RESTAURANT_TYPES, type RestaurantType } from '@/domain/eatingOut/restaurantOrder';
import { VERDICT_BY_REASON } from '@/domain/scanner/verdict';
import { NoTargetState } from '@/features/nutrition/NoTargetState';
import { describeReason } from '@/features/scanner/verdictDisplay';
import { NotFoundScreen } from '@/features/shell/NotFoundScreen';
import { useFormat } from '@/i18n/useFormat';
import { useLocalQuery } from '@/providers/useLocalQuery';
import { OrderCard } from './OrderCard';
import { loadRestaurantGuide, type RestaurantGuide } from './queries';

function ConflictList({ conflicts }: { conflicts: RankedOrder[] }): ReactElement {
  const { t } = useTranslation('scanner');
  const format = useFormat();
  return (
    <ListCard testID="conflicts">
      {conflicts.map(({ order, assessment }) => (
        <ListRow
          key={order.name.en}
          icon="close-circle"
          tone="health"
          title={format.text(order.name)}
          subtitle={assessment.reasons
            .filter(({ code }) => VERDICT_BY_REASON[code] === 'avoid')
            .map((reason) => describeReason(t, reason))
            .join('\n')}
        />
      ))}
    </ListCard>
  );
}

function OrderList({ guide: { suggestions, conflicts, hasRestrictions } }: { guide: RestaurantGuide }): ReactElement {
  const { t } = useTranslation('eatingOut');
  return (
    <>
      {suggestions.length === 0 ? (
        <EmptyState
          icon="restaurant-outline"
          tone="effort"
          title={t('noSuggestionTitle')}
          message={t('noSuggestionMessage')}
          action={{ label: t('otherRestaurant'), onPress: navigateBack }}
        />
      ) : (
        hasRestrictions && <Notice icon="alert-circle" tone="effort" message={t('unverified')} />
      )}
      {suggestions.map((suggestion, index) => (
        <OrderCard key={suggestion.eatenFoodId} suggestion={suggestion} isFirst={index === 0} />
      ))}
      {conflicts.length > 0 && (
        <>
          <SectionHeader title={t('conflicts')} />
          <ConflictList conflicts={conflicts} />
        </>
      )}
      <Text variant="caption" color="secondary" align="center">
        {t('source')}
      </Text>
    </>
  );
}

function Restaurant({ restaurantType }: { restaurantType: RestaurantType }): ReactElement {
  const { t } = useTranslation('eatingOut');
  const format = useFormat();
  const query = useLocalQuery(['restaurantGuide', restaurantType], (context) =>
    loadRestaurantGuide(context, restaurantType),
  );
  const remaining = query.data?.remaining;
  const subtitle =
    remaining &&
    t(remaining.kcal > 0 ? 'remaining' : 'energyReached', {
      kcal: format.quantity(remaining.kcal, 'kcal'),
      protein: format.quantity(Math.max(remaining.proteinG, 0), 'g'),
    });
  return (
    <Screen header={<NavigationHeader title={t(`types.${restaurantType}`)} subtitle={subtitle} />}>
      <QueryView query={query}>{(guide) => (guide ? <OrderList guide={guide} /> : <NoTargetState />)}</QueryView>
    </Screen>
  );
}

export function RestaurantScreen(): ReactElement {
  const parameters = useLocalSearchParams<{ restaurantType: string }>();
  const restaurantType = RESTAURANT_TYPES.find((type) => type === parameters.restaurantType);
  return restaurantType ? <Restaurant restaurantType={restaurantType} /> : <NotFoundScreen />;
}
