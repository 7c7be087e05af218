import type { ReactElement } from 'react';
import type { EnduranceBlock } from '@/api/schema.gen';
import { DividedList, ListRow, Text } from '@/components';
import { useTrainingText } from './trainingText';

export function EnduranceStepList({ block }: { block: EnduranceBlock }): ReactElement {
  const text = useTrainingText();
  return (
    <DividedList>
      {text.enduranceSteps(block).map(({ label, amount, guidance }) => (
        <ListRow
          key={label}
          title={label}
          subtitle={guidance}
          trailing={
            <Text variant="bodyStrong" isTabular>
              {amount}
            </Text>
          }
        />
      ))}
    </DividedList>
  );
}
