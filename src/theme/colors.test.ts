import {DARK_COLORS, LIGHT_COLORS} from './colors';

const WCAG_AA_RATIO = 4.5;
const TONES = ['accent', 'success', 'warning', 'danger', 'neutral'];

const TEXT_ON_BACKGROUND = [
  ...['text', 'textMuted', ...TONES].flatMap(text => [
    [text, 'background'],
    [text, 'card'],
  ]),
  ...TONES.map(tone => [tone, `${tone}Tint`]),
  ...[
    'primary',
    'successFill',
    'dangerFill',
    'gradientStart',
    'gradientEnd',
    'cameraBackground',
  ].map(fill => ['onFill', fill]),
  ['ink', 'paper'],
];

function getLuminance(color) {
  const [red, green, blue] = color
    .match(/\w\w/g)
    .map(hex => parseInt(hex, 16) / 255)
    .map(value => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('the %s theme', (_name, colors) => {
  it.each(TEXT_ON_BACKGROUND)('meets WCAG AA for %s on %s', (text, background) => {
    const luminances = [getLuminance(colors[text]), getLuminance(colors[background])];

    const ratio = (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);

    expect(ratio).toBeGreaterThanOrEqual(WCAG_AA_RATIO);
  });
});
