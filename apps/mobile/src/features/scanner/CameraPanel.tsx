import { router, useFocusEffect, useIsFocused } from 'expo-router';
import { useCallback, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Column,
  IconButton,
  Notice,
  playSelectionHaptic,
  playSuccessHaptic,
  Row,
  SegmentedControl,
  useContentPadding,
} from '@/components';
import { normalizeBarcode, type BarcodeSymbology } from '@/domain/scanner/barcode';
import { useCommand } from '@/providers/useCommand';
import { useLocalQuery } from '@/providers/useLocalQuery';
import type { CameraHandle } from '@/services/camera';
import { useServices } from '@/services/services';
import { useIsOnline } from '@/services/useIsOnline';
import { showToast } from '@/store/toastStore';
import { queuePhoto } from './commands';
import { loadUnresolvedPhotos } from './queries';
import { Viewfinder, type ScanMode } from './Viewfinder';

interface CameraPanelProps {
  /** Ignores barcodes, such as while the user types one. */
  isPaused: boolean;
  onBarcode: (barcode: string) => void;
  onTypeBarcode: () => void;
  onCameraError: () => void;
}

export function CameraPanel({ isPaused, onBarcode, onTypeBarcode, onCameraError }: CameraPanelProps): ReactElement {
  const { t } = useTranslation('scanner');
  const { camera, crashReporter } = useServices();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const [mode, setMode] = useState<ScanMode>('barcode');
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [isReady, setIsReady] = useState(false);
  const [isCapturing, setIsCapturing] = useState(false);
  const cameraRef = useRef<CameraHandle>(null);
  // The camera reports a barcode for every frame, faster than the next screen opens.
  const hasResultRef = useRef(false);
  const queue = useCommand(queuePhoto);
  const photoCount = useLocalQuery(['unresolvedPhotos'], ({ reader }) => loadUnresolvedPhotos(reader)).data?.length;

  useFocusEffect(
    useCallback(() => {
      hasResultRef.current = false;
      return () => {
        setIsReady(false);
        setIsTorchOn(false);
      };
    }, []),
  );

  function handleBarcode(code: string, symbology: BarcodeSymbology): void {
    const barcode = normalizeBarcode(code, symbology);
    if (!barcode || hasResultRef.current) return;
    hasResultRef.current = true;
    playSuccessHaptic();
    onBarcode(barcode);
  }

  async function takePhoto(): Promise<void> {
    playSelectionHaptic();
    setIsCapturing(true);
    try {
      const jpegBase64 = await cameraRef.current?.takePhoto();
      if (jpegBase64) queue.run(jpegBase64, (photoId) => router.push(`/scanner/photo/${photoId}`));
    } catch (error) {
      crashReporter.reportError(error);
      showToast({ message: t('camera.captureError'), isError: true });
    } finally {
      setIsCapturing(false);
    }
  }

  return (
    <Column isFlexible style={useContentPadding()}>
      {photoCount ? (
        <Notice
          icon="images-outline"
          message={t('camera.unresolvedPhotos', { count: photoCount })}
          action={{ label: t('camera.openPhotos'), onPress: () => router.push('/scanner/history') }}
        />
      ) : null}
      <Viewfinder
        mode={mode}
        hint={t(`camera.${isOnline ? 'hints' : 'offlineHints'}.${mode}`)}
        isTorchOn={isTorchOn}
        onToggleTorch={() => setIsTorchOn(!isTorchOn)}
      >
        {isFocused && (
          <camera.Preview
            ref={cameraRef}
            isTorchOn={isTorchOn}
            onBarcode={mode === 'barcode' && !isPaused ? handleBarcode : undefined}
            onReady={() => setIsReady(true)}
            onError={onCameraError}
          />
        )}
      </Viewfinder>
      <SegmentedControl
        label={t('camera.mode')}
        options={[
          { value: 'barcode', label: t('modes.barcode') },
          { value: 'photo', label: t('modes.photo') },
        ]}
        value={mode}
        onChange={setMode}
      />
      <Row>
        <Column isFlexible>
          {mode === 'photo' ? (
            <Button
              label={t('camera.takePhoto')}
              icon="camera"
              disabled={!isReady}
              isLoading={isCapturing || queue.isRunning}
              onPress={() => void takePhoto()}
            />
          ) : (
            <Button label={t('entry.open')} icon="keypad-outline" variant="surface" onPress={onTypeBarcode} />
          )}
        </Column>
        <IconButton icon="search" label={t('search')} onPress={() => router.push('/food-search')} />
      </Row>
    </Column>
  );
}
