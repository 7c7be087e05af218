import { useMutation } from '@tanstack/react-query';
import isEqual from 'fast-deep-equal';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { CommandContext } from '@/database';
import { showToast } from '@/store/toastStore';
import { useCommandContext } from './DatabaseProvider';
import { useErrorReporter } from './useErrorReporter';

export const DOUBLE_TAP_MILLISECONDS = 500;

interface Command<Input, Result> {
  /** Runs the command, and then `onSuccess`. A failure shows a toast. A double tap with equal input runs once. */
  run: (input: Input, onSuccess?: (result: Result) => void) => void;
  isRunning: boolean;
}

export function useCommand<Result, Input = void>(
  command: (context: CommandContext, input: Input) => Promise<Result>,
): Command<Input, Result> {
  const { t } = useTranslation();
  const context = useCommandContext();
  const reportError = useErrorReporter();
  const lastRunRef = useRef<{ input: Input; ignoreUntil: number } | null>(null);
  const mutation = useMutation({ mutationFn: (input: Input) => command(context, input) });

  function run(input: Input, onSuccess?: (result: Result) => void): void {
    const lastRun = lastRunRef.current;
    if (lastRun && performance.now() < lastRun.ignoreUntil && isEqual(lastRun.input, input)) return;
    const currentRun = { input, ignoreUntil: Infinity };
    lastRunRef.current = currentRun;
    mutation.mutateAsync(input).then(
      (result) => {
        currentRun.ignoreUntil = performance.now() + DOUBLE_TAP_MILLISECONDS;
        onSuccess?.(result);
      },
      (error: unknown) => {
        currentRun.ignoreUntil = 0;
        reportError(error);
        showToast({ message: t('saveError'), isError: true });
      },
    );
  }

  return { run, isRunning: mutation.isPending };
}
