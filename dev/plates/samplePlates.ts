import type {PlateScene} from './drawPlateScene';

/** Scenes for the preview's camera, by label. The numbers refer to the seed's vehicles. */
export const SAMPLE_PLATES = {
  Paid: {number: 'ABC123'},
  Scofflaw: {number: 'XYZ*789', slogan: 'The Golden State'},
  'Permit, tilted': {number: '6HJP930', tiltDegrees: -12},
  'Look-alike of a permit': {number: '8CFAD54'},
  'Out of state, far': {number: '82K 4D1', stateName: 'Nevada', scale: 0.55},
  'Out of focus': {number: '3RTB516', blurRadius: 11},
} satisfies Record<string, PlateScene>;
