import type { NetworkState } from '@/lib/device/system'
import type * as ExpoNetwork from 'expo-network'

/** An unknown state counts as online, so that the request itself decides. */
export function createNetworkState(
  library: Pick<typeof ExpoNetwork, 'getNetworkStateAsync'>
): NetworkState {
  return { isOnline: async () => (await library.getNetworkStateAsync()).isConnected !== false }
}
