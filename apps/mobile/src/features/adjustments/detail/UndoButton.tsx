import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Adjustment } from '@/api/schema.gen';
import { Button, ConfirmSheet } from '@/components';
import { openCheckIn } from '@/features/plan/navigation';
import { deletePainReport, undoSwap } from '@/features/training/commands';
import { useCommand } from '@/providers/useCommand';

const UNDO_COMMANDS = { painReport: deletePainReport, exerciseSwap: undoSwap };

function DeleteCauseButton({ entityType, id }: { entityType: keyof typeof UNDO_COMMANDS; id: string }): ReactElement {
  const { t } = useTranslation('adjustments');
  const undoing = useCommand(UNDO_COMMANDS[entityType]);
  const [isConfirming, setIsConfirming] = useState(false);
  const label = t(`undo.${entityType}.action`);
  return (
    <>
      <Button variant="surface" icon="arrow-undo" label={label} onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmSheet
          title={t(`undo.${entityType}.title`)}
          message={t(`undo.${entityType}.message`)}
          confirmLabel={label}
          onConfirm={() => undoing.run(id, () => setIsConfirming(false))}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

/** Corrects the pain rating or the lasting swap that caused `adjustment`. Renders nothing for other entries. */
export function UndoButton({ adjustment }: { adjustment: Adjustment }): ReactElement | null {
  const { t } = useTranslation('plan');
  const { explanation, triggerData } = adjustment;
  const cause = triggerData.sources.find(({ role }) => role === 'cause');
  if (!cause) return null;

  // A swap for one session is frozen in that session's log, where the player's Swap button reverts it.
  if (explanation.code === 'exercise_swapped' && explanation.parameters.scope === 'from_now_on') {
    return <DeleteCauseButton entityType="exerciseSwap" id={cause.id} />;
  }
  if (explanation.code !== 'pain_swap') return null;
  const { sessionId } = cause.values;
  return typeof sessionId === 'string' ? (
    <Button variant="surface" icon="pencil" label={t('session.editCheckIn')} onPress={() => openCheckIn(sessionId)} />
  ) : (
    <DeleteCauseButton entityType="painReport" id={cause.id} />
  );
}
