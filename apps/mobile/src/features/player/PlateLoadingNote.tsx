import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Weight } from '@/api/schema.gen';
import { Icon, Row, Text } from '@/components';
import { calculatePlateLoading } from '@/domain/session/barbell';
import { convertWeight } from '@/domain/units';
import { useFormat } from '@/i18n/useFormat';

export function PlateLoadingNote({ load }: { load: Weight }): ReactElement | null {
  const { t } = useTranslation('player');
  const format = useFormat();
  const shownLoad = convertWeight(load, format.weightUnit);
  const loading = calculatePlateLoading(shownLoad);
  if (!loading) return null;

  const { platesPerSide, total } = loading;
  const plates = platesPerSide.map((plate) => format.number(plate, 2)).join(' + ');
  const key = total.value === shownLoad.value ? 'plates.exact' : 'plates.nearest';
  return (
    <Row align="flex-start">
      <Icon name="barbell-outline" size={18} color="secondary" />
      <Text variant="caption" color="secondary" isFlexible>
        {t(plates === '' ? 'plates.emptyBar' : key, { plates, total: format.weight(total) })}
      </Text>
    </Row>
  );
}
