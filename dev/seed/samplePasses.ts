import type {Barcode} from '../../src/capabilities/Camera';
import {createSeedId} from './seedIds';

export const WINTER_CONCERT_ID = createSeedId(50, 1);
export const SPRING_FAIR_ID = createSeedId(50, 2);

/** Unused passes for the Winter Concert, one in each format that Entry reads. */
export const VALID_PASSES: Barcode[] = [
  {format: 'qr-code', value: 'CODE1'},
  {format: 'aztec', value: 'WC-48213'},
  {format: 'data-matrix', value: 'WC-48214'},
  {format: 'pdf-417', value: 'WC-48215'},
  {format: 'code-128', value: 'WC-48216'},
  {format: 'code-39', value: 'WC-48217'},
  {format: 'ean-13', value: '2004821800014'},
  {format: 'ean-8', value: '20482190'},
  {format: 'upc-a', value: '404822000017'},
  {format: 'upc-e', value: '04822110'},
];

export const USED_CODE = 'WC-47102';
export const REVOKED_CODE = 'WC-46650';
export const SPRING_FAIR_CODE = 'SF-00931';
export const UNKNOWN_CODE = '88213307';
