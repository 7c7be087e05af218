import { router } from 'expo-router';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components';

/** The way out of every scanner state that names no food. */
export function SearchButton({ variant }: Pick<ComponentProps<typeof Button>, 'variant'>): ReactElement {
  const { t } = useTranslation('scanner');
  return <Button label={t('search')} icon="search" variant={variant} onPress={() => router.push('/food-search')} />;
}
