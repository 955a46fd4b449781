import type {Frame, Size} from '../../src/capabilities/Frame';

export function createContext({width, height}: Size): OffscreenCanvasRenderingContext2D {
  const context = new OffscreenCanvas(width, height).getContext('2d', {willReadFrequently: true});
  if (!context) {
    throw new Error(`No 2D context for a canvas of ${width} × ${height}`);
  }
  context.imageSmoothingQuality = 'high';
  return context;
}

/** A Frame whose operations run on canvases, as nitro-image's run on bitmaps on the phone. */
export function createCanvasFrame(canvas: OffscreenCanvas): Frame {
  const {width, height} = canvas;
  return {
    width,
    height,
    async cropFrame(region) {
      const context = createContext(region);
      context.drawImage(canvas, -region.left, -region.top);
      return createCanvasFrame(context.canvas);
    },
    async rotateFrame(degrees) {
      const angle = (degrees * Math.PI) / 180;
      const cosine = Math.abs(Math.cos(angle));
      const sine = Math.abs(Math.sin(angle));
      const context = createContext({
        width: Math.ceil(width * cosine + height * sine),
        height: Math.ceil(width * sine + height * cosine),
      });
      context.translate(context.canvas.width / 2, context.canvas.height / 2);
      context.rotate(angle);
      context.drawImage(canvas, -width / 2, -height / 2);
      return createCanvasFrame(context.canvas);
    },
    async readPixels(size) {
      const context = createContext(size);
      context.drawImage(canvas, 0, 0, size.width, size.height);
      return new Uint8Array(context.getImageData(0, 0, size.width, size.height).data.buffer);
    },
  };
}
