import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Card,
  Column,
  IconTile,
  NavigationHeader,
  QueryView,
  Row,
  Screen,
  SectionHeader,
  Text,
  type IconName,
} from '@/components';
import type { RestaurantType } from '@/domain/eatingOut/restaurantOrder';
import { DayProgress } from '@/features/nutrition/DayProgress';
import { NoTargetState } from '@/features/nutrition/NoTargetState';
import { useLocalQuery } from '@/providers/useLocalQuery';
import type { Tone } from '@/theme';
import { loadEatingOutOverview } from './queries';

const RESTAURANT_STYLES: Record<RestaurantType, { name: IconName; tone: Tone }> = {
  daily_special: { name: 'restaurant', tone: 'nutrition' },
  tapas: { name: 'wine', tone: 'recovery' },
  italian: { name: 'pizza', tone: 'effort' },
  asian: { name: 'flower', tone: 'health' },
  japanese: { name: 'fish', tone: 'training' },
  mexican: { name: 'sunny', tone: 'effort' },
  grill: { name: 'flame', tone: 'health' },
  burger: { name: 'fast-food', tone: 'training' },
  indian: { name: 'leaf', tone: 'nutrition' },
  middle_eastern: { name: 'bonfire', tone: 'effort' },
  cafe: { name: 'cafe', tone: 'recovery' },
};

export function EatingOutScreen(): ReactElement {
  const { t } = useTranslation('eatingOut');
  const query = useLocalQuery(['eatingOutOverview'], loadEatingOutOverview);
  return (
    <Screen header={<NavigationHeader title={t('title')} />}>
      <QueryView query={query}>
        {(overview) =>
          overview ? (
            <>
              <Card>
                <DayProgress eaten={overview.eaten} target={overview.target} />
              </Card>
              <SectionHeader title={t('question')} />
              <Row isWrapping gap="md" align="stretch">
                {overview.restaurants.map(({ restaurantType, suggestionCount }) => (
                  <Card
                    key={restaurantType}
                    style={styles.tile}
                    onPress={() => router.push(`/eating-out/${restaurantType}`)}
                  >
                    <IconTile {...RESTAURANT_STYLES[restaurantType]} />
                    <Column gap="none">
                      <Text variant="label">{t(`types.${restaurantType}`)}</Text>
                      <Text variant="caption" color="secondary">
                        {t('orderCount', { count: suggestionCount })}
                      </Text>
                    </Column>
                  </Card>
                ))}
              </Row>
            </>
          ) : (
            <NoTargetState />
          )
        }
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({ tile: { flexBasis: '40%', flexGrow: 1 } });
