import { Redirect, router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import type { DishCandidate } from '@/api/schema.gen';
import {
  Button,
  Card,
  ListCard,
  ListRow,
  navigateBack,
  NavigationHeader,
  PageTitle,
  Pill,
  QueryView,
  Screen,
  Text,
} from '@/components';
import { decideRecognitionStep } from '@/domain/scanner/recognition';
import { NotFoundScreen } from '@/features/shell/NotFoundScreen';
import { useFormat } from '@/i18n/useFormat';
import { useCommand } from '@/providers/useCommand';
import { useLocalQuery } from '@/providers/useLocalQuery';
import { useIsOnline } from '@/services/useIsOnline';
import { useTheme } from '@/theme';
import { requeuePhoto, saveScan } from './commands';
import { DeleteScanButton } from './DeleteScanButton';
import { PhotoImage } from './PhotoImage';
import { isWaitingForServer, type ScanPhoto } from './photos';
import { loadPhotoView } from './queries';
import { getFoodName } from './scannedFood';
import { SearchButton } from './SearchButton';

type PhotoState = Exclude<ScanPhoto['status'], 'recognized'> | 'offline' | 'choose' | 'unrecognized';

export function getPhotoState(photo: ScanPhoto, isOnline: boolean): PhotoState {
  if (photo.status === 'recognized') {
    return decideRecognitionStep(photo.candidates) === 'search' ? 'unrecognized' : 'choose';
  }
  return isWaitingForServer(photo) && !isOnline ? 'offline' : photo.status;
}

function CandidateList({ photo, onChosen }: { photo: ScanPhoto; onChosen: () => void }): ReactElement {
  const { t } = useTranslation('scanner');
  const format = useFormat();
  const save = useCommand(saveScan);
  const describeServing = (dish: DishCandidate): string =>
    t('photo.serving', {
      kcal: format.quantity(dish.kcalPerServing, 'kcal'),
      grams: format.quantity(dish.servingG, 'g'),
    });
  return (
    <ListCard>
      {photo.candidates.map((dish, index) => (
        <ListRow
          key={dish.label}
          title={format.text(getFoodName({ dish }))}
          subtitle={describeServing(dish)}
          icon="restaurant"
          tone="nutrition"
          trailing={
            <Pill
              label={t('photo.confidence', { percent: Math.round(dish.confidence * 100) })}
              tone={index === 0 ? 'nutrition' : 'neutral'}
            />
          }
          onPress={() => save.run({ id: photo.id, food: { dish } }, onChosen)}
        />
      ))}
    </ListCard>
  );
}

/** Follows a photo through the queue. With `isCorrection`, it offers the candidates of a photo that has a result. */
export function PhotoScreen(): ReactElement {
  const { t } = useTranslation(['scanner', 'common']);
  const { colors } = useTheme();
  const { photoId, isCorrection } = useLocalSearchParams<{ photoId: string; isCorrection?: string }>();
  const isOnline = useIsOnline();
  const query = useLocalQuery(['photoView', photoId], (context) => loadPhotoView(context, photoId));
  const requeue = useCommand(requeuePhoto);

  if (query.data === null) return <NotFoundScreen />;
  if (query.data?.hasScan && !isCorrection) return <Redirect href={`/scanner/result/${photoId}`} />;
  const state = query.data && getPhotoState(query.data.photo, isOnline);

  return (
    <Screen
      header={<NavigationHeader title={t('modes.photo')} action={!isCorrection && <DeleteScanButton id={photoId} />} />}
      footer={
        <>
          <SearchButton variant={state === 'choose' || state === 'queued' ? 'surface' : 'primary'} />
          {(state === 'delayed' || state === 'unavailable') && (
            <Button label={t('common:retry')} variant="text" onPress={() => requeue.run(photoId)} />
          )}
          {(state === 'unrecognized' || state === 'unreadable') && (
            <Button label={t('photo.retake')} variant="text" onPress={() => router.dismissTo('/scanner')} />
          )}
        </>
      }
    >
      <QueryView query={query}>
        {(view) =>
          view &&
          state && (
            <>
              {view.jpegBase64 && <PhotoImage jpegBase64={view.jpegBase64} isLarge={state !== 'choose'} />}
              <PageTitle title={t(`photo.states.${state}.title`)} subtitle={t(`photo.states.${state}.message`)} />
              {state === 'choose' && (
                <CandidateList photo={view.photo} onChosen={() => isCorrection && navigateBack()} />
              )}
              {state === 'queued' && (
                <Card>
                  <ActivityIndicator aria-label={t('common:loading')} color={colors.primary} />
                  <Text variant="caption" color="secondary" align="center">
                    {t('photo.privacy')}
                  </Text>
                </Card>
              )}
            </>
          )
        }
      </QueryView>
    </Screen>
  );
}
