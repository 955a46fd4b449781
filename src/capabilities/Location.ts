export interface Coordinates {
  lat: number;
  lng: number;
}

export interface LocationProvider {
  /** Resolves to null when location is switched off or no fix arrives before the timeout. */
  getCoordinates(): Promise<Coordinates | null>;
}
