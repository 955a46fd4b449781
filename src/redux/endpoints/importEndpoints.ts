import type {ImportReport} from '@curbmark/domain/imports';
import {uploadImportFile, type ImportUpload} from '../../services/imports/uploadImportFile';
import {callService} from '../baseApis';
import {adminApi} from './adminEndpoints';

export const {useImportFileMutation} = adminApi.injectEndpoints({
  endpoints: build => ({
    importFile: build.mutation<ImportReport, ImportUpload>({
      queryFn: callService(async ({api, syncService}, upload) => {
        const report = await uploadImportFile(api, upload);
        // After a dry run, the download supplies the names of the zones in the preview.
        syncService.downloadChanges();
        return report;
      }),
      invalidatesTags: (_result, _error, {resource, dryRun}) => (dryRun ? [] : [resource]),
    }),
  }),
});
