import {SECOND_MS} from '@curbmark/domain/time';
import {useIsFocused} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import type {CancelTimer} from '../capabilities/Clock';
import type {DeviceCapabilities} from '../capabilities/DeviceCapabilities';
import {useServices} from '../context/ServicesContext';

const REFRESH_INTERVAL_MS = 5 * SECOND_MS;

const NO_COORDINATES = {lat: null, lng: null};

export interface GpsReading {
  status: 'searching' | 'found' | 'unavailable' | 'denied';
  /** Spread this into the record. Both values are null unless `status` is 'found'. */
  coordinates: {lat: number | null; lng: number | null};
}

async function readGps(
  {location, permissions}: DeviceCapabilities,
  {mayPrompt}: {mayPrompt: boolean},
): Promise<GpsReading> {
  const isGranted = await (
    mayPrompt ? permissions.requestPermission('location') : permissions.hasPermission('location')
  ).catch(() => false);
  if (!isGranted) {
    return {status: 'denied', coordinates: NO_COORDINATES};
  }
  const coordinates = await location.getCoordinates();
  return coordinates
    ? {status: 'found', coordinates}
    : {status: 'unavailable', coordinates: NO_COORDINATES};
}

/**
 * Follows the device's position while the screen is focused. A save takes the current value and
 * never waits for a fix. When `savedValues` has coordinates, as a restored draft does, they are
 * kept instead: the officer may have left the vehicle since.
 */
export function useCoordinates(savedValues?: Partial<GpsReading['coordinates']>): GpsReading {
  const {capabilities} = useServices();
  const {lat = null, lng = null} = savedValues ?? {};
  const isTracking = useIsFocused() && lat === null;
  const [reading, setReading] = useState<GpsReading>({
    status: lat === null ? 'searching' : 'found',
    coordinates: {lat, lng},
  });

  useEffect(() => {
    if (!isTracking) {
      return undefined;
    }
    let isStopped = false;
    let cancelTimer: CancelTimer | undefined;

    async function refreshReading(options: {mayPrompt: boolean}): Promise<void> {
      const newReading = await readGps(capabilities, options);
      if (!isStopped) {
        setReading(newReading);
        cancelTimer = capabilities.clock.startTimer(
          () => refreshReading({mayPrompt: false}),
          REFRESH_INTERVAL_MS,
        );
      }
    }

    refreshReading({mayPrompt: true});
    return () => {
      isStopped = true;
      cancelTimer?.();
    };
  }, [capabilities, isTracking]);

  return reading;
}
