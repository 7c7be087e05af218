import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { radius } from '@/theme';

export function PhotoImage({ jpegBase64, isLarge }: { jpegBase64: string; isLarge?: boolean }): ReactElement {
  const { t } = useTranslation('scanner');
  return (
    <Image
      source={{ uri: `data:image/jpeg;base64,${jpegBase64}` }}
      accessibilityLabel={t('photo.image')}
      // A copy in the disk cache would survive the deletion of the account.
      cachePolicy="none"
      style={{ aspectRatio: isLarge ? 1.15 : 16 / 9, borderRadius: radius.card }}
    />
  );
}
