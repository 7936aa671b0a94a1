import NetInfo from '@react-native-community/netinfo';

import { API_URL } from '@/constants/app';

// Left alone, netinfo polls a Google host. Our own requests tell us if the server can be reached.
NetInfo.configure({ reachabilityUrl: `${API_URL}/health`, reachabilityShouldRun: () => false });

export function watchNetwork(onChange: (isConnected: boolean) => void): () => void {
  return NetInfo.addEventListener(({ isConnected }) => onChange(isConnected !== false));
}

/** iOS does not tell an app what happened to the network while it was away. */
export function recheckNetwork(): void {
  NetInfo.refresh().catch(() => undefined);
}
