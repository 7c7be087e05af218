import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ChipGroup, Row } from '@/components';
import { listMoveDates } from '@/domain/adaptation/moveDates';
import type { PlanSession, PlanView } from '@/domain/adaptation/planView';
import { MAX_MOVE_DAY_COUNT } from '@/domain/adaptation/thresholds';
import type { CalendarDate } from '@/domain/calendar';
import { openPlayer } from '@/features/plan/navigation';
import { PreviewSheet } from '@/features/plan/PreviewSheet';
import {
  keepPlannedSession,
  moveSession,
  restoreSession,
  skipSession,
  startSession,
} from '@/features/training/commands';
import { useFormat } from '@/i18n/useFormat';
import { useCommand } from '@/providers/useCommand';
import { useToday } from '@/services/useNow';
import { showToast } from '@/store/toastStore';

import { StartTodaySheet } from './StartTodaySheet';

const FLEXIBLE = { flex: 1 };

/** What can be done with a planned, missed or skipped session of the active plan. */
export function SessionActions({ plan, session }: { plan: PlanView; session: PlanSession }): ReactElement {
  const { t } = useTranslation('plan');
  const today = useToday();
  const start = useCommand(startSession);
  const restore = useCommand(restoreSession);
  const keepPlanned = useCommand(keepPlannedSession);
  const [openSheet, setOpenSheet] = useState<'start' | 'move' | 'skip' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  if (session.status === 'skipped') {
    return (
      <Button label={t('session.restore')} isLoading={restore.isRunning} onPress={() => restore.run(session.id)} />
    );
  }

  const moveDates = listMoveDates(plan, session, today);
  const [firstMoveDate] = moveDates;
  const isMissed = session.status === 'missed';
  const canMoveToToday = !plan.currentPause && (isMissed ? moveDates.length > 0 : session.id === plan.nextSession?.id);

  return (
    <>
      {session.date === today ? (
        <Button
          icon="play"
          label={t('session.start')}
          isLoading={start.isRunning}
          onPress={() => start.run(session.id, () => openPlayer(session.id))}
        />
      ) : (
        canMoveToToday && (
          <Button
            icon="play"
            label={t(isMissed ? 'session.startLate' : 'session.startEarly')}
            onPress={() => setOpenSheet('start')}
          />
        )
      )}
      {session.readinessApplied === 0 && (
        <Button variant="surface" label={t('session.keepPlanned')} onPress={() => keepPlanned.run(session.id)} />
      )}
      <Row>
        {firstMoveDate && (
          <Button
            variant="surface"
            icon="calendar-outline"
            label={t('session.move')}
            style={FLEXIBLE}
            onPress={() => setOpenSheet('move')}
          />
        )}
        <Button
          variant="surface"
          icon="play-skip-forward-outline"
          label={t('session.skip')}
          style={FLEXIBLE}
          onPress={() => setOpenSheet('skip')}
        />
      </Row>

      {openSheet === 'start' && <StartTodaySheet sessionId={session.id} onClose={closeSheet} />}
      {openSheet === 'move' && firstMoveDate && (
        <MoveSheet
          session={session}
          dates={moveDates}
          initialDate={moveDates.find((date) => date > session.date) ?? firstMoveDate}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'skip' && (
        <PreviewSheet
          title={t('session.skipTitle')}
          message={t('session.skipMessage')}
          confirmLabel={t('session.skipConfirm')}
          command={skipSession}
          input={session.id}
          onConfirmed={() => showToast({ message: t('session.skipped') })}
          onClose={closeSheet}
        />
      )}
    </>
  );
}

interface MoveSheetProps {
  session: PlanSession;
  dates: readonly CalendarDate[];
  initialDate: CalendarDate;
  onClose: () => void;
}

function MoveSheet({ session, dates, initialDate, onClose }: MoveSheetProps): ReactElement {
  const { t } = useTranslation('plan');
  const format = useFormat();
  const [date, setDate] = useState(initialDate);
  return (
    <PreviewSheet
      title={t('session.moveTitle')}
      message={t('session.moveMessage', { dayCount: MAX_MOVE_DAY_COUNT })}
      confirmLabel={t('session.moveConfirm')}
      command={moveSession}
      input={{ sessionId: session.id, date }}
      onConfirmed={() => showToast({ message: t('session.moved') })}
      onClose={onClose}
    >
      <ChipGroup
        isSingleChoice
        options={dates.map((value) => ({ value, label: format.date(value, 'medium') }))}
        selectedValues={[date]}
        onSelect={setDate}
      />
    </PreviewSheet>
  );
}
