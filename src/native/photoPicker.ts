import ImageResizer from '@bam.tech/react-native-image-resizer';
import {PHOTO_JPEG_QUALITY, PHOTO_MAX_SIDE_PX} from '@curbmark/domain/photo';
import {exists, ExternalDirectoryPath, readDir, unlink} from '@dr.pogodin/react-native-fs';
import ImagePicker, {type Image} from 'react-native-image-crop-picker';
import type {PhotoPicker} from '../capabilities/PhotoPicker';

/** The app-specific directory in which the picker lets the camera app write its original. */
const CAPTURE_DIRECTORY = `${ExternalDirectoryPath}/Pictures`;

/** Applies the EXIF orientation, drops all metadata and writes to the cache directory. */
async function resizePhoto(path: string): Promise<string> {
  const {uri} = await ImageResizer.createResizedImage(
    path,
    PHOTO_MAX_SIDE_PX,
    PHOTO_MAX_SIDE_PX,
    'JPEG',
    PHOTO_JPEG_QUALITY,
    0,
    null,
    false,
    {mode: 'contain', onlyScaleDown: true},
  );
  return uri;
}

async function deleteCaptures(): Promise<void> {
  if (await exists(CAPTURE_DIRECTORY)) {
    await unlink(CAPTURE_DIRECTORY);
  }
}

async function resizeSelection(selection: Promise<Image | Image[]>): Promise<string[]> {
  try {
    const uris = [];
    // One at a time, because each resize holds a full-size bitmap in memory.
    for (const image of [await selection].flat()) {
      uris.push(await resizePhoto(image.path));
    }
    return uris;
  } catch (error) {
    if ((error as {code?: string}).code === 'E_PICKER_CANCELLED') {
      return [];
    }
    throw error;
  } finally {
    await deleteCaptures();
  }
}

export const photoPicker: PhotoPicker = {
  async takePhoto() {
    // An empty directory lets `recoverPhoto` attribute any file in it to this call.
    await deleteCaptures();
    const [uri] = await resizeSelection(ImagePicker.openCamera({mediaType: 'photo'}));
    return uri ?? null;
  },
  pickPhotos: maxCount =>
    resizeSelection(
      ImagePicker.openPicker({mediaType: 'photo', multiple: true, maxFiles: maxCount}),
    ),
  async recoverPhoto() {
    const files = (await exists(CAPTURE_DIRECTORY)) ? await readDir(CAPTURE_DIRECTORY) : [];
    // The picker creates the file before the camera opens, so a cancelled capture leaves it empty.
    const capture = files.find(file => file.size > 0);
    const uri = capture ? await resizePhoto(`file://${capture.path}`) : null;
    await deleteCaptures();
    return uri;
  },
};
