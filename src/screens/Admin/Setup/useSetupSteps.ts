import {areSettingsComplete} from '@curbmark/domain/settings';
import {useAppSelector} from '../../../hooks/useAppSelector';
import {
  useListActiveViolationCodesQuery,
  useListZonesQuery,
} from '../../../redux/endpoints/referenceEndpoints';
import {useListOfficersQuery} from '../../../redux/endpoints/staffEndpoints';
import {selectCachedAt, selectSettings} from '../../../redux/slices/syncSlice';

export interface SetupStep {
  name: 'settings' | 'zone' | 'violationCode' | 'staff';
  isDone: boolean;
}

/** Returns null while loading, and once the operation is set up. For supervisors only. */
export function useSetupSteps(): SetupStep[] | null {
  const hasData = useAppSelector(state => selectCachedAt(state) !== null);
  const hasStartedShift = useAppSelector(state => state.shift.latestShift !== null);
  const settings = useAppSelector(selectSettings);
  const {data: zones} = useListZonesQuery(undefined, {skip: !hasData});
  const {data: violationCodes} = useListActiveViolationCodesQuery(undefined, {skip: !hasData});
  const {data: officers} = useListOfficersQuery();
  if (!zones || !violationCodes) {
    return null;
  }

  const requiredSteps: SetupStep[] = [
    {name: 'settings', isDone: areSettingsComplete(settings)},
    {name: 'zone', isDone: zones.length > 0},
    {name: 'violationCode', isDone: violationCodes.length > 0},
  ];
  // A supervisor who has started a shift without staff works alone.
  const needsStaff = officers?.length === 1 && !hasStartedShift;
  if (requiredSteps.every(step => step.isDone) && !needsStaff) {
    return null;
  }
  return [...requiredSteps, {name: 'staff', isDone: (officers?.length ?? 0) > 1}];
}
