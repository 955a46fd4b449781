import type {LocalShift} from '../database/shifts';
import {useAppSelector} from './useAppSelector';

/** For screens that exist only during a shift. */
export function useShift(): LocalShift {
  const shift = useAppSelector(state => state.shift.latestShift);
  if (!shift) {
    throw new Error('useShift requires a shift');
  }
  return shift;
}
