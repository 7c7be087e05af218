import type { ReactElement, ReactNode } from 'react';

import { Card, FieldError, Row, Text } from '@/components';

interface FieldCardProps {
  title: string;
  /** Shown beside the title. */
  accessory?: ReactNode;
  hint?: string;
  error?: string;
  children: ReactNode;
}

export function FieldCard({ title, accessory, hint, error, children }: FieldCardProps): ReactElement {
  return (
    <Card>
      <Row justify="space-between" isWrapping>
        <Text role="heading" variant="bodyStrong">
          {title}
        </Text>
        {accessory}
      </Row>
      {children}
      <FieldError message={error} />
      {hint && !error ? (
        <Text variant="caption" color="secondary">
          {hint}
        </Text>
      ) : null}
    </Card>
  );
}
