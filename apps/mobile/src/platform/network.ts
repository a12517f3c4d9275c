import { onlineManager } from '@tanstack/react-query';
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

export async function watchNetwork(): Promise<void> {
  // Not `isInternetReachable`: the server may stand on a local network with no way out.
  const note = (state: NetworkState): void => onlineManager.setOnline(state.isConnected !== false);
  onlineManager.setEventListener(() => {
    const subscription = addNetworkStateListener(note);
    return () => subscription.remove();
  });
  // A phone tells an app in the background nothing, and Android may cut its network meanwhile.
  AppState.addEventListener('change', (state) => {
    if (state === 'active') void getNetworkStateAsync().then(note);
  });
  note(await getNetworkStateAsync());
}

export function isOnline(): boolean {
  return onlineManager.isOnline();
}

export function useIsOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, isOnline);
}
