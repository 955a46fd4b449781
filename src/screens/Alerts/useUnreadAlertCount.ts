import {skipToken} from '@reduxjs/toolkit/query';
import {useAppSelector} from '../../hooks/useAppSelector';
import {useCountUnreadAlertsQuery} from '../../redux/endpoints/alertEndpoints';

export function useUnreadAlertCount(): number {
  const shiftId = useAppSelector(state => state.shift.latestShift?.id);
  return useCountUnreadAlertsQuery(shiftId ?? skipToken).currentData ?? 0;
}
