import isEqual from 'fast-deep-equal';
import type { TFunction } from 'i18next';
import { useMemo } from 'react';

import type { EnduranceBlock, ExerciseSlot, GoalSettings, LoggedSet, SessionContent, Weight } from '@/api/schema.gen';
import { getExercise } from '@/catalog/exercises';
import { countSets, estimateSessionMinutes } from '@/domain/plan/sessionDuration';
import { RACE_METERS } from '@/domain/plan/running/paces';
import type { Formatter } from '@/i18n/formatter';
import { i18n } from '@/i18n/i18n';
import { useFormat } from '@/i18n/useFormat';

const DURATION_ROUNDING_MINUTES = 5;

/** One line of a run's description, such as the warm-up or the repeats. */
export interface EnduranceStep {
  label: string;
  amount: string;
  /** The effort in words, with the pace when one is known. */
  guidance: string;
}

export function joinDetails(...parts: readonly (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Words sessions and prescriptions in one language and unit system. Each method is named after what it formats. */
export class TrainingText {
  private readonly t: TFunction<'training'>;

  constructor(private readonly format: Formatter) {
    this.t = i18n.getFixedT(format.language, 'training');
  }

  exerciseName(exerciseId: string): string {
    return this.format.text(getExercise(exerciseId).name);
  }

  /** Half marathon, or Muscle gain */
  goal({ type, race }: Pick<GoalSettings, 'type' | 'race'>): string {
    return type === 'race' && race ? this.t(`raceDistance.${race.distance}`) : this.t(`goalType.${type}`);
  }

  /** Week 6, Week 6 of 12, or Intro days */
  week(week: number, weekCount?: number): string {
    if (week === 0) return this.t('introDays');
    return weekCount ? this.t('weekOf', { week, weekCount }) : this.t('week', { week });
  }

  /** Lower body B. A run that a restriction replaced takes the cardio title. */
  sessionTitle({ titleCode, endurance }: Pick<SessionContent, 'titleCode' | 'endurance'>): string {
    return this.t(`title.${endurance?.kind === 'cardio' ? 'cardio' : titleCode}`);
  }

  /** 5 exercises · 17 sets · about 55 min. The short form omits the exercise count. */
  sessionSummary(session: SessionContent, { isShort = false } = {}): string {
    const { endurance, exercises, event } = session;
    if (event?.raceDistance) {
      const pace = event.paceSecondsPerKm ? this.format.pace(event.paceSecondsPerKm) : null;
      return joinDetails(this.format.distance(RACE_METERS[event.raceDistance]), pace);
    }
    if (event) return this.format.list(event.exerciseIds.map((exerciseId) => this.exerciseName(exerciseId)));
    const sets = exercises.length > 0 && this.t('setCount', { count: countSets(exercises) });
    if (endurance) return joinDetails(this.endurance(endurance), sets);
    if (!sets) return this.t('restSummary');

    const unitCount = Math.max(1, Math.round(estimateSessionMinutes(session) / DURATION_ROUNDING_MINUTES));
    return joinDetails(
      !isShort && this.t('exerciseCount', { count: exercises.length }),
      sets,
      this.t('aboutDuration', { duration: this.format.quantity(unitCount * DURATION_ROUNDING_MINUTES, 'min') }),
    );
  }

  /** 3 × 8 · 61.5 kg, or 2 × 30 s per side */
  prescription({ exerciseId, setCount, measure, target, load }: ExerciseSlot & { load?: Weight }): string {
    const sets = `${setCount} × ${measure === 'seconds' ? this.format.quantity(target, 's') : target}`;
    return joinDetails(
      getExercise(exerciseId).isUnilateral ? this.t('perSide', { target: sets }) : sets,
      load && this.format.weight(load),
    );
  }

  /** 61.5 kg × 8, 12 reps, 45 s, or 32:10 · 5.2 km */
  loggedSet({ reps, load, durationSeconds, distanceMeters }: Partial<LoggedSet>): string {
    if (reps !== undefined) return load ? `${this.format.weight(load)} × ${reps}` : this.t('repCount', { count: reps });
    return joinDetails(
      this.duration(durationSeconds ?? 0),
      distanceMeters ? this.format.distance(distanceMeters, 2) : null,
    );
  }

  /** 60 kg × 8, 8, 7 · 55 kg × 8, or 12, 12, 10 reps */
  loggedSets(sets: readonly Partial<LoggedSet>[]): string {
    if (sets.length > 1 && sets.every(({ reps, load }) => reps !== undefined && !load)) {
      return this.t('repList', { reps: sets.map(({ reps }) => reps).join(', ') });
    }
    return sets
      .map((set, index) => {
        const previous = sets[index - 1];
        if (previous && set.load && isEqual(set.load, previous.load)) return `, ${set.reps}`;
        return `${previous ? ' · ' : ''}${this.loggedSet(set)}`;
      })
      .join('');
  }

  /** 45 s, 3 min, or 2 min 30 s */
  duration(totalSeconds: number): string {
    const seconds = totalSeconds % 60;
    const minutes = totalSeconds >= 60 && this.format.minutes((totalSeconds - seconds) / 60);
    return [minutes, (seconds > 0 || !minutes) && this.format.quantity(seconds, 's')].filter(Boolean).join(' ');
  }

  /** 45 min · 6:30 /km, or 38 min · 5 × 3 min */
  endurance({ minutes, intervals, paceSecondsPerKm }: EnduranceBlock): string {
    const pace = paceSecondsPerKm ? this.format.pace(paceSecondsPerKm) : null;
    const detail = intervals ? `${intervals.repeatCount} × ${this.duration(intervals.workSeconds)}` : pace;
    return joinDetails(this.format.minutes(minutes), detail);
  }

  enduranceSteps({ exerciseId, kind, minutes, intervals, paceSecondsPerKm }: EnduranceBlock): EnduranceStep[] {
    const addPace = (effort: string, pace?: number): string =>
      joinDetails(effort, pace ? this.format.pace(pace) : null);
    if (!intervals) {
      const guidance = addPace(this.t(`effort.${kind}`), paceSecondsPerKm);
      return [{ label: this.exerciseName(exerciseId), amount: this.format.minutes(minutes), guidance }];
    }

    const isRunWalk = kind === 'run_walk';
    const easyGuidance = isRunWalk ? this.t('effort.walk') : addPace(this.t('effort.easy'), paceSecondsPerKm);
    const createStep = (label: string, seconds: number, guidance: string): EnduranceStep[] =>
      seconds > 0 ? [{ label, amount: this.duration(seconds), guidance }] : [];
    const recoverySeconds = intervals.repeatCount > 1 ? intervals.recoverySeconds : 0;
    return [
      ...createStep(this.t('step.warmUp'), intervals.warmUpMinutes * 60, easyGuidance),
      {
        label: this.t(isRunWalk ? 'step.run' : 'step.repeats'),
        amount: `${intervals.repeatCount} × ${this.duration(intervals.workSeconds)}`,
        guidance: addPace(this.t(`effort.${kind}`), intervals.paceSecondsPerKm),
      },
      ...createStep(this.t('step.recovery'), recoverySeconds, this.t(isRunWalk ? 'effort.walk' : 'effort.recovery')),
      ...createStep(this.t('step.coolDown'), intervals.coolDownMinutes * 60, easyGuidance),
    ];
  }
}

export function useTrainingText(): TrainingText {
  const format = useFormat();
  return useMemo(() => new TrainingText(format), [format]);
}
