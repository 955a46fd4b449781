import clamp from 'lodash/clamp';
import type {Region, Size} from '../../capabilities/Frame';

export interface Margins {
  x: number;
  y: number;
}

export function getRight({left, width}: Region): number {
  return left + width;
}

export function getBottom({top, height}: Region): number {
  return top + height;
}

/** Adds `margins` to each side of `region`, and returns the whole pixels inside `frameSize`. */
export function expandRegion(region: Region, margins: Margins, frameSize: Size): Region {
  const left = clamp(Math.round(region.left - margins.x), 0, frameSize.width - 1);
  const top = clamp(Math.round(region.top - margins.y), 0, frameSize.height - 1);
  const right = clamp(Math.round(getRight(region) + margins.x), left + 1, frameSize.width);
  const bottom = clamp(Math.round(getBottom(region) + margins.y), top + 1, frameSize.height);
  return {left, top, width: right - left, height: bottom - top};
}

/** Applies to `region` the translation and scaling that map `source` onto `target`. */
export function transformRegion(region: Region, source: Region, target: Region): Region {
  const scaleX = target.width / source.width;
  const scaleY = target.height / source.height;
  return {
    left: target.left + (region.left - source.left) * scaleX,
    top: target.top + (region.top - source.top) * scaleY,
    width: region.width * scaleX,
    height: region.height * scaleY,
  };
}
