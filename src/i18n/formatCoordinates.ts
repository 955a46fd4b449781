/** Four decimal places are about 11 m. */
export function formatCoordinates({
  lat,
  lng,
}: {
  lat: number | null;
  lng: number | null;
}): string | null {
  return lat === null || lng === null ? null : `${lat.toFixed(4)}, ${lng.toFixed(4)}`;
}
