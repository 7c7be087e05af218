import type { LoggedSet } from '@/api/schema.gen';
import {
  toQueryContext,
  type CommandContext,
  type EntityType,
  type QueryContext,
  type RecordFilter,
  type Transaction,
} from '@/database';
import { BADGES, type BadgeCode, type BadgeDefinition, type BadgeMeasure } from '@/domain/progress/badges';
import { countPersonalRecords, sumLiftedKilograms, sumRunMeters } from '@/domain/progress/trainingStatistics';
import { createNaturalId } from '@/domain/recordId';
import { loadCurrentGoal, loadPlan } from '@/features/training/queries';
import { FINISHED_SESSION_FILTER, loadLevel } from './queries';
import { cacheEarlierGoals, INHERITED_STREAK_KEY, loadStreakLength, type InheritedStreak } from './streakQueries';

const CELEBRATION_KEY = 'celebration';
const KNOWN_LEVEL_KEY = 'knownLevel';

export interface BadgeProgress {
  definition: BadgeDefinition;
  earnedAt: string | null;
  /** The measure's current value, at most the threshold. */
  value: number;
}

/** What this phone has yet to congratulate the user on. */
export interface Celebration {
  level: number | null;
  badgeCodes: BadgeCode[];
}

/** A batch of commits, which can include both saves and pulls. */
interface AchievementChange {
  entityTypes: ReadonlySet<string>;
  hasSavedRows: boolean;
  hasPulledRows: boolean;
}

interface MeasureSource {
  /** A change to one of these prompts a new measurement. Sets are measured when their session finishes. */
  triggers: EntityType[];
  load: (context: QueryContext) => Promise<number>;
}

function countRecordsOf(entityType: EntityType, filter?: RecordFilter): MeasureSource {
  return { triggers: [entityType], load: ({ reader }) => reader.countRecords(entityType, filter) };
}

/** Reads only the sets that have `fieldName`, since a badge that stays locked is measured after every session. */
function measureSetsWith(calculateValue: typeof sumRunMeters, fieldName: keyof LoggedSet): MeasureSource {
  return {
    triggers: ['sessionLog'],
    load: async ({ reader }) => calculateValue(await reader.listRecords('loggedSet', { field: { path: fieldName } })),
  };
}

const MEASURE_SOURCES: Record<BadgeMeasure, MeasureSource> = {
  sessions: countRecordsOf('sessionLog', FINISHED_SESSION_FILTER),
  streakDays: { triggers: ['sessionLog'], load: async (context) => loadStreakLength(context, await loadPlan(context)) },
  checkIns: countRecordsOf('checkIn'),
  level: { triggers: ['sessionLog', 'checkIn'], load: async (context) => (await loadLevel(context)).level },
  liftedKilograms: measureSetsWith(sumLiftedKilograms, 'load'),
  personalRecords: measureSetsWith(countPersonalRecords, 'load'),
  runMeters: measureSetsWith(sumRunMeters, 'distanceMeters'),
  emergencySessions: {
    triggers: ['sessionLog'],
    async load({ reader }) {
      const logs = await reader.listRecords('sessionLog', {
        field: { path: 'prescription.titleCode', value: 'emergency' },
      });
      return logs.filter(({ finishedAt }) => finishedAt).length;
    },
  },
  morningChecks: countRecordsOf('morningCheck'),
  habitCompletions: countRecordsOf('habitCompletion'),
  foodLogDays: {
    triggers: ['meal', 'eatenFood'],
    async load({ reader }) {
      const eatenMeals = await reader.listRecords('meal', { field: { path: 'eatenAt' } });
      return new Set([...eatenMeals, ...(await reader.listRecords('eatenFood'))].map(({ date }) => date)).size;
    },
  },
  completedGoals: countRecordsOf('goal', { field: { path: 'status', value: 'completed' } }),
};

export const ACHIEVEMENT_ENTITY_TYPES = Object.values(MEASURE_SOURCES).flatMap(({ triggers }) => triggers);

