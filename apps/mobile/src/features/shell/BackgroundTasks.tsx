import { useCoachQueue } from '@/features/coach/useCoachQueue';
import { useHealthImportTask } from '@/features/health/useHealthImport';
import { useMealPlanUpdates } from '@/features/nutrition/useMealPlanUpdates';
import { useAchievementTask } from '@/features/progress/useAchievementTask';
import { useReminderTask } from '@/features/reminders/useReminderTask';
import { useReviewTask } from '@/features/review/useReviewTask';
import { useScannerQueues } from '@/features/scanner/useScannerQueues';

/** Runs the work that belongs to no screen, for as long as an account is open. */
export function BackgroundTasks(): null {
  useHealthImportTask();
  useMealPlanUpdates();
  useAchievementTask();
  useReminderTask();
  useScannerQueues();
  useReviewTask();
  useCoachQueue();
  return null;
}
