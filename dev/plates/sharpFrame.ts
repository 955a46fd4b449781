import sharp, {type Sharp} from 'sharp';
import type {Frame} from '../../src/capabilities/Frame';

/** Decodes `image` into a Frame whose operations run in sharp, as nitro-image's do on the phone. */
export async function createSharpFrame(image: Sharp): Promise<Frame> {
  const {data, info} = await image
    .flatten()
    .toColourspace('srgb')
    .raw()
    .toBuffer({resolveWithObject: true});
  const {width, height, channels} = info;
  const openImage = (): Sharp => sharp(data, {raw: {width, height, channels}});
  return {
    width,
    height,
    cropFrame: region => createSharpFrame(openImage().extract(region)),
    rotateFrame: degrees => createSharpFrame(openImage().rotate(degrees)),
    readPixels: size =>
      openImage()
        .resize({...size, fit: 'fill', kernel: 'linear'})
        .ensureAlpha()
        .toBuffer(),
  };
}
