import type { EvidenceTopic } from '@/api/schema.gen';
import * as thresholds from '@/domain/adaptation/thresholds';
import {
  DEFAULT_PROTEIN_G_PER_KG,
  FAT_LOSS_PROTEIN_G_PER_KG,
  GOAL_OFFSET,
  MIN_PROTEIN_G_PER_KG,
} from '@/domain/nutrition/targets';
import { PHASE_VOLUME_PERCENT } from '@/domain/plan/planCalendar';
import { LOW_READINESS_LIMIT, REDUCED_READINESS_LIMIT } from '@/domain/readiness/readiness';
import type { Formatter } from '@/i18n/formatter';
import { i18n } from '@/i18n/i18n';

/** The rules' own constants, so that no text can disagree with the rule that it describes. */
const RULE_FIGURES = {
  basePercent: PHASE_VOLUME_PERCENT.base,
  buildPercent: PHASE_VOLUME_PERCENT.build,
  peakPercent: PHASE_VOLUME_PERCENT.peak,
  taperPercent: PHASE_VOLUME_PERCENT.taper,
  maxEffort: thresholds.MAX_EFFORT_THRESHOLD,
  volumeCutPercent: thresholds.VOLUME_CUT_PERCENT,
  risePercent: thresholds.LOAD_RISE_PERCENT,
  dropPercent: thresholds.LOAD_DROP_PERCENT,
  maxMeanEffort: thresholds.PROGRESS_MAX_MEAN_EFFORT,
  maxMoveDayCount: thresholds.MAX_MOVE_DAY_COUNT,
  painThreshold: thresholds.PAIN_THRESHOLD,
  severePain: thresholds.SEVERE_PAIN_THRESHOLD,
  restrictionDayCount: thresholds.RESTRICTION_DAY_COUNT,
  recurrenceDayCount: thresholds.PAIN_RECURRENCE_DAY_COUNT,
  lowReadiness: LOW_READINESS_LIMIT,
  reducedReadiness: REDUCED_READINESS_LIMIT,
  readinessCutPercent: thresholds.READINESS_CUT_PERCENT,
  minRoutineMinutes: thresholds.EMERGENCY_MINUTES.minimum,
  maxRoutineMinutes: thresholds.EMERGENCY_MINUTES.maximum,
  runningCapPercent: thresholds.RUNNING_CAP_PERCENT.progress,
  shortBreakDayCount: thresholds.SHORT_BREAK.minDayCount,
  shortBreakVolumePercent: thresholds.SHORT_BREAK.volumePercent,
  shortBreakDropPercent: thresholds.SHORT_BREAK.loadDropPercent,
  longBreakDayCount: thresholds.LONG_BREAK.minDayCount,
  longBreakVolumePercent: thresholds.LONG_BREAK.volumePercent,
  longBreakDropPercent: thresholds.LONG_BREAK.loadDropPercent,
  minProtein: MIN_PROTEIN_G_PER_KG,
  defaultProtein: DEFAULT_PROTEIN_G_PER_KG,
  fatLossProtein: FAT_LOSS_PROTEIN_G_PER_KG,
  deficitPercent: -GOAL_OFFSET.fat_loss * 100,
  surplusPercent: GOAL_OFFSET.muscle_gain * 100,
};

export function formatRuleFigures(format: Formatter): Record<string, string> {
  return Object.fromEntries(Object.entries(RULE_FIGURES).map(([name, value]) => [name, format.number(value, 1)]));
}

export function describeTopic(
  topic: EvidenceTopic,
  format: Formatter,
): Record<'title' | 'rule' | 'research' | 'limits', string> {
  const t = i18n.getFixedT(format.language, 'evidence');
  const replace = formatRuleFigures(format);
  return {
    title: t(`topic.${topic}.title`),
    rule: t(`topic.${topic}.rule`, { replace }),
    research: t(`topic.${topic}.research`),
    limits: t(`topic.${topic}.limits`, { replace }),
  };
}
