import { deviceNetwork } from '@/lib/services/device/network';
import type { NetworkService } from '@/lib/services/network';
import { getDevControls, useDevControls } from '../controls';

/** The real network, behind the dev panel's airplane mode. */
export const switchableNetwork: NetworkService = {
  async sendRequest(request, signal) {
    if (getDevControls().isAirplaneMode) throw new TypeError('isAirplaneMode is on');
    return deviceNetwork.sendRequest(request, signal);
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
