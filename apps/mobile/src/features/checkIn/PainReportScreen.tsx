import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Adjustment, BodyArea } from '@/api/schema.gen';
import { Button, Card, FieldError, NavigationHeader, Notice, PageTitle, Screen } from '@/components';
import { PAIN_THRESHOLD, RESTRICTION_DAY_COUNT } from '@/domain/adaptation/thresholds';
import { reportPain } from '@/features/training/commands';
import { useCommand } from '@/providers/useCommand';
import { BodyAreaPicker, CheckInSlider } from './CheckInSlider';
import { PlanChangesSheet } from './PlanChangesSheet';

export function PainReportScreen(): ReactElement {
  const { t } = useTranslation('checkIn');
  const reporting = useCommand(reportPain);
  const [pain, setPain] = useState(PAIN_THRESHOLD);
  const [painAreas, setPainAreas] = useState<BodyArea[]>([]);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [adjustments, setAdjustments] = useState<Adjustment[] | null>(null);

  function save(): void {
    setIsSubmitted(true);
    if (painAreas.length > 0) reporting.run({ pain, painAreas }, setAdjustments);
  }

  return (
    <Screen
      header={<NavigationHeader leaveIcon="close" title={t('report.title')} />}
      footer={
        <>
          <FieldError message={isSubmitted && painAreas.length === 0 ? t('report.missingArea') : undefined} />
          <Button label={t('report.save')} isLoading={reporting.isRunning} onPress={save} />
        </>
      }
    >
      <PageTitle
        title={t('report.question')}
        subtitle={t('report.rule', { threshold: PAIN_THRESHOLD, dayCount: RESTRICTION_DAY_COUNT })}
      />
      <Card>
        <CheckInSlider name="pain" value={pain} onChange={setPain} />
        <BodyAreaPicker areas={painAreas} onChange={setPainAreas} />
      </Card>
      <Notice icon="medkit" tone="neutral" message={t('report.disclaimer')} />
      {adjustments && <PlanChangesSheet adjustments={adjustments} onClose={() => setAdjustments(null)} />}
    </Screen>
  );
}
