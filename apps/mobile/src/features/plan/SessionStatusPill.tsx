import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Pill } from '@/components';
import type { PlanSession, SessionStatus } from '@/domain/adaptation/planView';
import type { CalendarDate } from '@/domain/calendar';
import { useToday } from '@/services/useNow';
import type { Tone } from '@/theme';

import { EffortPill } from './EffortPill';

const STATUS_TONES: Partial<Record<SessionStatus, Tone>> = {
  in_progress: 'training',
  done: 'nutrition',
  emergency: 'nutrition',
  paused: 'recovery',
  rest: 'recovery',
};

/** A later session that is still as first planned needs no label in a list. */
export function hasStatusPill({ status, date, adjustments }: PlanSession, today: CalendarDate): boolean {
  return status !== 'planned' || date === today || adjustments.length > 0;
}

export function SessionStatusPill({ session }: { session: PlanSession }): ReactElement {
  const { t } = useTranslation(['plan', 'training', 'common']);
  const today = useToday();
  const { status, date, checkIn, adjustments } = session;

  if (checkIn) return <EffortPill effort={checkIn.effort} />;
  if (status === 'planned' && date === today) return <Pill tone="training" label={t('common:today')} />;
  if (status === 'planned' && adjustments.length > 0) return <Pill tone="effort" label={t('row.adjusted')} />;
  return <Pill tone={STATUS_TONES[status]} label={t(`training:status.${status}`)} />;
}
