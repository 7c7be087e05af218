import { toLocalInstant } from '@/domain/calendar';
import type { TestClock } from '@/testing/createTestContext';
import { useDevStore } from '../devStore';

/** A running clock that the dev menu and scenarios can move. */
export const devClock: TestClock = {
  getNow: () => new Date(Date.now() + useDevStore.getState().clockOffsetMilliseconds),
  setDate(date, hour = 9, minute = 0) {
    useDevStore.setState({ clockOffsetMilliseconds: toLocalInstant(date, hour, minute).getTime() - Date.now() });
  },
  advance(milliseconds) {
    useDevStore.setState((state) => ({ clockOffsetMilliseconds: state.clockOffsetMilliseconds + milliseconds }));
  },
};
