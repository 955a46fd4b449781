import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {copyWithStructuralSharing} from '@reduxjs/toolkit/query';
import type {NetworkType} from '../../capabilities/Network';
import {
  INITIAL_DOWNLOAD_STATE,
  type DownloadState,
} from '../../services/reference/applyReferencePage';
import {INITIAL_SYNC_STATUS, type SyncStatus} from '../../services/sync/syncService';

interface SyncSliceState {
  networkType: NetworkType;
  status: SyncStatus;
  download: DownloadState;
}

const initialState: SyncSliceState = {
  networkType: 'offline',
  status: INITIAL_SYNC_STATUS,
  download: INITIAL_DOWNLOAD_STATE,
};

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    setNetworkType(state, action: PayloadAction<NetworkType>) {
      state.networkType = action.payload;
    },
    setStatus(state, action: PayloadAction<SyncStatus>) {
      Object.assign(state.status, action.payload);
    },
    setDownloadState(state, action: PayloadAction<DownloadState>) {
      // Every page repeats the settings. Keeping the same object avoids a render on each download.
      state.download = copyWithStructuralSharing(state.download, action.payload);
    },
  },
  selectors: {
    selectIsOnline: state => state.networkType !== 'offline',
    selectCachedAt: state => state.download.cachedAt,
    selectSettings: state => state.download.settings,
  },
});

export const {selectCachedAt, selectIsOnline, selectSettings} = syncSlice.selectors;
