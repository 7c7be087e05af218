import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, RatingSlider, Sheet } from '@/components';
import { useCommand } from '@/providers/useCommand';
import { saveMorningCheck } from './commands';

const INITIAL_RATING = 6;
/** One word for each two ratings. */
const RATING_LEVELS = ['veryLow', 'low', 'fair', 'good', 'great'] as const;

export function MorningCheckSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation(['health', 'common']);
  const save = useCommand(saveMorningCheck);
  const [energy, setEnergy] = useState(INITIAL_RATING);
  const [sleep, setSleep] = useState(INITIAL_RATING);
  const describeRating = (rating: number): string =>
    t(`morningCheck.levels.${RATING_LEVELS[Math.ceil(rating / 2) - 1] ?? 'fair'}`);
  return (
    <Sheet title={t('morningCheck.title')} subtitle={t('morningCheck.subtitle')} onClose={onClose}>
      <RatingSlider
        label={t('readiness.inputs.energy')}
        icon="flash"
        tone="nutrition"
        value={energy}
        valueText={describeRating(energy)}
        onChange={setEnergy}
      />
      <RatingSlider
        label={t('readiness.sleepQuality')}
        icon="moon"
        tone="recovery"
        value={sleep}
        valueText={describeRating(sleep)}
        onChange={setSleep}
      />
      <Button
        label={t('common:save')}
        isLoading={save.isRunning}
        onPress={() => save.run({ energy, sleep }, onClose)}
      />
    </Sheet>
  );
}
