import type {Device} from '@curbmark/domain/device';
import type {Officer} from '@curbmark/domain/officer';
import {callService, serverApi} from '../baseApis';

export const {
  useListDevicesQuery,
  useListOfficersQuery,
  useSaveOfficerMutation,
  useSignOutDeviceMutation,
} = serverApi.enhanceEndpoints({addTagTypes: ['devices', 'officers']}).injectEndpoints({
  endpoints: build => ({
    listOfficers: build.query<Officer[], void>({
      queryFn: callService(async ({api}) => (await api.get('/officers')).data.officers),
      providesTags: ['officers'],
    }),
    saveOfficer: build.mutation<Officer, Officer>({
      queryFn: callService(
        async ({api}, officer) => (await api.put(`/officers/${officer.id}`, officer)).data,
      ),
      invalidatesTags: ['devices', 'officers'],
    }),
    listDevices: build.query<Device[], void>({
      queryFn: callService(async ({api}) => (await api.get('/devices')).data.devices),
      providesTags: ['devices'],
    }),
    signOutDevice: build.mutation<null, string>({
      queryFn: callService(async ({api}, deviceId) => {
        await api.post(`/devices/${deviceId}/sign-out`, {});
        return null;
      }),
      invalidatesTags: ['devices'],
    }),
  }),
});
