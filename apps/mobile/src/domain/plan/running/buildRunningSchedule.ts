import type {
  BaselineSession,
  BaselineWeek,
  EnduranceBlock,
  ExerciseSlot,
  PhaseName,
  PlanNoticeCode,
  RaceDetails,
  SessionTitleCode,
} from '@/api/schema.gen';

import { type CalendarDate, countDaysBetween } from '../../calendar';
import { sumBy } from '../../collections';
import type { PlanRequest, Schedule } from '../planRequest';
import { calculateExerciseMinutes } from '../sessionDuration';
import { listTrainingDays } from '../weekdays';
import { calculateTrainingPaces, type TrainingPaces } from './paces';
import { BASE_SECOND_WORKOUT, BASE_WORKOUT, RACE_PROFILES, type Workout } from './raceProfiles';
import { createContinuousRun, createQualityRun, createRunWalk, findRunWalkStage, RUNNING_ID } from './runBlocks';
import { assignRunDays, type RunDays } from './runDays';
import { buildStrengthBlocks } from './strengthBlock';
import { planWeeklyVolumes, type WeekVolume } from './weeklyVolume';

const MAX_HARD_PERCENT = 20;
// The long run is never more than three times all the other runs of its week.
const MAX_LONG_TO_SHORT_RATIO = 3;
const NO_LONG_RUN_DAYS = 5;
const NO_STRENGTH_DAYS = 5;
const NO_QUALITY_DAYS = 2;
const PRE_RACE_RUN_MINUTES = 20;
/** The length of a workout's repeats in the first weeks of a phase, after which it is 100%. */
const WORKOUT_RAMP_PERCENTS = [70, 85];
const LIGHT_WORKOUT_PERCENT = 50;
// A longest run within this share of its target is not worth a notice.
const LONG_RUN_NOTICE_PERCENT = 90;

const TITLE_CODES: Readonly<Record<EnduranceBlock['kind'], SessionTitleCode>> = {
  easy: 'easy_run',
  long: 'long_run',
  run_walk: 'run_walk',
  intervals: 'interval_run',
  tempo: 'tempo_run',
  race_pace: 'race_pace_run',
  cardio: 'cardio',
};

interface RunningContext extends PlanRequest {
  race: RaceDetails;
  weeks: readonly BaselineWeek[];
  runDays: RunDays;
  paces: TrainingPaces;
  strengthBlocks: Record<PhaseName, ExerciseSlot[][]>;
}

interface Run {
  date: CalendarDate;
  minutes: number;
  isLong?: boolean;
  workout?: Workout;
  exercises?: ExerciseSlot[];
}

function selectWorkout({ race, weeks }: RunningContext, week: BaselineWeek, qualityIndex: number): Workout {
  if (week.phase === 'base') return qualityIndex === 0 ? BASE_WORKOUT : BASE_SECOND_WORKOUT;
  const { buildWorkout, peakWorkout, secondWorkout } = RACE_PROFILES[race.distance];
  const firstWorkout = week.phase === 'build' ? buildWorkout : peakWorkout;
  const workout = qualityIndex === 0 ? firstWorkout : secondWorkout;

  const phaseWeeks = weeks.filter(({ phase }) => phase === week.phase);
  const weekIndex = phaseWeeks.findIndex((other) => other.week === week.week);
  const isLastOfPhase = weekIndex > 0 && weekIndex === phaseWeeks.length - 1;
  const rampPercent = isLastOfPhase ? 100 : (WORKOUT_RAMP_PERCENTS[weekIndex] ?? 100);
  const percent = week.isRecovery || week.phase === 'taper' ? LIGHT_WORKOUT_PERCENT : rampPercent;
  return { ...workout, workSeconds: (workout.workSeconds * percent) / 100 };
}

/** Lists the week's runs. The last days before the race lose the long run, quality work and strength, in turn. */
function listRuns(context: RunningContext, { week, longRunMinutes, shortRunMinutes }: WeekVolume): Run[] {
  const { goal, runDays, strengthBlocks } = context;
  const shortWeekdays = [...runDays.qualityWeekdays, ...runDays.easyWeekdays];

  return listTrainingDays(week, goal.weekdays).flatMap(({ date, weekday }): Run | [] => {
    const daysToRace = countDaysBetween(date, goal.targetDate);
    const minutes = shortRunMinutes[shortWeekdays.indexOf(weekday)] ?? Math.min(...shortRunMinutes);
    const qualityIndex = runDays.qualityWeekdays.indexOf(weekday);
    if (daysToRace === 0) return [];
    if (daysToRace <= NO_QUALITY_DAYS) return { date, minutes: Math.min(minutes, PRE_RACE_RUN_MINUTES) };
    if (qualityIndex >= 0) return { date, minutes, workout: selectWorkout(context, week, qualityIndex) };
    if (weekday === runDays.longWeekday) {
      return daysToRace > NO_LONG_RUN_DAYS ? { date, minutes: longRunMinutes, isLong: true } : { date, minutes };
    }
    const exercises = strengthBlocks[week.phase][runDays.easyWeekdays.indexOf(weekday)];
    return daysToRace > NO_STRENGTH_DAYS ? { date, minutes, exercises } : { date, minutes };
  });
}

