/** Keeps a short phrase on one line by replacing its spaces with no-break spaces. */
export function preventLineBreaks(text: string): string {
  return text.replace(/ /g, '\u00a0');
}
