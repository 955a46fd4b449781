import type {Vehicle} from '@curbmark/domain/plate';
import {evaluatePlateStatus} from '@curbmark/domain/plateStatus';
import {SECOND_MS} from '@curbmark/domain/time';
import type {ReactElement} from 'react';
import {QueryView} from '../../../components/QueryView';
import {useCurrentTime} from '../../../hooks/useCurrentTime';
import {useShift} from '../../../hooks/useShift';
import {useTimeZone} from '../../../hooks/useTimeZone';
import {useGetLocalPlateRecordsQuery} from '../../../redux/endpoints/plateCheckEndpoints';
import {VerdictCard} from './VerdictCard';

export function PlateResult({vehicle}: {vehicle: Vehicle}): ReactElement {
  const query = useGetLocalPlateRecordsQuery(vehicle);
  const zoneId = useShift().currentZone.id;
  const timeZone = useTimeZone();
  const now = useCurrentTime(SECOND_MS);
  return (
    <QueryView query={{...query, data: query.currentData}}>
      {records => (
        <VerdictCard
          vehicle={vehicle}
          status={evaluatePlateStatus({...records, zoneId, timeZone, now})}
          cachedAt={records.cachedAt}
          now={now}
        />
      )}
    </QueryView>
  );
}
