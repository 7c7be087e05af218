import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card, DividedList, IconTile, Row, Text, type IconName } from '@/components';
import { spacing, type Tone } from '@/theme';

interface SectionCardProps {
  title: string;
  icon: IconName;
  tone: Tone;
  children: ReactNode;
}

export function SectionCard({ title, icon, tone, children }: SectionCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      <Row gap="md">
        <IconTile name={icon} tone={tone} size={28} />
        <Text role="heading" variant="bodyStrong" isFlexible>
          {title}
        </Text>
      </Row>
      <DividedList>{children}</DividedList>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.xs, paddingBottom: spacing.xs } });
