import type {PlateScene} from './drawPlateScene';

/** Scenes for the preview's camera, by label. Labels such as Paid refer to the seed's vehicles. */
export const SAMPLE_PLATES = {
  Paid: {number: 'ABC123'},
  Scofflaw: {number: 'XYZ*789', slogan: 'The Golden State'},
  'Permit, tilted': {number: '6HJP930', tiltDegrees: -12},
  'Look-alike of a permit': {number: '8CFAD54'},
  'Out of state, far': {number: '82K 4D1', stateName: 'Nevada', scale: 0.55},
  // Blurred B, Q and D are ambiguous, which keeps the confidence below 0.7.
  'Out of focus': {number: '8BQD085', blurRadius: 8},
} satisfies Record<string, PlateScene>;
