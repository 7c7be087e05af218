import type { ReactElement, ReactNode } from 'react';
import { Card, Row, Text } from '@/components';

interface DetailCardProps {
  title: string;
  accessory?: ReactNode;
  children: ReactNode;
  testID?: string;
}

/** A card with a small heading. */
export function DetailCard({ title, accessory, children, testID }: DetailCardProps): ReactElement {
  return (
    <Card testID={testID}>
      <Row justify="space-between" isWrapping>
        <Text role="heading" variant="label" color="secondary">
          {title}
        </Text>
        {accessory}
      </Row>
      {children}
    </Card>
  );
}
