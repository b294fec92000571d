import { addEventListener, configure } from '@react-native-community/netinfo';

// By default NetInfo polls a Google address; the API's own responses tell whether it is reachable.
configure({ reachabilityShouldRun: () => false });

/** Calls `listener` with the current state, then on each change. Returns the unsubscriber. */
export function subscribeToNetwork(listener: (isOnline: boolean) => void): () => void {
  return addEventListener((state) => listener(state.isConnected !== false));
}
