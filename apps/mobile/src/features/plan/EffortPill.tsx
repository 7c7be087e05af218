import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Pill } from '@/components';
import { MAX_EFFORT_THRESHOLD } from '@/domain/adaptation/thresholds';
import { useIsNarrowScreen } from '@/theme';

/** A session's effort rating. On a narrow screen an icon replaces the word, so that the row's title does not wrap. */
export function EffortPill({ effort }: { effort: number }): ReactElement {
  const { t } = useTranslation('plan');
  const isNarrow = useIsNarrowScreen();
  const label = t('row.effort', { effort });
  const tone = effort >= MAX_EFFORT_THRESHOLD ? 'effort' : 'nutrition';
  if (!isNarrow) return <Pill tone={tone} label={label} />;
  return (
    <View accessible role="img" aria-label={label}>
      <Pill tone={tone} icon="speedometer" label={String(effort)} />
    </View>
  );
}
