import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Column, ErrorState, Notice, Sheet, Skeleton } from '@/components';
import type { CommandContext } from '@/database';
import { previewCommand } from '@/features/training/previewCommand';
import { TrainingError } from '@/features/training/TrainingError';
import { useCommandContext } from '@/providers/DatabaseProvider';
import { useCommand } from '@/providers/useCommand';

import { type PlanComparison, SessionChanges } from './SessionChanges';

interface PreviewSheetProps<Input, Result> {
  title: string;
  message: string;
  confirmLabel: string;
  command: (context: CommandContext, input: Input) => Promise<Result>;
  input: Input;
  /** Shows the effect. The default lists the sessions that change. */
  Effect?: (comparison: PlanComparison) => ReactElement;
  /** Called after `onClose`, once the command has run. */
  onConfirmed: (result: Result) => void;
  onClose: () => void;
  /** Controls that change `input`, shown above the effect. */
  children?: ReactNode;
}

/** Shows what `command` would do to the plan, from a dry run of that command, and runs it once confirmed. */
export function PreviewSheet<Input, Result>({
  title,
  message,
  confirmLabel,
  command,
  input,
  Effect = SessionChanges,
  onConfirmed,
  onClose,
  children,
}: PreviewSheetProps<Input, Result>): ReactElement {
  const { t } = useTranslation(['plan', 'common']);
  const context = useCommandContext();
  const confirm = useCommand(command);
  const preview = useQuery({
    queryKey: ['commandPreview', title, input],
    queryFn: () => previewCommand(context, (dryRunContext) => command(dryRunContext, input)),
    placeholderData: keepPreviousData,
    structuralSharing: false,
  });

  function renderEffect(): ReactElement {
    if (preview.error instanceof TrainingError)
      return <Notice icon="warning" tone="effort" message={t('preview.refused')} />;
    if (preview.isError) return <ErrorState onRetry={() => void preview.refetch()} />;
    const { planBefore, planAfter } = preview.data ?? {};
    return planBefore && planAfter ? <Effect before={planBefore} after={planAfter} /> : <Skeleton heights={[72]} />;
  }

  function runCommand(): void {
    confirm.run(input, (result) => {
      onClose();
      onConfirmed(result);
    });
  }

  return (
    <Sheet title={title} subtitle={message} onClose={onClose}>
      {children}
      {renderEffect()}
      <Column gap="sm">
        <Button label={confirmLabel} disabled={!preview.isSuccess} isLoading={confirm.isRunning} onPress={runCommand} />
        <Button label={t('common:cancel')} variant="secondary" onPress={onClose} />
      </Column>
    </Sheet>
  );
}
