import { useNetworkState } from 'expo-network';

/** False only when the device knows that it has no network. Our server may be on a local one. */
export function useOnline(): boolean {
  return useNetworkState().isConnected !== false;
}
