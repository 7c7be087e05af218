import type { ReactElement } from 'react';

import type { LoggedSet } from '@/api/schema.gen';
import { ListRow } from '@/components';
import type { PlanSession } from '@/domain/adaptation/planView';
import { describePerformedSets } from '@/features/training/describePerformedSets';
import { useTrainingText } from '@/features/training/trainingText';
import { useFormat } from '@/i18n/useFormat';
import { useToday } from '@/services/useNow';

import { DayLabel } from './DayLabel';
import { openSession } from './navigation';
import { hasStatusPill, SessionStatusPill } from './SessionStatusPill';

export function SessionRow({
  session,
  sets = [],
}: {
  session: PlanSession;
  sets?: readonly LoggedSet[];
}): ReactElement {
  const format = useFormat();
  const text = useTrainingText();
  const today = useToday();
  const { prescription } = session;

  return (
    <ListRow
      testID={`session-${session.originalDate}`}
      leading={<DayLabel date={session.date} />}
      title={text.sessionTitle(prescription)}
      subtitle={
        sets.length > 0
          ? describePerformedSets(format, prescription, sets)
          : text.sessionSummary(prescription, { isShort: true })
      }
      trailing={hasStatusPill(session, today) ? <SessionStatusPill session={session} /> : undefined}
      onPress={() => openSession(session.id)}
    />
  );
}
