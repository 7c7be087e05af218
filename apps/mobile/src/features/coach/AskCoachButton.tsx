import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components';
import { useCommand } from '@/providers/useCommand';
import { askQuestion } from './commands';

/** Asks the coach to explain a log entry, and opens the chat. */
export function AskCoachButton({ adjustmentId }: { adjustmentId: string }): ReactElement {
  const { t } = useTranslation('coach');
  const ask = useCommand(askQuestion);
  return (
    <Button
      label={t('askAboutEntry')}
      icon="chatbubble-ellipses-outline"
      variant="surface"
      onPress={() => ask.run({ text: t('entryQuestion'), adjustmentId }, () => router.dismissTo('/coach'))}
    />
  );
}
