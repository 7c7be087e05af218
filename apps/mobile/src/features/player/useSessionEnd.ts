import type { CommandContext } from '@/database';
import { discardSession, finishSession } from '@/features/training/commands';
import { useCommand } from '@/providers/useCommand';
import { useServices } from '@/services/services';
import { cancelSegmentAlerts } from './segmentAlerts';
import { clearPlayerState } from './playerState';
import { COUNTDOWN_NOTIFICATION_ID } from './useCountdownAlert';

/** `finish` leads to the check-in, and `discard` returns a session without performed sets to the plan. */
export type SessionEnding = 'finish' | 'discard';

async function endSession(context: CommandContext, input: { sessionId: string; ending: SessionEnding }): Promise<void> {
  await (input.ending === 'finish' ? finishSession : discardSession)(context, input.sessionId);
  await clearPlayerState(context, input.sessionId);
}

/** Returns a function that ends the session, cancels its alerts and then calls `onEnded`. */
export function useSessionEnd(
  sessionId: string,
  onEnded: (ending: SessionEnding) => void,
): (ending: SessionEnding) => void {
  const { notifications } = useServices();
  const command = useCommand(endSession);
  return (ending) =>
    command.run({ sessionId, ending }, () => {
      void notifications.cancel(COUNTDOWN_NOTIFICATION_ID);
      void cancelSegmentAlerts(notifications);
      onEnded(ending);
    });
}
