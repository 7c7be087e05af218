import { router, type ErrorBoundaryProps } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, Screen } from '@/components';
import { useServices } from '@/services/services';

/** Replaces a screen that threw while rendering. Each set is stored as it is logged, so none is lost. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const { crashReporter } = useServices();
  useEffect(() => crashReporter.reportError(error), [crashReporter, error]);

  function returnToToday(): void {
    router.dismissTo('/today');
    void retry();
  }

  return (
    <Screen
      footer={
        <>
          <Button label={t('common:retry')} onPress={() => void retry()} />
          <Button label={t('common:notFound.action')} variant="surface" onPress={returnToToday} />
        </>
      }
    >
      <EmptyState icon="construct" tone="effort" title={t('crash.title')} message={t('crash.message')} />
    </Screen>
  );
}
