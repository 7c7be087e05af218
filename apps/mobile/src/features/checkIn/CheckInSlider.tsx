import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { bodyAreaValues, type BodyArea } from '@/api/schema.gen';
import { ChipGroup, Column, RatingSlider, Text, type IconName } from '@/components';
import { toggleItem } from '@/domain/collections';
import { spacing, type Tone } from '@/theme';

const RATING_STYLES = {
  effort: { icon: 'flame', tone: 'effort' },
  pain: { icon: 'bandage', tone: 'health' },
  energy: { icon: 'flash', tone: 'training' },
  sleep: { icon: 'moon', tone: 'recovery' },
} satisfies Record<string, { icon: IconName; tone: Tone }>;

interface CheckInSliderProps {
  name: keyof typeof RATING_STYLES;
  value: number;
  onChange: (value: number) => void;
}

/** One of the four ratings, with its icon, color and words. */
export function CheckInSlider({ name, value, onChange }: CheckInSliderProps): ReactElement {
  const { t } = useTranslation('checkIn');
  const valueText = t(`${name}.scale`, { returnObjects: true })[value - 1] ?? '';
  return (
    <RatingSlider
      {...RATING_STYLES[name]}
      label={t(`${name}.label`)}
      value={value}
      valueText={valueText}
      onChange={onChange}
    />
  );
}

export function BodyAreaPicker({
  areas,
  onChange,
}: {
  areas: BodyArea[];
  onChange: (areas: BodyArea[]) => void;
}): ReactElement {
  const { t } = useTranslation(['checkIn', 'training']);
  return (
    <Column gap="sm" style={{ paddingBottom: spacing.sm }}>
      <Text variant="caption" color="secondary">
        {t('painAreas')}
      </Text>
      <ChipGroup
        tone="health"
        options={bodyAreaValues.map((value) => ({ value, label: t(`training:bodyArea.${value}`) }))}
        selectedValues={areas}
        onSelect={(area) => onChange(toggleItem(areas, area))}
      />
    </Column>
  );
}
