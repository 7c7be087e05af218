import type { TFunction } from 'i18next';
import type { PrescribedExercise } from '@/api/schema.gen';
import { getExercise } from '@/catalog/exercises';
import { convertWeight } from '@/domain/units';
import { capitalize, type Formatter } from '@/i18n/formatter';

/** Returns why an exercise has its suggested load or target, or null when there is nothing to explain. */
export function describeLoad(t: TFunction<'player'>, format: Formatter, exercise: PrescribedExercise): string | null {
  const { exerciseId, load, loadCause, loadPercent, workingLoad } = exercise;
  if (load && loadPercent) return t('load.percentage', { percent: loadPercent });
  if (!loadCause) return load && workingLoad?.isEstimate ? t('load.estimate') : null;

  const { reason, previousLoad } = loadCause;
  if (reason === 'harder_variation') {
    const { harderVariationId } = getExercise(exerciseId);
    return harderVariationId
      ? t('load.harder_variation', { name: format.text(getExercise(harderVariationId).name) })
      : capitalize(t('load.held_at_maximum'));
  }

  const explanation = t(`load.${reason}`);
  if (!previousLoad || !workingLoad?.load) return capitalize(explanation);
  const unit = format.weightUnit;
  const difference = convertWeight(workingLoad.load, unit).value - convertWeight(previousLoad, unit).value;
  if (difference === 0) return t('load.same', { explanation });
  const amount = format.weight({ value: Math.abs(difference), unit });
  return t(difference > 0 ? 'load.up' : 'load.down', { amount, explanation });
}
