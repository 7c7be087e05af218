import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScanResult } from '@/api/schema.gen';
import {
  Column,
  EmptyState,
  ListCard,
  ListRow,
  NavigationHeader,
  Pill,
  QueryView,
  Screen,
  SectionHeader,
  useContentPadding,
} from '@/components';
import { toCalendarDate, type CalendarDate } from '@/domain/calendar';
import { groupBy } from '@/domain/collections';
import { useFormat } from '@/i18n/useFormat';
import { useLocalQuery } from '@/providers/useLocalQuery';
import { useIsOnline } from '@/services/useIsOnline';
import { useToday } from '@/services/useNow';
import { spacing } from '@/theme';
import type { ScanPhoto } from './photos';
import { getPhotoState } from './PhotoScreen';
import { loadScanHistory } from './queries';
import { getFoodName, toScannedFood } from './scannedFood';
import { VERDICT_STYLES } from './verdictDisplay';

function PhotoSection({ photos }: { photos: ScanPhoto[] }): ReactElement {
  const { t } = useTranslation('scanner');
  const format = useFormat();
  const isOnline = useIsOnline();
  return (
    <Column style={{ paddingBottom: spacing.md }}>
      <SectionHeader title={t('history.photos')} />
      <ListCard>
        {photos.map((photo) => (
          <ListRow
            key={photo.id}
            icon="image"
            title={t(`photo.states.${getPhotoState(photo, isOnline)}.title`)}
            subtitle={`${format.date(toCalendarDate(new Date(photo.createdAt)), 'medium')} · ${format.time(photo.createdAt)}`}
            onPress={() => router.push(`/scanner/photo/${photo.id}`)}
          />
        ))}
      </ListCard>
    </Column>
  );
}

function DaySection({ date, scans }: { date: CalendarDate; scans: ScanResult[] }): ReactElement {
  const { t } = useTranslation(['scanner', 'common']);
  const format = useFormat();
  const today = useToday();
  return (
    <Column style={{ paddingBottom: spacing.md }}>
      <SectionHeader title={date === today ? t('common:today') : format.date(date, 'full')} />
      <ListCard>
        {scans.map((scan) => (
          <ListRow
            key={scan.id}
            icon={scan.mode === 'photo' ? 'restaurant' : 'barcode-outline'}
            tone={VERDICT_STYLES[scan.verdict].tone}
            title={format.text(getFoodName(toScannedFood(scan)))}
            subtitle={[
              format.time(scan.createdAt),
              ...(scan.macros ? [format.quantity(scan.macros.kcal, 'kcal')] : []),
            ].join(' · ')}
            trailing={<Pill label={t(`verdicts.${scan.verdict}`)} tone={VERDICT_STYLES[scan.verdict].tone} />}
            onPress={() => router.push(`/scanner/result/${scan.id}`)}
          />
        ))}
      </ListCard>
    </Column>
  );
}

export function ScanHistoryScreen(): ReactElement {
  const { t } = useTranslation('scanner');
  const query = useLocalQuery(['scanHistory'], loadScanHistory);
  const padding = useContentPadding();
  const hasEntries = Boolean(query.data && query.data.photos.length + query.data.scans.length > 0);
  return (
    <Screen header={<NavigationHeader title={t('history.title')} />} isScrollable={!hasEntries}>
      <QueryView query={query}>
        {({ photos, scans }) =>
          hasEntries ? (
            <FlashList
              data={[...groupBy(scans, (scan) => scan.date)]}
              keyExtractor={([date]) => date}
              renderItem={({ item: [date, dayScans] }) => <DaySection date={date} scans={dayScans} />}
              ListHeaderComponent={photos.length > 0 ? <PhotoSection photos={photos} /> : null}
              contentContainerStyle={padding}
            />
          ) : (
            <EmptyState
              icon="scan-outline"
              tone="nutrition"
              title={t('history.emptyTitle')}
              message={t('history.emptyMessage')}
              action={{ label: t('title'), onPress: () => router.dismissTo('/scanner') }}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
