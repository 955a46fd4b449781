import {evaluatePlateStatus} from '@curbmark/domain/plateStatus';
import {listPlateWarnings} from '@curbmark/domain/plateWarnings';
import {SECOND_MS} from '@curbmark/domain/time';
import {useIsFocused} from '@react-navigation/native';
import {useEffect, useEffectEvent, type ReactElement} from 'react';
import {VerdictCard} from '../../../components/plateCheck/VerdictCard';
import {WarningBanner} from '../../../components/plateCheck/WarningBanner';
import {QueryView} from '../../../components/QueryView';
import type {PlateCheckRecord} from '../../../database/plateChecks';
import {useCurrentTime} from '../../../hooks/useCurrentTime';
import {useShift} from '../../../hooks/useShift';
import {useTimeZone} from '../../../hooks/useTimeZone';
import {usePlateSnapshot} from '../usePlateSnapshot';
import {ScofflawBanner} from './ScofflawBanner';
import {SpaceNumberButton} from './SpaceNumberButton';
import {VehicleRecords} from './VehicleRecords';

interface Props {
  check: PlateCheckRecord;
  spaceNumber: string | null;
  onSpaceNumberChange(spaceNumber: string | null): void;
  /** Called when the result on screen no longer agrees with `check`. */
  onCheckChange(check: PlateCheckRecord): void;
}

export function PlateResult({
  check,
  spaceNumber,
  onSpaceNumberChange,
  onCheckChange,
}: Props): ReactElement {
  const zone = useShift().currentZone;
  const timeZone = useTimeZone();
  const now = useCurrentTime(SECOND_MS);
  const vehicle = {plate: check.plate, state: check.state};
  const query = usePlateSnapshot({...vehicle, zoneId: zone.id, spaceNumber}, now);
  const result = query.data && {
    records: query.data,
    status: evaluatePlateStatus({...query.data, zoneId: zone.id, timeZone, now}),
  };

  const isFocused = useIsFocused();
  const verdict = result?.status.verdict;
  const isScofflaw = Boolean(result?.records.scofflawEntry);
  const reportChange = useEffectEvent(onCheckChange);
  useEffect(() => {
    if (isFocused && verdict && (verdict !== check.verdict || isScofflaw !== check.isScofflaw)) {
      reportChange({...check, verdict, isScofflaw, zoneId: zone.id, spaceNumber});
    }
  }, [check, isFocused, isScofflaw, spaceNumber, verdict, zone.id]);

  return (
    <QueryView query={{...query, data: result}}>
      {({records, status}) => (
        <>
          <VerdictCard
            vehicle={vehicle}
            status={status}
            freshness={query.freshness}
            cachedAt={records.cachedAt}
            now={now}
            action={<SpaceNumberButton spaceNumber={spaceNumber} onChange={onSpaceNumberChange} />}
          />
          {records.scofflawEntry && <ScofflawBanner entry={records.scofflawEntry} />}
          {listPlateWarnings({...vehicle, records, status, zone, timeZone, now}).map(
            (warning, index) => (
              <WarningBanner key={index} warning={warning} plate={vehicle.plate} now={now} />
            ),
          )}
          <VehicleRecords vehicle={vehicle} records={records} now={now} />
        </>
      )}
    </QueryView>
  );
}
