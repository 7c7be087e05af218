import { useMutation } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '@/api/ApiError';
import { Button, EmptyState, NavigationHeader, Screen, Skeleton } from '@/components';
import { createRandomId } from '@/domain/recordId';
import { normalizeBarcode } from '@/domain/scanner/barcode';
import { NotFoundScreen } from '@/features/shell/NotFoundScreen';
import { useCommandContext } from '@/providers/DatabaseProvider';
import { useApi } from '@/providers/useApi';
import { useIsOnline } from '@/services/useIsOnline';
import { scanBarcode } from './commands';
import { LabelForm } from './LabelScreen';
import { SearchButton } from './SearchButton';

function ProductLookup({ barcode }: { barcode: string }): ReactElement {
  const { t } = useTranslation(['scanner', 'common']);
  const context = useCommandContext();
  const api = useApi();
  const isOnline = useIsOnline();
  const [scanId] = useState(createRandomId);
  const {
    mutate: lookUp,
    data: scan,
    error,
  } = useMutation({
    mutationFn: () => scanBarcode(context, api, { scanId, barcode }),
  });
  const isUnknown = scan === null;

  // A returning connection repeats the lookup, but never under a form that the user is filling in.
  useEffect(() => {
    if (!isUnknown) lookUp();
  }, [isOnline, isUnknown, lookUp]);

  useEffect(() => {
    if (scan) router.replace(`/scanner/result/${scan.id}`);
  }, [scan]);

  if (isUnknown) return <LabelForm barcode={barcode} isUnknownToServer />;
  const cause = hasErrorCode(error, 'offline') ? 'offline' : 'unreachable';
  return (
    <Screen
      header={<NavigationHeader title={t('lookup.title')} subtitle={barcode} />}
      footer={
        !scan && (
          <>
            <Button
              label={t('lookup.enterLabel')}
              variant={error ? 'primary' : 'surface'}
              onPress={() => router.replace(`/scanner/label/${barcode}`)}
            />
            {error && <SearchButton variant="surface" />}
            {error && cause === 'unreachable' && (
              <Button label={t('common:retry')} variant="text" onPress={() => lookUp()} />
            )}
          </>
        )
      }
    >
      {error ? (
        <EmptyState
          icon="cloud-offline-outline"
          tone="neutral"
          title={t(`lookup.${cause}Title`)}
          message={t(`lookup.${cause}Message`)}
        />
      ) : (
        <Skeleton />
      )}
    </Screen>
  );
}

export function ProductLookupScreen(): ReactElement {
  const barcode = normalizeBarcode(useLocalSearchParams<{ barcode: string }>().barcode, 'unknown');
  return barcode ? <ProductLookup key={barcode} barcode={barcode} /> : <NotFoundScreen />;
}
