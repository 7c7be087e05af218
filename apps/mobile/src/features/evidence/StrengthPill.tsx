import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { EvidenceStrength } from '@/catalog/evidence/sources';
import { Pill } from '@/components';
import type { Tone } from '@/theme';

const STRENGTH_TONES: Record<EvidenceStrength, Tone> = { strong: 'nutrition', moderate: 'training', weak: 'effort' };

interface StrengthPillProps {
  strength: EvidenceStrength;
  /** Omits the word "evidence", where the surroundings say it. */
  isShort?: boolean;
}

export function StrengthPill({ strength, isShort }: StrengthPillProps): ReactElement {
  const { t } = useTranslation('evidence');
  const tone = STRENGTH_TONES[strength];
  if (isShort) return <Pill label={t(`strength.${strength}`)} tone={tone} />;
  return <Pill label={t(`strengthLabel.${strength}`)} tone={tone} icon="book-outline" />;
}
