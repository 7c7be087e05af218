import NetInfo from '@react-native-community/netinfo';
import { createStore } from 'zustand';
import type { Connectivity } from './connectivity';

export function createNetInfoConnectivity(): Connectivity {
  // Only the link state is used, so the library must not probe a third-party host for reachability.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const store = createStore(() => true);
  NetInfo.addEventListener(({ isConnected }) => store.setState(isConnected !== false));
  return { isOnline: store.getState, subscribe: store.subscribe };
}
