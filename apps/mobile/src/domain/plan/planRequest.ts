import type { Athlete, BaselineSession, BaselineWeek, GoalEvent, GoalSettings, PlanNoticeCode } from '@/api/schema.gen';

import type { CalendarDate } from '../calendar';
import type { ExerciseCatalog } from '../exercise';

export interface PlanRequest {
  goal: GoalSettings;
  athlete: Athlete;
  startDate: CalendarDate;
  catalog: ExerciseCatalog;
}

/** What the lifting and running generators return. */
export interface Schedule {
  weeks: BaselineWeek[];
  /** In date order, including any on the target date, which `event` then replaces. */
  sessions: BaselineSession[];
  event?: GoalEvent;
  notices: PlanNoticeCode[];
}
