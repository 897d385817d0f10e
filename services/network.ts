import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

/** A hint only: whether the server is reachable is judged by the till's own requests. */
export function onNetworkChange(listener: () => void): void {
  // Its own probe would poll an outside host.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(listener);
  AppState.addEventListener('change', (state) => state === 'active' && listener());
}
