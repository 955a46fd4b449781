import type {PlateQuery} from '@curbmark/domain/plateRecords';
import {SECOND_MS} from '@curbmark/domain/time';
import {useIsFocused} from '@react-navigation/native';
import {useEffect} from 'react';
import type {Freshness} from '../../components/plateCheck/VerdictCard';
import {useServices} from '../../context/ServicesContext';
import {useAppSelector} from '../../hooks/useAppSelector';
import {useForegroundEffect} from '../../hooks/useForegroundEffect';
import {
  useGetLocalPlateRecordsQuery,
  useGetServerPlateRecordsQuery,
} from '../../redux/endpoints/plateCheckEndpoints';
import {selectIsOnline} from '../../redux/slices/syncSlice';
import type {Failure} from '../../services/errors';
import {mergeSnapshots, type PlateSnapshot} from '../../services/plateCheck/plateSnapshot';

const CONFIRMATION_INTERVAL_MS = 15 * SECOND_MS;
/** The interval, plus time for the next response to arrive. */
const MAX_LIVE_AGE_MS = 20 * SECOND_MS;

interface PlateSnapshotQuery {
  data: PlateSnapshot | undefined;
  error: Partial<Failure> | undefined;
  freshness: Freshness;
  isFetching: boolean;
  refetch(): void;
}

/** Reads the downloaded records at once, and has the server confirm them while the screen shows. */
export function usePlateSnapshot(query: PlateQuery, now: Date): PlateSnapshotQuery {
  const {clock} = useServices();
  const isOnline = useAppSelector(selectIsOnline);
  const shouldConfirm = useIsFocused() && isOnline;
  const local = useGetLocalPlateRecordsQuery(query);
  const server = useGetServerPlateRecordsQuery(query);
  const refetchServerRecords = server.refetch;
  const {sessions, permits, scofflawEntry} = local.currentData ?? {};

  // A download that changes the vehicle's records restarts the interval with a new confirmation.
  useEffect(() => {
    let cancelTimer: (() => void) | undefined;
    function confirmRecords(): void {
      refetchServerRecords();
      cancelTimer = clock.startTimer(confirmRecords, CONFIRMATION_INTERVAL_MS);
    }
    if (shouldConfirm) {
      confirmRecords();
    }
    return () => cancelTimer?.();
  }, [clock, refetchServerRecords, shouldConfirm, sessions, permits, scofflawEntry]);

  useForegroundEffect(() => {
    if (shouldConfirm) {
      refetchServerRecords();
    }
  });

  function getFreshness(): Freshness {
    if (!isOnline) {
      return 'offline';
    }
    if (server.error) {
      return 'unconfirmed';
    }
    const confirmedAt = server.currentData?.cachedAt;
    const isLive = confirmedAt && now.getTime() - Date.parse(confirmedAt) <= MAX_LIVE_AGE_MS;
    return isLive ? 'live' : 'confirming';
  }

  const data = mergeSnapshots(local.currentData, server.currentData);
  return {
    data,
    error: data || server.isFetching ? undefined : local.error,
    freshness: getFreshness(),
    isFetching: local.isFetching || server.isFetching,
    refetch() {
      local.refetch();
      refetchServerRecords();
    },
  };
}
