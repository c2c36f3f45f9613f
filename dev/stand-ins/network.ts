import { deviceNetwork } from '@/lib/services/device/network';
import type { NetworkService } from '@/lib/services/network';
import { getDevControls, useDevControls } from '../controls';

export function assertNetworkIsUp(): void {
  const { isAirplaneMode, isRouteLost } = getDevControls();
  if (isAirplaneMode || isRouteLost) throw new TypeError('isAirplaneMode or isRouteLost is on');
}

/** The real network, behind the dev panel's airplane mode. */
export const switchableNetwork: NetworkService = {
  async sendRequest(request, signal) {
    assertNetworkIsUp();
    return deviceNetwork.sendRequest(request, signal);
  },

  async sendFile(request, body, signal) {
    assertNetworkIsUp();
    return deviceNetwork.sendFile(request, body, signal);
  },

  watchConnection(listener) {
    let isConnected = true;
    const reportState = (): void => listener(isConnected && !getDevControls().isAirplaneMode);
    const stopWatchingControls = useDevControls.subscribe(reportState);
    const stopWatchingDevice = deviceNetwork.watchConnection((isOnline) => {
      isConnected = isOnline;
      reportState();
    });
    return () => {
      stopWatchingControls();
      stopWatchingDevice();
    };
  },
};