function buildWeekSessions(context: RunningContext, volume: WeekVolume): BaselineSession[] {
  const { athlete, race, weeks, paces } = context;
  const runs = listRuns(context, volume);
  const qualityCount = runs.filter(({ workout }) => workout).length;
  const maxHardSeconds = (sumBy(runs, ({ minutes }) => minutes) * 60 * MAX_HARD_PERCENT) / 100;
  const firstWeek = weeks.find(({ week, endDate }) => week > 0 && endDate >= (race.reportedDate ?? ''));
  const weekIndex = Math.max(0, volume.week.week - (firstWeek?.week ?? 1));
  const runWalkStage = athlete.experience === 'novice' && findRunWalkStage(race.longestRunMinutes, weekIndex);

  const createBlock = ({ minutes, isLong, workout }: Run): EnduranceBlock => {
    if (runWalkStage) return createRunWalk(minutes, runWalkStage);
    if (workout) return createQualityRun(workout, minutes, maxHardSeconds / qualityCount, paces);
    return createContinuousRun(isLong ? 'long' : 'easy', minutes, paces);
  };
  return runs.map((run) => {
    const endurance = createBlock(run);
    const titleCode = run.isLong ? 'long_run' : TITLE_CODES[endurance.kind];
    return { date: run.date, titleCode, endurance, exercises: run.exercises ?? [] };
  });
}

function listNotices({ goal, athlete, race, weeks }: RunningContext, longestRunMinutes: number): PlanNoticeCode[] {
  const profile = RACE_PROFILES[race.distance];
  const isNovice = athlete.experience === 'novice';
  const notices: PlanNoticeCode[] = [];
  if (isNovice && (weeks.at(-1)?.week ?? 0) < profile.noviceMinWeeks) notices.push('race_timeline_tight');
  if (isNovice && goal.weekdays.length < profile.noviceMinDays) notices.push('race_days_few');
  if (longestRunMinutes > goal.sessionMinutes) notices.push('long_run_exceeds_session');
  if (longestRunMinutes * 100 < profile.longestRunMinutes[athlete.experience] * LONG_RUN_NOTICE_PERCENT) {
    notices.push('long_run_below_target');
  }
  return notices;
}

/** Schedules a race goal. */
export function buildRunningSchedule(request: PlanRequest, weeks: readonly BaselineWeek[]): Schedule {
  const { goal, athlete } = request;
  const { race } = goal;
  if (!race) throw new Error('goal.race is required when goal.type is "race"');

  const runDays = assignRunDays(goal.weekdays, athlete.experience);
  const strengthBlocks = buildStrengthBlocks(request, runDays.easyWeekdays.length);
  const paces = calculateTrainingPaces(race);
  const context: RunningContext = { ...request, race, weeks, runDays, paces, strengthBlocks };
  const shortRunLimits = [
    ...runDays.qualityWeekdays.map(() => goal.sessionMinutes),
    ...runDays.easyWeekdays.map((_, index) =>
      Math.floor(goal.sessionMinutes - calculateExerciseMinutes(strengthBlocks.build[index] ?? [])),
    ),
  ];
  const supportedLongRunMinutes = MAX_LONG_TO_SHORT_RATIO * sumBy(shortRunLimits, (limit) => limit);
  const volumes = planWeeklyVolumes(weeks, {
    race,
    targetLongRunMinutes: Math.min(
      RACE_PROFILES[race.distance].longestRunMinutes[athlete.experience],
      supportedLongRunMinutes,
    ),
    qualityRunCount: runDays.qualityWeekdays.length,
    shortRunLimits,
  });
  const sessions = volumes.flatMap((volume) => buildWeekSessions(context, volume));

  return {
    weeks: volumes.map(({ week }) => week),
    sessions,
    event: {
      exerciseIds: [RUNNING_ID],
      raceDistance: race.distance,
      ...(paces.race && { paceSecondsPerKm: paces.race }),
    },
    notices: listNotices(context, Math.max(...sessions.map(({ endurance }) => endurance?.minutes ?? 0))),
  };
}
