import {PHOTO_JPEG_QUALITY, PHOTO_MAX_SIDE_PX} from '@curbmark/domain/photo';
import type {PhotoPicker} from '../../src/capabilities/PhotoPicker';
import {drawStreetScene} from '../standIns/streetScenes';
import {selectFiles} from './selectFiles';

/** Returns the resized image as a JPEG data URI. */
async function resizePhoto(source: Blob): Promise<string> {
  const image = new Image();
  image.src = URL.createObjectURL(source);
  await image.decode().finally(() => URL.revokeObjectURL(image.src));
  const scale = Math.min(1, PHOTO_MAX_SIDE_PX / Math.max(image.width, image.height));
  const canvas = document.createElement('canvas');
  canvas.width = Math.round(image.width * scale);
  canvas.height = Math.round(image.height * scale);
  canvas.getContext('2d')?.drawImage(image, 0, 0, canvas.width, canvas.height);
  return canvas.toDataURL('image/jpeg', PHOTO_JPEG_QUALITY / 100);
}

/** The camera returns the next drawn scene at once, and the gallery opens a file input. */
export function createBrowserPhotoPicker(): PhotoPicker {
  let sceneIndex = 0;
  return {
    takePhoto: () =>
      resizePhoto(new Blob([drawStreetScene(sceneIndex++)], {type: 'image/svg+xml'})),
    pickPhotos: async () =>
      Promise.all((await selectFiles({accept: 'image/*', multiple: true})).map(resizePhoto)),
    recoverPhoto: async () => null,
  };
}