export async function loadBadges(
  context: QueryContext,
  definitions: readonly BadgeDefinition[] = BADGES,
): Promise<BadgeProgress[]> {
  const earnedTimes = new Map(
    (await context.reader.listRecords('badge')).map(({ code, earnedAt }) => [code, earnedAt]),
  );
  const values = new Map<BadgeMeasure, number>();
  for (const { code, measure } of definitions) {
    if (!earnedTimes.has(code) && !values.has(measure))
      values.set(measure, await MEASURE_SOURCES[measure].load(context));
  }
  return definitions.map((definition) => {
    const earnedAt = earnedTimes.get(definition.code) ?? null;
    const value = earnedAt ? definition.threshold : Math.min(values.get(definition.measure) ?? 0, definition.threshold);
    return { definition, earnedAt, value };
  });
}

export function isDue({ definition, earnedAt, value }: BadgeProgress): boolean {
  return !earnedAt && value >= definition.threshold;
}

export function loadCelebration({ reader }: QueryContext): Promise<Celebration | null> {
  return reader.getLocalValue<Celebration>(CELEBRATION_KEY);
}

export function dismissCelebration({ database }: CommandContext): Promise<void> {
  return database.runTransaction((transaction) => transaction.setLocalValue(CELEBRATION_KEY, null));
}

function isTriggeredBy(measure: BadgeMeasure, { entityTypes }: AchievementChange): boolean {
  return MEASURE_SOURCES[measure].triggers.some((entityType) => entityTypes.has(entityType));
}

async function findNewBadgeCodes(context: QueryContext, change: AchievementChange): Promise<BadgeCode[]> {
  const affectedBadges = BADGES.filter(({ measure }) => isTriggeredBy(measure, change));
  return (await loadBadges(context, affectedBadges)).filter(isDue).map(({ definition }) => definition.code);
}

/** The first level that a phone sees is not new, whatever it is: the account can have years of history. */
async function updateKnownLevel(
  transaction: Transaction,
  context: QueryContext,
  change: AchievementChange,
): Promise<{ level: number; isNewLevel: boolean }> {
  const knownLevel = await transaction.getLocalValue<number>(KNOWN_LEVEL_KEY);
  const isUnchanged = knownLevel !== null && !isTriggeredBy('level', change);
  const level = isUnchanged ? knownLevel : (await loadLevel(context)).level;
  if (level !== knownLevel) await transaction.setLocalValue(KNOWN_LEVEL_KEY, level);
  return { level, isNewLevel: level > (knownLevel ?? level) };
}

/** An earlier goal's days change only when a goal does, or when another phone's sessions arrive. */
async function updateInheritedStreak(
  transaction: Transaction,
  context: QueryContext,
  change: AchievementChange,
): Promise<void> {
  const goal = await loadCurrentGoal(transaction);
  const cached = await transaction.getLocalValue<InheritedStreak>(INHERITED_STREAK_KEY);
  const isAffected = change.entityTypes.has('goal') || (change.hasPulledRows && change.entityTypes.has('sessionLog'));
  if (!goal || (cached?.goalId === goal.id && !isAffected)) return;
  await cacheEarlierGoals(transaction, context, goal.id);
}

/**
 * Awards the badges that `change` earned, and queues them and any new level for a celebration. A pull only updates
 * the known level: the phone that did the work has awarded and celebrated it.
 */
export function recordAchievements(context: CommandContext, change: AchievementChange): Promise<void> {
  return context.database.runTransaction(async (transaction) => {
    const queryContext = toQueryContext(context, transaction);
    await updateInheritedStreak(transaction, queryContext, change);
    const { level, isNewLevel } = await updateKnownLevel(transaction, queryContext, change);
    if (!change.hasSavedRows) return;

    const badgeCodes = await findNewBadgeCodes(queryContext, change);
    if (badgeCodes.length === 0 && !isNewLevel) return;
    const earnedAt = context.clock.getNow().toISOString();
    await transaction.saveRecords(
      'badge',
      badgeCodes.map((code) => ({ id: createNaturalId('badge', code), code, earnedAt })),
    );
    const pending = await loadCelebration(queryContext);
    const celebration: Celebration = {
      level: isNewLevel ? level : (pending?.level ?? null),
      badgeCodes: [...badgeCodes, ...(pending?.badgeCodes ?? [])],
    };
    await transaction.setLocalValue(CELEBRATION_KEY, celebration);
  });
}

export function awardDueBadges(context: CommandContext): Promise<void> {
  return recordAchievements(context, {
    entityTypes: new Set(ACHIEVEMENT_ENTITY_TYPES),
    hasSavedRows: true,
    hasPulledRows: false,
  });
}
