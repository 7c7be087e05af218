import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, spacing } from '@/theme';
import { IconButton, LinkButton } from './Button';
import { Column, Row } from './Layout';
import { Text } from './Text';

/** Returns to the previous screen, or to Today when a link or a notification opened this one. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/today');
}

interface NavigationHeaderProps {
  title: string;
  subtitle?: string;
  /** A task that is left, such as a check-in, shows a cross in place of the arrow. */
  leaveIcon?: 'back' | 'close';
  onLeave?: () => void;
  /** One `IconButton`. */
  action?: ReactNode;
}

export function NavigationHeader({
  title,
  subtitle,
  leaveIcon = 'back',
  onLeave = navigateBack,
  action,
}: NavigationHeaderProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Row>
      <IconButton
        icon={leaveIcon === 'back' ? 'chevron-back' : 'close'}
        label={t(leaveIcon)}
        onPress={() => onLeave()}
      />
      <Column gap="none" isFlexible>
        <Text role="heading" variant="bodyStrong" align="center" numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="secondary" align="center" isTabular numberOfLines={2}>
            {subtitle}
          </Text>
        ) : null}
      </Column>
      <View style={styles.action}>{action}</View>
    </Row>
  );
}

/** A tab's title, with a line above it and `IconButton`s beside it. */
export function LargeHeader({
  title,
  overline,
  actions,
}: {
  title: string;
  overline?: string;
  actions?: ReactNode;
}): ReactElement {
  return (
    <Row align="flex-end" style={styles.largeHeader}>
      <Column gap="none" isFlexible>
        {overline ? (
          <Text variant="caption" color="secondary">
            {overline}
          </Text>
        ) : null}
        <Text role="heading" variant="title">
          {title}
        </Text>
      </Column>
      {actions}
    </Row>
  );
}

/** The question or statement that opens a screen's content. */
export function PageTitle({ title, subtitle }: { title: string; subtitle?: string }): ReactElement {
  return (
    <Column gap="sm" style={styles.pageTitle}>
      <Text role="heading" variant="subtitle">
        {title}
      </Text>
      {subtitle ? <Text color="secondary">{subtitle}</Text> : null}
    </Column>
  );
}

interface SectionHeaderProps {
  title: string;
  link?: { label: string; onPress: () => void };
  accessory?: ReactNode;
}

export function SectionHeader({ title, link, accessory }: SectionHeaderProps): ReactElement {
  return (
    <Row justify="space-between" style={styles.sectionHeader}>
      <Text role="heading" variant="heading" style={styles.sectionTitle}>
        {title}
      </Text>
      {accessory}
      {link && <LinkButton {...link} icon="chevron-forward" />}
    </Row>
  );
}

const styles = StyleSheet.create({
  action: { minWidth: MIN_TOUCH_SIZE },
  largeHeader: { paddingLeft: spacing.xs, paddingTop: spacing.md },
  pageTitle: { paddingHorizontal: spacing.xs, paddingVertical: spacing.xs },
  sectionHeader: { paddingHorizontal: spacing.xs, paddingTop: spacing.sm },
  sectionTitle: { flexShrink: 1 },
});
