import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, IconButton, NavigationHeader, Screen, Skeleton } from '@/components';
import { BarcodeEntrySheet } from './BarcodeEntrySheet';
import { CameraPanel } from './CameraPanel';
import { SearchButton } from './SearchButton';
import { useCameraPermission } from './useCameraPermission';

const BLOCKED_ICONS = {
  undetermined: 'scan-outline',
  denied: 'videocam-off-outline',
  failed: 'alert-circle-outline',
} as const;

export function ScannerScreen(): ReactElement {
  const { t } = useTranslation('scanner');
  const { permission, requestAccess } = useCameraPermission();
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const [isTyping, setIsTyping] = useState(false);
  const state = hasCameraFailed ? 'failed' : permission;

  function openProduct(barcode: string): void {
    setIsTyping(false);
    router.push(`/scanner/product/${barcode}`);
  }

  const header = (
    <NavigationHeader
      title={t('title')}
      action={
        <IconButton icon="time-outline" label={t('history.title')} onPress={() => router.push('/scanner/history')} />
      }
    />
  );
  const sheet = isTyping && <BarcodeEntrySheet onSubmit={openProduct} onClose={() => setIsTyping(false)} />;

  if (state === 'granted' || state === null) {
    return (
      <Screen header={header} isScrollable={state === null}>
        {state === null ? (
          <Skeleton heights={[420]} />
        ) : (
          <CameraPanel
            isPaused={isTyping}
            onBarcode={openProduct}
            onTypeBarcode={() => setIsTyping(true)}
            onCameraError={() => setHasCameraFailed(true)}
          />
        )}
        {sheet}
      </Screen>
    );
  }
  return (
    <Screen
      header={header}
      footer={
        <>
          <Button
            label={t(`access.${state}.action`)}
            onPress={() => (hasCameraFailed ? setHasCameraFailed(false) : void requestAccess())}
          />
          <SearchButton variant="surface" />
          <Button label={t('entry.open')} variant="text" onPress={() => setIsTyping(true)} />
        </>
      }
    >
      <EmptyState
        icon={BLOCKED_ICONS[state]}
        tone={state === 'undetermined' ? 'nutrition' : 'effort'}
        title={t(`access.${state}.title`)}
        message={t(`access.${state}.message`)}
      />
      {sheet}
    </Screen>
  );
}
