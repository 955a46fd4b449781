import type {Image} from 'react-native-nitro-image';
import type {Frame, Size} from '../capabilities/Frame';

/** Android's bilinear filter skips pixels below half size, so each step at most halves the image. */
async function resizeImage(image: Image, size: Size): Promise<Image> {
  const width = Math.max(size.width, Math.ceil(image.width / 2));
  const height = Math.max(size.height, Math.ceil(image.height / 2));
  const resizedImage = await image.resizeAsync(width, height);
  const isFinalSize = width === size.width && height === size.height;
  return isFinalSize ? resizedImage : resizeImage(resizedImage, size);
}

// Images are left to the garbage collector, to which Nitro reports their size. `dispose` is unsafe,
// because a crop or a resize that changes nothing shares its source's bitmap.
export function createNativeFrame(image: Image): Frame {
  return {
    width: image.width,
    height: image.height,
    cropFrame: async ({left, top, width, height}) =>
      createNativeFrame(await image.cropAsync(left, top, left + width, top + height)),
    rotateFrame: async degrees => createNativeFrame(await image.rotateAsync(degrees)),
    async readPixels(size) {
      const resizedImage = await resizeImage(image, size);
      // An ARGB_8888 bitmap is RGBA in memory.
      const {buffer} = await resizedImage.toRawPixelDataAsync();
      return new Uint8Array(buffer);
    },
  };
}
