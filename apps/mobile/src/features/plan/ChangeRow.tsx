import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, Icon, Row, Text } from '@/components';
import { spacing } from '@/theme';

export interface Change {
  label: string;
  before: string;
  after: string;
}

/** A label above its value before and after. */
export function ChangeRow({ label, before, after }: Change): ReactElement {
  const { t } = useTranslation('plan');
  return (
    <Column
      accessible
      role="group"
      aria-label={t('preview.change', { label, before, after })}
      gap="none"
      style={{ paddingVertical: spacing.sm }}
    >
      <Text variant="bodyStrong">{label}</Text>
      <Row gap="xs" isWrapping>
        <Text color="secondary">{before}</Text>
        <Icon name="arrow-forward" size={15} color="secondary" />
        <Text variant="bodyStrong" color="training">
          {after}
        </Text>
      </Row>
    </Column>
  );
}
