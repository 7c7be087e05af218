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

interface TileProps {
  icon: { name: IconName; tone: Tone };
  title: string;
  subtitle: string;
  path: string;
}

const RESTAURANT_ICONS: Record<RestaurantType, TileProps['icon']> = {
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

function Tile({ icon, title, subtitle, path }: TileProps): ReactElement {
  return (
    <Card style={styles.tile} onPress={() => router.push(path)}>
      <IconTile {...icon} />
      <Column gap="none">
        <Text variant="label">{title}</Text>
        <Text variant="caption" color="secondary">
          {subtitle}
        </Text>
      </Column>
    </Card>
  );
}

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
                  <Tile
                    key={restaurantType}
                    icon={RESTAURANT_ICONS[restaurantType]}
                    title={t(`types.${restaurantType}`)}
                    subtitle={t('orderCount', { count: suggestionCount })}
                    path={`/eating-out/${restaurantType}`}
                  />
                ))}
                <Tile
                  icon={{ name: 'search', tone: 'neutral' }}
                  title={t('elsewhere')}
                  subtitle={t('elsewhereHint')}
                  path="/food-search"
                />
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
