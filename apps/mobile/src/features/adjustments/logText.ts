import type { Adjustment } from '@/api/schema.gen';
import { toCalendarDate, type CalendarDate } from '@/domain/calendar';
import type { Formatter } from '@/i18n/formatter';
import { describeAdjustment } from './describeAdjustment';

export function getCreationDate({ createdAt }: Pick<Adjustment, 'createdAt'>): CalendarDate {
  return toCalendarDate(new Date(createdAt));
}

/** Tue 9 Feb, 19:42 */
export function formatCreationTime(adjustment: Adjustment, format: Formatter): string {
  return `${format.date(getCreationDate(adjustment), 'medium')}, ${format.time(adjustment.createdAt)}`;
}

/** Returns `heading` and one paragraph per entry, as plain text for a message. */
export function formatLogText(heading: string, adjustments: readonly Adjustment[], format: Formatter): string {
  const paragraphs = adjustments.map((adjustment) => {
    const { title, explanation, chips } = describeAdjustment(adjustment, format);
    const header = `${formatCreationTime(adjustment, format)} · ${title}`;
    return [header, explanation, ...chips.map((chip) => `• ${chip}`)].join('\n');
  });
  return [heading, ...paragraphs].join('\n\n');
}
