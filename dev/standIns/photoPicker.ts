import type {PhotoPicker} from '../../src/capabilities/PhotoPicker';

/** A grey JPEG of 8 × 8 pixels. */
export const SAMPLE_PHOTO_URI =
  'data:image/jpeg;base64,/9j/2wBDAP//////////////////////////////////////////////////////////////////////////////////////wAALCAAIAAgBAREA/8QAFAABAAAAAAAAAAAAAAAAAAAAAP/EABQQAQAAAAAAAAAAAAAAAAAAAAD/2gAIAQEAAD8AP//Z';

export function createPhotoPickerStandIn(): PhotoPicker {
  return {
    takePhoto: async () => SAMPLE_PHOTO_URI,
    pickPhotos: async maxCount => Array(maxCount).fill(SAMPLE_PHOTO_URI),
    recoverPhoto: async () => null,
  };
}
