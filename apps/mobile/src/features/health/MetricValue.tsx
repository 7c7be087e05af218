import type { ReactElement } from 'react';
import { Text } from '@/components';

/** Shows a formatted quantity, such as "7 h 20 min", with large numbers and small units. */
export function MetricValue({ text }: { text: string }): ReactElement {
  return (
    <Text variant="metric">
      {/* Splitting on a captured group puts each unit at an odd index. */}
      {text.split(/(\s[^\d\s]+\s?)/).map((part, index) =>
        index % 2 === 0 ? (
          part
        ) : (
          <Text key={index} variant="label" color="secondary">
            {part}
          </Text>
        ),
      )}
    </Text>
  );
}
