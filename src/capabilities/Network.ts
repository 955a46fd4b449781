import type {AxiosAdapter} from 'axios';

export type NetworkType = 'offline' | 'mobile' | 'wifi';

export interface NetworkMonitor {
  getNetworkType(): Promise<NetworkType>;
  /** Returns a function that removes `listener`. */
  addListener(listener: (networkType: NetworkType) => void): () => void;
}

export interface HttpTransport {
  apiUrl: string;
  adapter: AxiosAdapter;
}
