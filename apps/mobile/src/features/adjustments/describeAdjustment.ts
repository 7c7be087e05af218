import type { Adjustment } from '@/api/schema.gen';
import type { Formatter } from '@/i18n/formatter';
import {
  createWordingContext,
  joinSentences,
  type AdjustmentWording,
  type Explanation,
  type WordingContext,
} from './wording/context';
import { describeLoadChange, describeProgressMade, describeProgressWithheld } from './wording/loads';
import { describeGoalEdit, describeMove, describePause, describePlanCreated, describeSkip } from './wording/schedule';
import { describeManualSwap, describePainSwap } from './wording/swaps';
import { describeDetraining, describeEmergencyRoutine, describeReadiness, describeVolumeDown } from './wording/volume';

function describeReversal(
  { parameters }: Explanation<'reversed'>,
  { rule, planChanges }: Adjustment,
  { t }: WordingContext,
): AdjustmentWording {
  const summary = t(`reversed.cause.${parameters.cause}`);
  return {
    title: t(`reversed.title.${rule}`),
    summary,
    explanation: joinSentences(summary, t('reversed.effect'), planChanges.length > 0 && t('reversed.startedSessions')),
    chips: [],
  };
}

/** Words a log entry in the language and units of `format`. */
export function describeAdjustment(adjustment: Adjustment, format: Formatter): AdjustmentWording {
  const context = createWordingContext(format);
  const { explanation } = adjustment;
  switch (explanation.code) {
    case 'plan_created':
      return describePlanCreated(explanation, context);
    case 'goal_edited':
      return describeGoalEdit(explanation, context);
    case 'session_moved':
    case 'session_started_early':
      return describeMove(explanation, context);
    case 'session_skipped':
      return describeSkip(explanation, context);
    case 'plan_paused':
      return describePause(explanation, context);
    case 'exercise_swapped':
      return describeManualSwap(explanation, context);
    case 'pain_swap':
      return describePainSwap(explanation, adjustment, context);
    case 'load_change':
      return describeLoadChange(explanation, adjustment, context);
    case 'progress_made':
      return describeProgressMade(explanation, adjustment, context);
    case 'progress_withheld':
      return describeProgressWithheld(explanation, adjustment, context);
    case 'detraining':
      return describeDetraining(explanation, adjustment, context);
    case 'volume_down':
    case 'volume_down_already_reduced':
    case 'volume_down_no_session_left':
    case 'volume_down_no_week_left':
    case 'volume_down_covered_by_detraining':
      return describeVolumeDown(explanation, adjustment, context);
    case 'readiness_reduced':
    case 'readiness_emergency':
    case 'readiness_overridden':
      return describeReadiness(explanation, adjustment, context);
    case 'emergency_routine':
      return describeEmergencyRoutine(explanation, adjustment, context);
    case 'reversed':
      return describeReversal(explanation, adjustment, context);
  }
}
