import type {Frame, Size} from '../../capabilities/Frame';

export interface GrayImage extends Size {
  /** Row by row, from -1 for black to 1 for white. */
  values: Float32Array;
}

/** Stretches `frame` to `size` and returns its luma, with the weights of ITU-R BT.601. */
export async function readGrayImage(frame: Frame, {width, height}: Size): Promise<GrayImage> {
  const pixels = await frame.readPixels({width, height});
  const values = new Float32Array(width * height);
  for (let index = 0, end = values.length; index < end; index++) {
    const red = pixels[4 * index] ?? 0;
    const green = pixels[4 * index + 1] ?? 0;
    const blue = pixels[4 * index + 2] ?? 0;
    values[index] = (0.299 * red + 0.587 * green + 0.114 * blue) / 127.5 - 1;
  }
  return {width, height, values};
}

export function invertImage(image: GrayImage): GrayImage {
  return {...image, values: image.values.map(value => -value)};
}
