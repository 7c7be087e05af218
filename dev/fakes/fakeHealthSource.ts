import { countDaysBetween, listDates, toCalendarDate } from '@/domain/calendar';
import type { HealthSource } from '@/services/health/healthSource';
import { useDevStore } from '../devStore';
import { devClock } from './devClock';
import { PRESET_VALUES, WEEKLY_VALUES } from './healthPresets';

export const fakeHealthSource: HealthSource = {
  provider: 'apple_health',
  async getAccess() {
    const { healthPermission } = useDevStore.getState();
    return healthPermission === 'undetermined' || healthPermission === 'denied' ? 'not_granted' : healthPermission;
  },
  async requestAccess() {
    if (useDevStore.getState().healthPermission === 'undetermined')
      useDevStore.setState({ healthPermission: 'granted' });
    return fakeHealthSource.getAccess();
  },
  // The dev menu takes the place of the hub's settings.
  async openSettings() {
    useDevStore.setState({ isMenuHandleVisible: true });
  },
  async read(metric, from, to) {
    const { healthPermission, healthPreset } = useDevStore.getState();
    if (healthPreset === 'failing') throw new Error(`the health fake is set to fail reading ${metric}`);
    if (healthPermission !== 'granted' || healthPreset === 'no_data') return [];
    const today = toCalendarDate(devClock.getNow());
    return listDates(from, to).flatMap((date) => {
      const presetValue = date === today ? PRESET_VALUES[healthPreset]?.[metric] : undefined;
      const value = presetValue ?? WEEKLY_VALUES[metric][countDaysBetween('1970-01-01', date) % 7];
      return value ? { date, value, ...(metric === 'hrv' && { hrvMethod: 'sdnn' as const }) } : [];
    });
  },
};
