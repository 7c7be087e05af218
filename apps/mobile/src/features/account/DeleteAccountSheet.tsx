import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Column, Icon, Notice, OfflineNotice, Row, Sheet, SwitchRow, Text } from '@/components';
import { useApi } from '@/providers/useApi';
import { useIsOnline } from '@/services/useIsOnline';
import { deleteAccount } from './accountActions';

const DELETED_ITEMS = [
  { key: 'training', icon: 'barbell' },
  { key: 'nutrition', icon: 'restaurant' },
  { key: 'health', icon: 'heart' },
] as const;

export function DeleteAccountSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation('account');
  const api = useApi();
  const isOnline = useIsOnline();
  // Without this step, a double tap on the row behind the sheet could land on the button.
  const [isConfirmed, setIsConfirmed] = useState(false);
  const deletion = useMutation({ mutationFn: () => deleteAccount(api) });

  return (
    <Sheet title={t('delete.title')} subtitle={t('delete.message')} onClose={onClose}>
      {DELETED_ITEMS.map(({ key, icon }) => (
        <Row key={key} gap="md">
          <Icon name={icon} color="health" />
          <Text isFlexible>{t(`delete.items.${key}`)}</Text>
        </Row>
      ))}
      <SwitchRow title={t('delete.acknowledgement')} value={isConfirmed} onChange={setIsConfirmed} />
      <OfflineNotice message={t('delete.offline')} />
      {isOnline && deletion.isError && <Notice icon="alert-circle" tone="health" message={t('delete.error')} />}
      <Column gap="sm">
        <Button
          label={t('delete.confirm')}
          variant="danger"
          disabled={!isOnline || !isConfirmed}
          isLoading={deletion.isPending}
          onPress={() => deletion.mutate()}
        />
        {/* A request under way cannot be taken back. */}
        <Button label={t('delete.cancel')} variant="secondary" disabled={deletion.isPending} onPress={onClose} />
      </Column>
    </Sheet>
  );
}
