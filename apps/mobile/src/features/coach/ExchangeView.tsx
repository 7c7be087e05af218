import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import type { CoachLink, CoachMessage } from '@/api/schema.gen';
import { Button, Column, Divider, Icon, Row, Text, Touchable, type IconName } from '@/components';
import { openAdjustment } from '@/features/adjustments/AdjustmentRow';
import { openExercise } from '@/features/library/openExercise';
import { useCommand } from '@/providers/useCommand';
import { createStyles, MIN_TOUCH_SIZE, radius, spacing, useTheme } from '@/theme';
import { retryQuestion } from './commands';
import type { Exchange } from './queries';

const FAILURE_CODES = ['timeout', 'rate_limited', 'unreachable'] as const;

const LINK_TYPES: Record<CoachLink['type'], { icon: IconName; open: (id: string) => void }> = {
  adjustment: { icon: 'time-outline', open: openAdjustment },
  exercise: { icon: 'barbell-outline', open: openExercise },
  evidence: { icon: 'book-outline', open: (topic) => router.push({ pathname: '/evidence', params: { topic } }) },
};

function LinkRow({ link: { type, id, label } }: { link: CoachLink }): ReactElement {
  const { icon, open } = LINK_TYPES[type];
  return (
    <Touchable onPress={() => open(id)} style={useStyles().link}>
      <Icon name={icon} size={18} color="training" />
      <Text variant="label" color="training" isFlexible>
        {label}
      </Text>
      <Icon name="chevron-forward" size={16} color="secondary" />
    </Touchable>
  );
}

function AnswerBubble({ answer: { text, source, links = [] } }: { answer: CoachMessage }): ReactElement {
  const { t } = useTranslation('coach');
  const styles = useStyles();
  const isSafety = source === 'safety';
  return (
    <Column gap="sm" testID="coach-answer" style={[styles.bubble, styles.answer, isSafety && styles.safetyAnswer]}>
      {isSafety && (
        <Row gap="xs">
          <Icon name="medkit" size={16} color="health" />
          <Text variant="label" color="health" isFlexible>
            {t('safetyTitle')}
          </Text>
        </Row>
      )}
      <Text selectable accessibilityLanguage="es">
        {text}
      </Text>
      {source === 'language_model' && (
        <Text variant="caption" color="secondary">
          {t('modelNote')}
        </Text>
      )}
      {links.length > 0 && (
        <View style={styles.links}>
          <Divider />
          {links.map((link) => (
            <LinkRow key={link.type + link.id} link={link} />
          ))}
        </View>
      )}
    </Column>
  );
}

function QuestionStatus({ question: { id, status, failureCode } }: { question: CoachMessage }): ReactElement {
  const { t } = useTranslation(['coach', 'common']);
  const styles = useStyles();
  const { colors } = useTheme();
  const retry = useCommand(retryQuestion);
  if (status === 'queued') {
    return (
      <Row gap="xs" justify="flex-end">
        <Icon name="time-outline" size={14} color="secondary" />
        <Text variant="caption" color="secondary">
          {t('status.queued')}
        </Text>
      </Row>
    );
  }
  if (status === 'failed') {
    return (
      <Column gap="sm" align="flex-end">
        <Text role="alert" variant="caption" color="health" align="right">
          {t(`failure.${FAILURE_CODES.find((code) => code === failureCode) ?? 'other'}`)}
        </Text>
        <Button label={t('common:retry')} icon="refresh" variant="surface" isCompact onPress={() => retry.run(id)} />
      </Column>
    );
  }
  return (
    <Row style={[styles.bubble, styles.answer]}>
      <ActivityIndicator aria-hidden color={colors.secondaryText} />
      <Text color="secondary">{t('status.sent')}</Text>
    </Row>
  );
}

/** A question, followed by its answer or by the reason that it has none yet. */
export function ExchangeView({ exchange: { question, answer } }: { exchange: Exchange }): ReactElement {
  const styles = useStyles();
  return (
    <Column gap="sm">
      <View style={[styles.bubble, styles.question]}>
        <Text selectable color="onPrimary">
          {question.text}
        </Text>
      </View>
      <View aria-live="polite">
        {answer ? <AnswerBubble answer={answer} /> : <QuestionStatus question={question} />}
      </View>
    </Column>
  );
}

const useStyles = createStyles(({ colors, tones, shadows }) => ({
  bubble: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md, borderRadius: radius.card },
  question: {
    alignSelf: 'flex-end',
    maxWidth: '85%',
    borderBottomRightRadius: spacing.sm,
    backgroundColor: colors.primary,
  },
  answer: {
    alignSelf: 'flex-start',
    maxWidth: '94%',
    borderBottomLeftRadius: spacing.sm,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  safetyAnswer: { backgroundColor: tones.health.tint },
  links: { marginBottom: -spacing.sm },
  link: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
}));
