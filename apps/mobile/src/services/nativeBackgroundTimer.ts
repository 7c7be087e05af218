import Timer from 'react-native-background-timer';
import type { BackgroundTimer } from './backgroundTimer';

/** iOS suspends these timers after about 30 s in the background, so a timer must never be the only alert. */
export const nativeBackgroundTimer: BackgroundTimer = {
  schedule(callback, delayMilliseconds) {
    const timeoutId = Timer.setTimeout(callback, delayMilliseconds);
    return () => Timer.clearTimeout(timeoutId);
  },
};
