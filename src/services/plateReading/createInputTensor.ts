import type {Frame, Size} from '../../capabilities/Frame';
import type {Tensor} from '../../capabilities/InferenceRuntime';
import {readGrayImage} from './grayImage';

/** Both models take planar blue, green and red channels, scaled to the range -1 to 1. */
export async function createInputTensor(frame: Frame, size: Size): Promise<Tensor> {
  const pixels = await frame.readPixels(size);
  const pixelCount = size.width * size.height;
  const data = new Float32Array(3 * pixelCount);
  for (let plane = 0; plane < 3; plane++) {
    let byteIndex = 2 - plane;
    for (let index = plane * pixelCount, end = index + pixelCount; index < end; index++) {
      data[index] = (pixels[byteIndex] ?? 0) / 127.5 - 1;
      byteIndex += 4;
    }
  }
  return {data, dims: [1, 3, size.height, size.width]};
}

/** The same layout, with the luma in all three channels. */
export async function createGrayInputTensor(frame: Frame, size: Size): Promise<Tensor> {
  const {values} = await readGrayImage(frame, size);
  const data = new Float32Array(3 * values.length);
  for (let plane = 0; plane < 3; plane++) {
    data.set(values, plane * values.length);
  }
  return {data, dims: [1, 3, size.height, size.width]};
}
