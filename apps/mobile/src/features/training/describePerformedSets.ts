import type { LoggedSet, Prescription } from '@/api/schema.gen';
import { sumLiftedKilograms } from '@/domain/progress/trainingStatistics';
import type { Formatter } from '@/i18n/formatter';
import { i18n } from '@/i18n/i18n';
import { joinDetails, TrainingText } from './trainingText';

/** Words a session's working sets, such as "17 sets · 6,240 kg lifted" or "32:10 · 5.2 km". */
export function describePerformedSets(
  format: Formatter,
  { endurance }: Prescription,
  sets: readonly LoggedSet[],
): string {
  const t = i18n.getFixedT(format.language, ['plan', 'training']);
  const run = sets.find(({ exerciseId }) => exerciseId === endurance?.exerciseId);
  const setCount = sets.length - (run ? 1 : 0);
  const kilograms = sumLiftedKilograms(sets);
  return joinDetails(
    run && new TrainingText(format).loggedSet(run),
    setCount > 0 && t('training:setCount', { count: setCount }),
    !run && kilograms > 0 && t('plan:row.lifted', { weight: format.weight({ value: kilograms, unit: 'kg' }, 0) }),
  );
}
