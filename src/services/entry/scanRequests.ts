import {scanResponseSchema, type PassScan, type ScanResponse} from '@curbmark/domain/passScan';
import type {ApiClient} from '../../api/apiClient';
import {setScanVersion} from '../../database/localScans';
import type {UploadHandler} from '../sync/UploadHandler';

export async function postScan(api: ApiClient, scan: PassScan): Promise<ScanResponse> {
  const {data} = await api.post('/passes/use', scan, {
    validateStatus: status => status === 200 || status === 409,
  });
  return scanResponseSchema.parse(data);
}

export const uploadScan: UploadHandler = async ({api}, row) => {
  const {version} = await postScan(api, JSON.parse(row.payload));
  return transaction => setScanVersion(transaction, row.recordId, version);
};
