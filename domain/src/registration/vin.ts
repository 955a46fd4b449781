/** 17 characters without I, O and Q. A label may put an I before them to mark an import. */
const VIN_LABEL_PATTERN = /^I?([A-HJ-NPR-Z0-9]{17})$/;

/** A character's value is its index here, modulo 10. */
const CHARACTERS_BY_VALUE = '0123456789.ABCDEFGH..JKLMN.P.R..STUVWXYZ';
const POSITION_WEIGHTS = [8, 7, 6, 5, 4, 3, 2, 10, 0, 9, 8, 7, 6, 5, 4, 3, 2];
const CHECK_DIGITS = '0123456789X';
const CHECK_DIGIT_INDEX = 8;

/** Returns the VIN that is the whole of `text`, whatever its check digit. */
export function parseVinLabel(text: string): string | undefined {
  return VIN_LABEL_PATTERN.exec(text.trim().toUpperCase())?.[1];
}

export function hasValidCheckDigit(vin: string): boolean {
  const weightedSum = POSITION_WEIGHTS.reduce(
    (sum, weight, index) => sum + weight * (CHARACTERS_BY_VALUE.indexOf(vin.charAt(index)) % 10),
    0,
  );
  return vin[CHECK_DIGIT_INDEX] === CHECK_DIGITS[weightedSum % 11];
}
