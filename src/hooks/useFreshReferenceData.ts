import {useEffect} from 'react';
import {useServices} from '../context/ServicesContext';
import {selectIsOnline} from '../redux/slices/syncSlice';
import {useAppSelector} from './useAppSelector';

/** Downloads on mount and on reconnection, which return-to-base mode does not do by itself. */
export function useFreshReferenceData(): void {
  const {syncService} = useServices();
  const isOnline = useAppSelector(selectIsOnline);
  useEffect(() => {
    if (isOnline) {
      syncService.downloadChanges();
    }
  }, [isOnline, syncService]);
}
