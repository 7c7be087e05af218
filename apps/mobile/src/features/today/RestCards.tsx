import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Pause } from '@/api/schema.gen';
import { Button, Card, Column, DividedList, IconTile, Row, Text, type IconName } from '@/components';
import type { PlanView } from '@/domain/adaptation/planView';
import { StartTodaySheet } from '@/features/session/StartTodaySheet';
import { endPause } from '@/features/training/commands';
import { useFormat } from '@/i18n/useFormat';
import { useCommand } from '@/providers/useCommand';
import { spacing } from '@/theme';
import { CardOverline, EmergencyButton, NextSessionRow, StartButton } from './cardParts';
import type { RestReason } from './todayState';

const PAUSE_ICONS: Record<Pause['reason'], IconName> = { illness: 'thermometer', travel: 'airplane', other: 'pause' };

interface RestSummaryProps {
  plan: PlanView;
  icon: IconName;
  title: string;
  message: string;
}

function RestSummary({ plan, icon, title, message }: RestSummaryProps): ReactElement {
  return (
    <DividedList>
      <Row gap="md" style={{ paddingBottom: spacing.md }}>
        <Column gap="xs" isFlexible>
          <Text role="heading" variant="heading">
            {title}
          </Text>
          <Text variant="caption" color="secondary">
            {message}
          </Text>
        </Column>
        <IconTile name={icon} tone="recovery" size={56} />
      </Row>
      {plan.nextSession && <NextSessionRow session={plan.nextSession} />}
    </DividedList>
  );
}

export function RestCard({ plan, reason }: { plan: PlanView; reason: RestReason }): ReactElement {
  const { t } = useTranslation('today');
  const { nextSession } = plan;
  // A new plan's first session is the primary action and starts at once. After that, resting is, and a start is previewed.
  const hasTrained = plan.sessions.some(({ log }) => log);
  const [isPreviewOpen, setIsPreviewOpen] = useState(false);
  return (
    <Card testID="today-card">
      <CardOverline plan={plan} status={{ label: t('status.rest'), tone: 'recovery' }} />
      <RestSummary
        plan={plan}
        icon="cafe"
        title={t('rest.title')}
        message={t(`rest.${reason === 'scheduled' && !hasTrained ? 'beforeFirstSession' : reason}`)}
      />
      <Row isWrapping align="stretch">
        {nextSession && !nextSession.prescription.event && (
          <StartButton
            session={nextSession}
            label={t('rest.startEarly')}
            variant={hasTrained ? 'secondary' : 'primary'}
            isCompact
            {...(hasTrained && { onPress: () => setIsPreviewOpen(true) })}
          />
        )}
        <EmergencyButton />
      </Row>
      {isPreviewOpen && nextSession && (
        <StartTodaySheet sessionId={nextSession.id} onClose={() => setIsPreviewOpen(false)} />
      )}
    </Card>
  );
}

export function PauseCard({ plan, pause }: { plan: PlanView; pause: Pause }): ReactElement {
  const { t } = useTranslation('today');
  const format = useFormat();
  const resume = useCommand(endPause);
  return (
    <Card testID="today-card">
      <CardOverline plan={plan} status={{ label: t('status.paused'), tone: 'effort', icon: 'pause' }} />
      <RestSummary
        plan={plan}
        icon={PAUSE_ICONS[pause.reason]}
        title={t('paused.title', { date: format.inlineDate(pause.endDate, 'long') })}
        message={t('paused.message')}
      />
      <Button
        label={t('paused.resume')}
        variant="secondary"
        isLoading={resume.isRunning}
        onPress={() => resume.run(pause.id)}
      />
    </Card>
  );
}
