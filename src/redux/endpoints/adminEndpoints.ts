import {REFERENCE_RESOURCE_NAMES, type ReferenceResource} from '@curbmark/domain/reference';
import type {ReferenceRecord} from '@curbmark/domain/referenceSearch';
import type {Settings} from '@curbmark/domain/settings';
import {callService, serverApi} from '../baseApis';
import {CURSOR_PAGING, type ServerPage} from '../serverPages';

interface SearchFilter {
  search: string;
  /** For passes. */
  eventId?: string;
}

/** The server derives a pass's use from its scans. */
type RecordToSave = {
  [Resource in ReferenceResource]: {
    resource: Resource;
    record: Omit<ReferenceRecord<Resource>, 'status' | 'usedAt' | 'usedByDeviceId' | 'version'>;
  };
}[ReferenceResource];

/** Each resource name is a tag type. A resource's lists have the tag ID 'LIST'. */
export const adminApi = serverApi.enhanceEndpoints({addTagTypes: REFERENCE_RESOURCE_NAMES});

// Each write starts a download, because this device has no socket in return-to-base mode.
export const {
  useDeleteRecordMutation,
  useGetSettingsQuery,
  useSaveRecordMutation,
  useSaveSettingsMutation,
  useSearchEventsInfiniteQuery,
  useSearchPassesInfiniteQuery,
  useSearchPermitsInfiniteQuery,
  useSearchScofflawEntriesInfiniteQuery,
  useSearchViolationCodesInfiniteQuery,
  useSearchZonesInfiniteQuery,
} = adminApi.injectEndpoints({
  endpoints: build => {
    const buildSearch = <Resource extends ReferenceResource>(resource: Resource) =>
      build.infiniteQuery<ServerPage<ReferenceRecord<Resource>>, SearchFilter, string | null>({
        infiniteQueryOptions: CURSOR_PAGING,
        queryFn: callService(async ({api}, {queryArg, pageParam}) => {
          const params = {...queryArg, cursor: pageParam};
          return (await api.get(`/reference/${resource}`, {params})).data;
        }),
        providesTags: [{type: resource, id: 'LIST'}],
      });

    return {
      searchEvents: buildSearch('events'),
      searchPasses: buildSearch('passes'),
      searchPermits: buildSearch('permits'),
      searchScofflawEntries: buildSearch('scofflaw-entries'),
      searchViolationCodes: buildSearch('violation-codes'),
      searchZones: buildSearch('zones'),
      saveRecord: build.mutation<null, RecordToSave>({
        queryFn: callService(async ({api, syncService}, {resource, record}) => {
          await api.put(`/reference/${resource}/${record.id}`, record, {
            params: {rejectDuplicate: true},
          });
          syncService.downloadChanges();
          return null;
        }),
        invalidatesTags: (_result, _error, {resource}) => [resource],
      }),
      deleteRecord: build.mutation<null, {resource: ReferenceResource; id: string}>({
        queryFn: callService(async ({api, syncService}, {resource, id}) => {
          await api.delete(`/reference/${resource}/${id}`);
          syncService.downloadChanges();
          return null;
        }),
        // A refetch of the deleted record would show an error while its screen closes.
        invalidatesTags: (_result, _error, {resource}) => [{type: resource, id: 'LIST'}],
      }),
      getSettings: build.query<Settings, void>({
        queryFn: callService(async ({api}) => (await api.get('/settings')).data),
      }),
      saveSettings: build.mutation<null, Partial<Settings>>({
        queryFn: callService(async ({api, syncService}, settings) => {
          await api.patch('/settings', settings);
          syncService.downloadChanges();
          return null;
        }),
      }),
    };
  },
});
