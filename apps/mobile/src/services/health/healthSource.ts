import type { HealthMetric, HealthSample } from '@/api/schema.gen';
import type { CalendarDate } from '@/domain/calendar';

/**
 * `granted` means that at least one metric may be readable. iOS hides whether reading was denied, so there it only
 * means that the user has answered.
 */
export type HealthAccess = 'unavailable' | 'update_required' | 'not_granted' | 'granted';

export type HealthReading = Pick<HealthSample, 'date' | 'value' | 'hrvMethod'>;

/** The phone's health data hub. */
export interface HealthSource {
  provider: 'apple_health' | 'health_connect';
  getAccess(): Promise<HealthAccess>;
  requestAccess(): Promise<HealthAccess>;
  /** Opens the hub's permission settings, or its store page while it needs installing or updating. */
  openSettings(): Promise<void>;
  /** Returns one reading per date with data, from `from` through `to`. A metric without permission has none. */
  read(metric: HealthMetric, from: CalendarDate, to: CalendarDate): Promise<HealthReading[]>;
}
