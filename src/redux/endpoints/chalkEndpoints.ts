import type {Vehicle} from '@curbmark/domain/plate';
import {CHALK_TIMER_TOPICS} from '../../services/chalk/chalkService';
import type {ChalkTimer} from '../../services/chalk/chalkTimers';
import {callService, localApi} from '../baseApis';

interface ChalkFormContext {
  timer: ChalkTimer | null;
  lastLocationText: string;
}

export const {useGetChalkFormContextQuery, useListVehicleTimersQuery, useListZoneTimersQuery} =
  localApi.injectEndpoints({
    endpoints: build => ({
      // It has no tags, so a download cannot turn an open form into a recheck or the reverse.
      // `routeKey` keeps a new screen from using the result of one that is still closing.
      getChalkFormContext: build.query<ChalkFormContext, {vehicle: Vehicle; routeKey: string}>({
        queryFn: callService(async ({chalkService}, {vehicle}) => ({
          timer: await chalkService.findTimer(vehicle),
          lastLocationText: await chalkService.getLastLocationText(),
        })),
      }),
      listVehicleTimers: build.query<ChalkTimer[], Vehicle>({
        queryFn: callService(({chalkService}, vehicle) => chalkService.listVehicleTimers(vehicle)),
        providesTags: CHALK_TIMER_TOPICS,
      }),
      listZoneTimers: build.query<ChalkTimer[], string>({
        queryFn: callService(({chalkService}, zoneId) => chalkService.listZoneTimers(zoneId)),
        providesTags: CHALK_TIMER_TOPICS,
      }),
    }),
  });
