import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import type { NetworkService } from '../network';
import { sendFile } from './file-transfer';

export const deviceNetwork: NetworkService = {
  sendRequest: (request, signal) => fetch(request, { signal }),
  sendFile,

  watchConnection(listener) {
    const reportState = (state: NetworkState): void => listener(state.isConnected !== false);
    const subscription = addNetworkStateListener(reportState);
    void getNetworkStateAsync().then(reportState);
    return () => subscription.remove();
  },
};
