import type {Role} from '@curbmark/domain/officer';
import type {Shift} from '@curbmark/domain/shift';
import type {NetworkType} from '../../capabilities/Network';

export type UploadBlocker = 'signedOut' | 'offline' | 'wifiRequired';

export interface SyncPolicy {
  /** Why nothing may be uploaded now, not even on Sync Now. */
  uploadBlocker: UploadBlocker | null;
  /** Whether sync runs without the user asking. */
  isAutomatic: boolean;
}

export interface SyncConditions {
  role: Role | undefined;
  latestShift: Pick<Shift, 'syncMode' | 'endedAt'> | null;
  networkType: NetworkType;
}

export function getSyncPolicy({role, latestShift, networkType}: SyncConditions): SyncPolicy {
  if (!role) {
    return {uploadBlocker: 'signedOut', isAutomatic: false};
  }
  if (networkType === 'offline') {
    return {uploadBlocker: 'offline', isAutomatic: false};
  }
  if (role === 'attendant' || latestShift?.syncMode !== 'returnToBase') {
    return {uploadBlocker: null, isAutomatic: true};
  }
  return {
    uploadBlocker: networkType === 'wifi' ? null : 'wifiRequired',
    isAutomatic: latestShift.endedAt !== null,
  };
}
