import type {Coordinates, LocationProvider} from '../../src/capabilities/Location';

export const SAMPLE_COORDINATES: Coordinates = {lat: 37.7793, lng: -122.4193};

export function createLocationStandIn(): LocationProvider {
  return {getCoordinates: async () => SAMPLE_COORDINATES};
}
