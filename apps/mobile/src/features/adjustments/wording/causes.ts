import type { Adjustment, CheckIn, LoggedSet, PlanBaseline, SessionContent, TriggerSource } from '@/api/schema.gen';
import type { PlanSession } from '@/domain/adaptation/planView';
import { PAIN_THRESHOLD } from '@/domain/adaptation/thresholds';
import { addDays, getWeekStart, type CalendarDate } from '@/domain/calendar';
import { groupBy } from '@/domain/collections';
import { joinDetails } from '@/features/training/trainingText';
import { capitalize } from '@/i18n/formatter';
import { formatAreas, type WordingContext } from './context';

/** A session, a rating or a choice that fired the rule. */
export interface CauseEvent {
  id: string;
  date: CalendarDate;
  title: string;
  rating?: { name: 'effort' | 'pain' | 'energy'; value: number };
  note?: string;
  /** Present when the plan still has the session. */
  sessionId?: string;
}

interface LabelledValue {
  label: string;
  value: string;
}

/** The fields that rules cite from dated records. Each rule cites only those that it read. */
type EventValues = Pick<CheckIn, 'date'> & Partial<CheckIn>;

const EVENT_ENTITY_TYPES = [
  'checkIn',
  'sessionLog',
  'painReport',
  'morningCheck',
  'pause',
  'scheduleChange',
  'exerciseSwap',
  'routineChoice',
] as const;

function listCauseSources({ triggerData }: Adjustment): TriggerSource[] {
  return triggerData.sources.filter(({ role }) => role === 'cause');
}

function listCauseValues<Values>(adjustment: Adjustment, entityType: string): Values[] {
  return listCauseSources(adjustment)
    .filter((source) => source.entityType === entityType)
    .map(({ values }) => values as Values);
}

/** Says when the entry was written, such as "after Upper body A". */
export function describeOrigin(adjustment: Adjustment, { t, training }: WordingContext): string {
  const [session] = listCauseValues<Pick<SessionContent, 'titleCode'>>(adjustment, 'sessionLog');
  return adjustment.rule === 'load_change' && session
    ? t('log.afterSession', { session: training.sessionTitle(session) })
    : t(`log.origin.${adjustment.rule}`);
}

function getRating({ effort, pain, energy }: EventValues): CauseEvent['rating'] {
  if (effort !== undefined) return { name: 'effort', value: effort };
  if (pain !== undefined) return { name: 'pain', value: pain };
  return energy === undefined ? undefined : { name: 'energy', value: energy };
}

function getNote({ effort, pain = 0, painAreas = [] }: EventValues, context: WordingContext): string | undefined {
  if (painAreas.length > 0) return capitalize(formatAreas(painAreas, context));
  return effort !== undefined && pain >= PAIN_THRESHOLD ? context.t('cause.painNote', { pain }) : undefined;
}

export function listCauseEvents(
  adjustment: Adjustment,
  sessions: readonly PlanSession[],
  context: WordingContext,
): CauseEvent[] {
  const { t, training } = context;
  return listCauseSources(adjustment).flatMap((source) => {
    const entityType = EVENT_ENTITY_TYPES.find((type) => type === source.entityType);
    if (!entityType) return [];
    const values = source.values as EventValues;
    const session = sessions.find(({ id }) => id === values.sessionId);
    const recordName = t(`cause.record.${entityType}`);
    const rating = getRating(values);
    return {
      id: source.id,
      date: values.date,
      title: session ? training.sessionTitle(session.prescription) : recordName,
      rating,
      note: session && !rating ? recordName : getNote(values, context),
      sessionId: session?.id,
    };
  });
}

/** 60 kg × 8, 8, 7 when the sets share a load, and otherwise each set in full. */
function formatSets(sets: readonly Partial<LoggedSet>[], { t, training }: WordingContext): string {
  if (sets.every(({ load, reps }) => !load && reps !== undefined)) {
    return t('cause.repList', { reps: sets.map(({ reps }) => reps).join(', ') });
  }
  return sets
    .map((set, index) => {
      const isSameLoad = set.load && set.load.value === sets[index - 1]?.load?.value;
      return isSameLoad && set.reps !== undefined ? String(set.reps) : training.loggedSet(set);
    })
    .join(', ');
}

function listGoalValues(
  { goalSettings: goal, athlete }: Pick<PlanBaseline, 'goalSettings' | 'athlete'>,
  { t, format, training }: WordingContext,
): LabelledValue[] {
  const monday = getWeekStart(goal.targetDate);
  const weekdays = goal.weekdays.map((weekday) => format.date(addDays(monday, weekday - 1), 'weekdayShort'));
  const equipment = athlete.equipment.map((item) => t(`training:equipment.${item}`));
  return [
    { label: t('cause.goal'), value: joinDetails(training.goal(goal), format.date(goal.targetDate, 'short')) },
    { label: t('cause.schedule'), value: joinDetails(weekdays.join(', '), format.minutes(goal.sessionMinutes)) },
    { label: t('cause.experience'), value: t(`training:experience.${athlete.experience}`) },
    { label: t('cause.equipment'), value: equipment.join(', ') || t('training:equipment.none') },
  ];
}

/** Lists the logged sets and the goal settings that the rule read. */
export function listCauseDetails(adjustment: Adjustment, context: WordingContext): LabelledValue[] {
  const setsByExercise = groupBy(listCauseValues<LoggedSet>(adjustment, 'loggedSet'), (set) => set.exerciseId);
  return [
    ...[...setsByExercise].map(([exerciseId, sets]) => ({
      label: context.training.exerciseName(exerciseId),
      value: formatSets(
        sets.sort((first, second) => first.setIndex - second.setIndex),
        context,
      ),
    })),
    ...listCauseValues<PlanBaseline>(adjustment, 'planBaseline').flatMap((values) => listGoalValues(values, context)),
  ];
}
