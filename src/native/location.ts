import {SECOND_MS} from '@curbmark/domain/time';
import Geolocation from '@react-native-community/geolocation';
import type {LocationProvider} from '../capabilities/Location';

const POSITION_OPTIONS = {
  enableHighAccuracy: true,
  maximumAge: 10 * SECOND_MS,
  timeout: 30 * SECOND_MS,
};

export function createLocationProvider(): LocationProvider {
  // Many handhelds lack Google Play services. The Permissions capability shows the prompt.
  Geolocation.setRNConfiguration({locationProvider: 'android', skipPermissionRequests: true});
  return {
    getCoordinates: () =>
      new Promise(resolve => {
        Geolocation.getCurrentPosition(
          ({coords}) => resolve({lat: coords.latitude, lng: coords.longitude}),
          () => resolve(null),
          POSITION_OPTIONS,
        );
      }),
  };
}
