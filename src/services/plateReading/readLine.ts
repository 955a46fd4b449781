import type {PlateCandidate} from '@curbmark/domain/plateRead';
import type {Frame, Region} from '../../capabilities/Frame';
import type {Model} from '../../capabilities/InferenceRuntime';
import {readGrayImage} from './grayImage';
import {createReading, mergeReadings} from './plateText';
import {recognizeText, type RecognitionOptions} from './recognizeText';
import {expandRegion, transformRegion, type Margins} from './regions';
import {segmentCharacters, type CharacterRow} from './segmentCharacters';
import {getLineRegion, type TextLine} from './textLines';

// Margins around a line's core, in multiples of its `marginUnit`.
const ESTIMATE_MARGINS: Margins = {x: 2, y: 1.2};
const WIDE_MARGINS: Margins = {x: 3.5, y: 1.6};
/** Reaches a single character on the far side of a logo, which the detector often misses. */
const SEGMENTATION_MARGINS: Margins = {x: 12, y: 2.2};

// Margins around the segmented characters, in multiples of their height.
const TIGHT_MARGINS: Margins = {x: 0.1, y: 0.1};
const TALL_MARGINS: Margins = {x: 0.12, y: 0.3};

const SEGMENTATION_HEIGHT = 40;
const MAX_SEGMENTATION_WIDTH = 320;
/** Plate typefaces are narrower than ordinary text. */
const STRETCHED_WIDTH_SCALE = 1.3;

/** Falls back to the detector's estimate, with a `characterCount` of 0. */
async function locateCharacters(frame: Frame, line: TextLine): Promise<CharacterRow> {
  const estimate = getLineRegion(line, ESTIMATE_MARGINS, frame);
  const region = getLineRegion(line, SEGMENTATION_MARGINS, frame);
  const scaledWidth = Math.ceil((SEGMENTATION_HEIGHT * region.width) / region.height);
  const scaledRegion = {
    left: 0,
    top: 0,
    width: Math.min(scaledWidth, MAX_SEGMENTATION_WIDTH),
    height: SEGMENTATION_HEIGHT,
  };
  const image = await readGrayImage(await frame.cropFrame(region), scaledRegion);
  const row = segmentCharacters(image, transformRegion(estimate, region, scaledRegion));
  return row
    ? {...row, bounds: transformRegion(row.bounds, scaledRegion, region)}
    : {bounds: estimate, characterCount: 0};
}

/**
 * Reads three crops of `line`, which tend to fail differently. The wide one is independent of the
 * segmentation, and the other two leave out what is beside the characters.
 */
export async function readLine(
  recognizer: Model,
  frame: Frame,
  line: TextLine,
): Promise<PlateCandidate[]> {
  const {bounds, characterCount} = await locateCharacters(frame, line);

  function getCharacterRegion({x, y}: Margins): Region {
    return expandRegion(bounds, {x: x * bounds.height, y: y * bounds.height}, frame);
  }

  async function readRegion(region: Region, options?: RecognitionOptions): Promise<PlateCandidate> {
    return createReading(await recognizeText(recognizer, await frame.cropFrame(region), options));
  }

  const readings = [
    await readRegion(getLineRegion(line, WIDE_MARGINS, frame)),
    await readRegion(getCharacterRegion(TIGHT_MARGINS)),
    await readRegion(getCharacterRegion(TALL_MARGINS), {
      widthScale: STRETCHED_WIDTH_SCALE,
      isGray: true,
    }),
  ];
  return mergeReadings(readings, characterCount);
}
