export interface Size {
  width: number;
  height: number;
}

export interface Region extends Size {
  left: number;
  top: number;
}

/** An immutable image whose pixels stay outside the JavaScript heap. All lengths are integers. */
export interface Frame extends Size {
  /** `region` lies inside the frame. */
  cropFrame(region: Region): Promise<Frame>;
  /** Rotates clockwise about the centre. The frame grows to fit, and its new corners are black. */
  rotateFrame(degrees: number): Promise<Frame>;
  /** Stretches the frame to `size` and returns its RGBA bytes, row by row. */
  readPixels(size: Size): Promise<Uint8Array>;
}
