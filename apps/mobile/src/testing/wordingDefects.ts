import type { Adjustment } from '@/api/schema.gen';
import type { PlanView } from '@/domain/adaptation/planView';
import { describeAdjustment } from '@/features/adjustments/describeAdjustment';
import { listCauseDetails, listCauseEvents } from '@/features/adjustments/wording/causes';
import { listLoadLines, listSessionChanges } from '@/features/adjustments/wording/changeList';
import { createWordingContext } from '@/features/adjustments/wording/context';
import { Formatter } from '@/i18n/formatter';

const FORMATTERS = [new Formatter('en', 'imperial'), new Formatter('es', 'metric')];

/** Matches empty text, a placeholder, a translation key, an enum value, an ISO date, a UUID or a missing value. */
export const RAW_TEXT_PATTERN = /^$|{{|[a-z][.:_][a-z]|\d{4}-\d\d-|[\da-f]{8}-|undefined|null|NaN|\[object|\s\s|\s[.,]/;

function listTexts(adjustment: Adjustment, { sessions }: PlanView, format: Formatter): (string | undefined)[] {
  const context = createWordingContext(format);
  const sessionChanges = listSessionChanges(adjustment, sessions, context);
  const lines = [
    ...sessionChanges.flatMap((session) => [...session.lines, ...session.setCountLines]),
    ...listLoadLines(adjustment, context),
  ];
  return [
    ...Object.values(describeAdjustment(adjustment, format)).flat(),
    ...listCauseEvents(adjustment, sessions, context).flatMap(({ title, note }) => [title, note]),
    ...listCauseDetails(adjustment, context).flatMap(({ label, value }) => [label, value]),
    ...sessionChanges.map(({ label }) => label),
    ...lines.flatMap(({ label, before, after, note }) => [label, before, after, note]),
  ];
}

/** Returns each text of `adjustments`, in either language, that is not fit to be shown. */
export function listWordingDefects(adjustments: readonly Adjustment[], plan: PlanView): string[] {
  return FORMATTERS.flatMap((format) =>
    adjustments.flatMap((adjustment) => listTexts(adjustment, plan, format)),
  ).filter((text): text is string => text !== undefined && RAW_TEXT_PATTERN.test(text));
}
