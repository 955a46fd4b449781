import {GLYPH_HEIGHT, GLYPH_PATHS, GLYPH_WIDTH} from './glyphs';

export interface PlateScene {
  /** An asterisk draws a logo. */
  number: string;
  stateName?: string;
  slogan?: string;
  tiltDegrees?: number;
  /** At 1, the plate is half as wide as the image. */
  scale?: number;
  blurRadius?: number;
}

const SCENE_WIDTH = 960;
const SCENE_HEIGHT = 1280;
const GLYPH_ADVANCE = 52;
const LOGO = '<circle cx="15" cy="40" r="17" fill="#F59E0B" stroke="none"/>';

/** Draws `text` centred on the origin. */
function drawText(text: string, color: string, transform: string): string {
  const left = -((text.length - 1) * GLYPH_ADVANCE + GLYPH_WIDTH) / 2;
  const glyphs = [...text.toUpperCase()].map(
    (character, index) =>
      `<g transform="translate(${left + index * GLYPH_ADVANCE} ${-GLYPH_HEIGHT / 2})">
        ${character === '*' ? LOGO : `<path d="${GLYPH_PATHS[character] ?? ''}"/>`}
      </g>`,
  );
  return `<g transform="${transform}" fill="none" stroke="${color}" stroke-width="9"
    stroke-linecap="round" stroke-linejoin="round">${glyphs.join('')}</g>`;
}

/** Returns an SVG image of the back of a car, with its plate in the middle. */
export function drawPlateScene({
  number,
  stateName = 'California',
  slogan = '',
  tiltDegrees = 0,
  scale = 1,
  blurRadius = 0.5,
}: PlateScene): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${SCENE_WIDTH}" height="${SCENE_HEIGHT}">
    <filter id="blur"><feGaussianBlur stdDeviation="${blurRadius}"/></filter>
    <rect width="100%" height="100%" fill="#3B4048"/>
    <g transform="translate(${SCENE_WIDTH / 2} ${SCENE_HEIGHT / 2}) rotate(${tiltDegrees}) scale(${scale})">
      <rect x="-1000" y="-1000" width="2000" height="1420" rx="220" fill="#46618A"/>
      <rect x="-760" y="-920" width="1520" height="500" rx="90" fill="#18222F"/>
      <rect x="-960" y="-300" width="620" height="130" rx="50" fill="#A8232B"/>
      <rect x="340" y="-300" width="620" height="130" rx="50" fill="#A8232B"/>
      <rect x="-1020" y="260" width="2040" height="190" rx="70" fill="#232B38"/>
      <rect x="-290" y="-160" width="580" height="320" rx="40" fill="#384F73"/>
      <g filter="url(#blur)">
        <rect x="-240" y="-120" width="480" height="240" rx="20" fill="#F4F4EF"/>
        ${drawText(stateName, '#B91C1C', 'translate(0 -82) scale(0.5 0.36)')}
        ${drawText(number, '#172554', 'translate(0 8) scale(1.05 1.25)')}
        ${drawText(slogan, '#B91C1C', 'translate(0 94) scale(0.36 0.24)')}
      </g>
    </g>
  </svg>`;
}
