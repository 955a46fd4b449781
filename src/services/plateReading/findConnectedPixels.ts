/** Returns the indexes of each 4-connected area of row-major `values` that exceed `threshold`. */
export function findConnectedPixels(
  values: Float32Array,
  width: number,
  threshold: number,
): number[][] {
  const isVisited = new Uint8Array(values.length);

  function visitPixel(index: number, area: number[]): void {
    if (!isVisited[index] && (values[index] ?? threshold) > threshold) {
      isVisited[index] = 1;
      area.push(index);
    }
  }

  function collectArea(startIndex: number): number[] {
    const area: number[] = [];
    visitPixel(startIndex, area);
    for (const index of area) {
      visitPixel(index - width, area);
      visitPixel(index + width, area);
      if (index % width > 0) {
        visitPixel(index - 1, area);
      }
      if (index % width < width - 1) {
        visitPixel(index + 1, area);
      }
    }
    return area;
  }

  const areas = [];
  for (let index = 0, end = values.length; index < end; index++) {
    if ((values[index] ?? threshold) > threshold && !isVisited[index]) {
      areas.push(collectArea(index));
    }
  }
  return areas;
}
