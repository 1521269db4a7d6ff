import * as ExpoNetwork from 'expo-network';

import type { NetworkState } from '../network';

export function watchNetworkState(listener: (state: NetworkState) => void): () => void {
  let previous: ExpoNetwork.NetworkState = {};

  function reportState({ type, isInternetReachable }: ExpoNetwork.NetworkState): void {
    // Android repeats the state whenever the signal strength or the bandwidth changes.
    if (type === previous.type && isInternetReachable === previous.isInternetReachable) return;
    previous = { type, isInternetReachable };
    listener({ isCellular: type === ExpoNetwork.NetworkStateType.CELLULAR });
  }

  void ExpoNetwork.getNetworkStateAsync().then(reportState);
  const subscription = ExpoNetwork.addNetworkStateListener(reportState);
  return () => subscription.remove();
}
