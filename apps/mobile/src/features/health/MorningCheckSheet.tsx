import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Sheet } from '@/components';
import { CheckInSlider } from '@/features/checkIn/CheckInSlider';
import { useCommand } from '@/providers/useCommand';
import { saveMorningCheck } from './commands';

const INITIAL_RATING = 6;

export function MorningCheckSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation(['health', 'common']);
  const save = useCommand(saveMorningCheck);
  const [energy, setEnergy] = useState(INITIAL_RATING);
  const [sleep, setSleep] = useState(INITIAL_RATING);
  return (
    <Sheet title={t('morningCheck.title')} subtitle={t('morningCheck.subtitle')} onClose={onClose}>
      <CheckInSlider name="energy" value={energy} onChange={setEnergy} />
      <CheckInSlider name="sleep" value={sleep} onChange={setSleep} />
      <Button
        label={t('common:save')}
        isLoading={save.isRunning}
        onPress={() => save.run({ energy, sleep }, onClose)}
      />
    </Sheet>
  );
}
