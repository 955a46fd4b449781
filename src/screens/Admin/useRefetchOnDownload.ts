import {useIsFocused} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useServices} from '../../context/ServicesContext';

/** Refetches a server query after a download has changed `topic`, once the screen is in view. */
export function useRefetchOnDownload(
  topic: 'passes' | 'reports' | 'tickets',
  {refetch, isFetching}: {refetch(): unknown; isFetching: boolean},
): void {
  const {changes} = useServices();
  const isFocused = useIsFocused();
  const [isStale, setIsStale] = useState(false);

  useEffect(
    () => changes.addListener(topics => topics.includes(topic) && setIsStale(true)),
    [changes, topic],
  );

  useEffect(() => {
    if (isStale && isFocused && !isFetching) {
      setIsStale(false);
      refetch();
    }
  }, [isStale, isFocused, isFetching, refetch]);
}
