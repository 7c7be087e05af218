import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components';
import type { Restriction } from '@/domain/adaptation/planView';
import { useFormat } from '@/i18n/useFormat';

/** An active restriction with its end date, and the professional-evaluation notice when it applies. */
export function RestrictionNotice({ restriction }: { restriction: Restriction }): ReactElement {
  const { t } = useTranslation('training');
  const format = useFormat();
  const { area, endDate, needsEvaluation } = restriction;
  return (
    <Notice
      icon="bandage"
      tone="health"
      title={t('restriction.title', { area: t(`bodyArea.${area}`), date: format.inlineDate(endDate, 'full') })}
      message={
        needsEvaluation ? `${t('restriction.message')} ${t('restriction.evaluation')}` : t('restriction.message')
      }
    />
  );
}
