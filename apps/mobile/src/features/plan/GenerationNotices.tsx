import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PlanNoticeCode } from '@/api/schema.gen';
import { Notice } from '@/components';

const WARNING_CODES: readonly PlanNoticeCode[] = ['race_timeline_tight', 'race_days_few', 'long_run_below_target'];

/** The compromises that plan generation had to make. */
export function GenerationNotices({ codes }: { codes: readonly PlanNoticeCode[] }): ReactElement {
  const { t } = useTranslation('plan');
  return (
    <>
      {codes.map((code) => (
        <Notice
          key={code}
          message={t(`notice.${code}`)}
          {...(WARNING_CODES.includes(code) && ({ icon: 'warning', tone: 'effort' } as const))}
        />
      ))}
    </>
  );
}
