/** The advance of every JetBrains Mono character, in em. */
const MONO_CHARACTER_WIDTH = 0.6;
const CURSOR_WIDTH = 2;
const MIN_FONT_SIZE = 13;

interface MonoLine {
  fontSize: number;
  /** The system font scale, by which the platform multiplies the result. */
  fontScale: number;
  characterCount: number;
  availableWidth: number;
}

/** Reduces `fontSize` until a line of monospaced text fits, but not below a legible size. */
export function fitFontSize({
  fontSize,
  fontScale,
  characterCount,
  availableWidth,
}: MonoLine): number {
  const fittingSize = (availableWidth - CURSOR_WIDTH) / (characterCount * MONO_CHARACTER_WIDTH);
  return Math.min(fontSize, Math.max(MIN_FONT_SIZE, Math.floor(fittingSize)) / fontScale);
}
