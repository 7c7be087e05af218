import type { ReactElement } from 'react';

import { Column, Row } from './Layout';
import { Text } from './Text';

export interface Statistic {
  label: string;
  value: string;
  /** Marks a value that differs from the baseline. */
  note?: string;
}

export function StatisticRow({ statistics }: { statistics: readonly Statistic[] }): ReactElement {
  return (
    <Row align="flex-start" gap="md" isWrapping>
      {statistics.map(({ label, value, note }) => (
        <Column key={label} accessible gap="none" style={{ flexGrow: 1 }}>
          <Text variant="caption" color="secondary">
            {label}
          </Text>
          <Text variant="heading" isTabular>
            {value}
          </Text>
          {note ? (
            <Text variant="captionStrong" color="effort">
              {note}
            </Text>
          ) : null}
        </Column>
      ))}
    </Row>
  );
}
