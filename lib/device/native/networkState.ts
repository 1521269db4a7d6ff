import * as ExpoNetwork from 'expo-network';

import type { NetworkState } from '../network';

export function watchNetworkState(listener: (state: NetworkState) => void): () => void {
  function reportState({ type }: ExpoNetwork.NetworkState): void {
    listener({ isCellular: type === ExpoNetwork.NetworkStateType.CELLULAR });
  }

  void ExpoNetwork.getNetworkStateAsync().then(reportState);
  const subscription = ExpoNetwork.addNetworkStateListener(reportState);
  return () => subscription.remove();
}
