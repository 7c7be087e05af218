import type { ReactElement, ReactNode } from 'react';
import { Card } from './Card';
import { Row } from './Layout';
import { Text } from './Text';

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
