import {getDownloadCutoffs} from '@curbmark/domain/referencePage';
import {SECOND_MS} from '@curbmark/domain/time';
import type {ComponentProps} from 'react';
import type {QueryView} from '../../../components/QueryView';
import {useCurrentTime} from '../../../hooks/useCurrentTime';
import {useShift} from '../../../hooks/useShift';
import {useListZoneTimersQuery} from '../../../redux/endpoints/chalkEndpoints';
import type {ChalkTimer} from '../../../services/chalk/chalkTimers';

const REFRESH_INTERVAL_MS = 5 * SECOND_MS;

interface ZoneTimers {
  query: ComponentProps<typeof QueryView<ChalkTimer[]>>['query'];
  now: Date;
}

/** The current zone's timers. One that expires after the query has run is left out too. */
export function useZoneTimers(): ZoneTimers {
  const query = useListZoneTimersQuery(useShift().currentZone.id);
  const now = useCurrentTime(REFRESH_INTERVAL_MS);
  const {chalkDueAt} = getDownloadCutoffs(now);
  return {
    query: {...query, data: query.currentData?.filter(({dueAt}) => dueAt >= chalkDueAt)},
    now,
  };
}
