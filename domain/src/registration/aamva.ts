import {STATES_BY_IIN} from './issuers';

export interface AamvaDocument {
  /** Undefined when the issuer is unknown. */
  state: string | undefined;
  /** Trimmed values by three-letter element ID. Empty elements are left out. */
  elements: Map<string, string>;
}

/** "@", separators, file type, IIN with version digits, and each subfile's type, offset and length. */
const HEADER_PATTERN = /^@\W{0,8}(?:AAMVA|ANSI ?)(\d{5,12})((?:[A-Z]{2}\d{8})+)/;
const ELEMENT_ID_LENGTH = 3;

/** The first element may follow its subfile's type without a separator. */
function removeSubfileType(line: string, subfileTypes: string[]): string {
  // The element IDs of a jurisdiction's own subfile, such as ZVB in ZV, start with its type.
  const hasType = subfileTypes.some(type =>
    line.startsWith(type.startsWith('Z') ? type + type : type),
  );
  return hasType ? line.slice(2) : line;
}

/** Splits on the separators, because the offsets that issuers declare are often wrong. */
export function parseAamvaDocument(text: string): AamvaDocument | undefined {
  const document = text.trim();
  const header = HEADER_PATTERN.exec(document);
  if (!header) {
    return undefined;
  }
  const [headerText, digits = '', designators = ''] = header;
  const subfileTypes = designators.match(/[A-Z]{2}/g) ?? [];

  const elements = new Map<string, string>();
  for (const line of document.slice(headerText.length).split(/[\n\r]/)) {
    const element = removeSubfileType(line, subfileTypes);
    const value = element.slice(ELEMENT_ID_LENGTH).trim();
    if (value !== '') {
      elements.set(element.slice(0, ELEMENT_ID_LENGTH), value);
    }
  }
  return {state: STATES_BY_IIN[digits.slice(0, 6)] ?? STATES_BY_IIN[digits.slice(0, 5)], elements};
}
