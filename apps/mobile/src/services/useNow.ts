import { useCallback, useSyncExternalStore } from 'react';
import { toCalendarDate, type CalendarDate } from '@/domain/calendar';
import { useServices } from './services';

const TICK_MILLISECONDS = 250;
const DATE_POLL_MILLISECONDS = 1000;

function usePolledValue<Value>(getValue: () => Value, intervalMilliseconds: number): Value {
  const subscribe = useCallback(
    (onChange: () => void) => {
      const interval = setInterval(onChange, intervalMilliseconds);
      return () => clearInterval(interval);
    },
    [intervalMilliseconds],
  );
  return useSyncExternalStore(subscribe, getValue);
}

/** Returns the phone's date, and renders again at midnight or after a change of time zone. */
export function useToday(): CalendarDate {
  const { clock } = useServices();
  return usePolledValue(() => toCalendarDate(clock.getNow()), DATE_POLL_MILLISECONDS);
}

/** Returns the whole seconds since `time` (epoch milliseconds), negative before it, and renders once a second. */
export function useSecondsSince(time: number): number {
  const { clock } = useServices();
  return usePolledValue(() => Math.floor((clock.getNow().getTime() - time) / 1000), TICK_MILLISECONDS);
}
