import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { LoggedSet } from '@/api/schema.gen';
import { ListRow } from '@/components';
import type { PlanSession } from '@/domain/adaptation/planView';
import { sumLiftedKilograms } from '@/domain/progress/trainingStatistics';
import { joinDetails, useTrainingText } from '@/features/training/trainingText';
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
  const { t } = useTranslation(['plan', 'training']);
  const format = useFormat();
  const text = useTrainingText();
  const today = useToday();
  const { prescription } = session;

  function describePerformedSets(): string {
    const run = sets.find(({ exerciseId }) => exerciseId === prescription.endurance?.exerciseId);
    const setCount = sets.length - (run ? 1 : 0);
    const kilograms = sumLiftedKilograms(sets);
    return joinDetails(
      run && text.loggedSet(run),
      setCount > 0 && t('training:setCount', { count: setCount }),
      !run && kilograms > 0 && t('row.lifted', { weight: format.weight({ value: kilograms, unit: 'kg' }, 0) }),
    );
  }

  return (
    <ListRow
      testID={`session-${session.originalDate}`}
      leading={<DayLabel date={session.date} />}
      title={text.sessionTitle(prescription)}
      subtitle={sets.length > 0 ? describePerformedSets() : text.sessionSummary(prescription, { isShort: true })}
      trailing={hasStatusPill(session, today) ? <SessionStatusPill session={session} /> : undefined}
      onPress={() => openSession(session.id)}
    />
  );
}
