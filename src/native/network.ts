import NetInfo, {type NetInfoState} from '@react-native-community/netinfo';
import axios from 'axios';
import Config from 'react-native-config';
import type {HttpTransport, NetworkMonitor, NetworkType} from '../capabilities/Network';

/** `isInternetReachable` is ignored, because the server may be on a network without Internet. */
function convertNetworkState({isConnected, type}: NetInfoState): NetworkType {
  if (!isConnected) {
    return 'offline';
  }
  // Charging cradles connect handhelds by Ethernet.
  return type === 'wifi' || type === 'ethernet' ? 'wifi' : 'mobile';
}

export const network: NetworkMonitor = {
  getNetworkType: async () => convertNetworkState(await NetInfo.fetch()),
  addListener: listener => NetInfo.addEventListener(state => listener(convertNetworkState(state))),
};

export function createHttpTransport(): HttpTransport {
  if (!Config.API_URL) {
    throw new Error('API_URL was not set when the app was built');
  }
  return {apiUrl: Config.API_URL, adapter: axios.getAdapter('xhr')};
}
