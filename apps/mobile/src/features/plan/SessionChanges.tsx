import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, DividedList, Text } from '@/components';
import type { PlanSession, PlanView } from '@/domain/adaptation/planView';
import { joinDetails, useTrainingText } from '@/features/training/trainingText';
import { useFormat } from '@/i18n/useFormat';

import { type Change, ChangeRow } from './ChangeRow';

const MAX_ROW_COUNT = 4;

export interface PlanComparison {
  before: PlanView;
  after: PlanView;
}

/** Lists the sessions whose date, status or size differs between two plans. */
export function SessionChanges({ before, after }: PlanComparison): ReactElement {
  const { t } = useTranslation(['plan', 'training']);
  const format = useFormat();
  const text = useTrainingText();

  function describeChange(earlier: PlanSession, later: PlanSession): Change | null {
    const title = text.sessionTitle(later.prescription);
    const compare = (label: string, describe: (session: PlanSession) => string): Change | null =>
      describe(earlier) === describe(later) ? null : { label, before: describe(earlier), after: describe(later) };
    const datedTitle = joinDetails(format.date(later.date, 'medium'), title);
    return (
      compare(title, ({ date }) => format.date(date, 'medium')) ??
      compare(datedTitle, ({ status }) => t(`training:status.${status}`)) ??
      compare(datedTitle, ({ prescription }) => text.sessionSummary(prescription, { isShort: true }))
    );
  }

  const earlierSessions = new Map(before.sessions.map((session) => [session.id, session]));
  const changes = after.sessions.flatMap((later) => {
    const earlier = earlierSessions.get(later.id);
    const change = earlier && describeChange(earlier, later);
    return change ? [{ ...change, id: later.id }] : [];
  });

  return (
    <Column gap="none" testID="plan-changes">
      <Text variant="label" color="secondary">
        {t(changes.length > 0 ? 'preview.title' : 'preview.nothing')}
      </Text>
      <DividedList>
        {changes.slice(0, MAX_ROW_COUNT).map(({ id, ...change }) => (
          <ChangeRow key={id} {...change} />
        ))}
      </DividedList>
      {changes.length > MAX_ROW_COUNT && (
        <Text variant="caption" color="secondary">
          {t('preview.more', { count: changes.length - MAX_ROW_COUNT })}
        </Text>
      )}
    </Column>
  );
}
