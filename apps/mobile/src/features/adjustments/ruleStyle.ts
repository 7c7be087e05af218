import type { Adjustment, AdjustmentRule } from '@/api/schema.gen';
import type { IconName } from '@/components';
import type { Tone } from '@/theme';

interface AdjustmentStyle {
  icon: IconName;
  tone: Tone;
}

const RULE_STYLES: Record<AdjustmentRule, AdjustmentStyle> = {
  plan_created: { icon: 'flag', tone: 'training' },
  goal_edit: { icon: 'create', tone: 'training' },
  reschedule: { icon: 'calendar', tone: 'neutral' },
  manual_swap: { icon: 'swap-horizontal', tone: 'neutral' },
  pain_swap: { icon: 'bandage', tone: 'health' },
  load_change: { icon: 'barbell', tone: 'training' },
  progress: { icon: 'trending-up', tone: 'nutrition' },
  detraining: { icon: 'hourglass', tone: 'effort' },
  volume_down: { icon: 'trending-down', tone: 'effort' },
  readiness: { icon: 'battery-half', tone: 'recovery' },
  emergency_routine: { icon: 'flash', tone: 'recovery' },
};

export function getAdjustmentStyle({ rule, explanation }: Adjustment): AdjustmentStyle {
  if (explanation.code === 'reversed') return { icon: 'arrow-undo', tone: 'neutral' };
  if (explanation.code === 'progress_withheld') return { icon: 'pause', tone: 'neutral' };
  return RULE_STYLES[rule];
}
