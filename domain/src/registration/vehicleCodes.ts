/** Each make with its abbreviations, of four letters in most states and five in New York. */
const MAKE_CODES = {
  Acura: ['ACUR'],
  Audi: ['AUDI'],
  Buick: ['BUIC'],
  Cadillac: ['CADI', 'CADIL'],
  Chevrolet: ['CHEV', 'CHEVR'],
  Chrysler: ['CHRY', 'CHRYS'],
  Dodge: ['DODG'],
  Fiat: ['FIAT'],
  Ford: ['FORD'],
  Freightliner: ['FRHT', 'FREIG'],
  Honda: ['HOND'],
  Hyundai: ['HYUN', 'HYUND'],
  Infiniti: ['INFI', 'INFIN'],
  Isuzu: ['ISU', 'ISUZ'],
  Jaguar: ['JAGU', 'JAGUA'],
  Jeep: ['JEEP'],
  Kia: ['KIA'],
  'Land Rover': ['LNDR', 'LA/RO'],
  Lexus: ['LEXS', 'LEXU'],
  Lincoln: ['LINC', 'LINCO'],
  Mazda: ['MAZD'],
  'Mercedes-Benz': ['MERZ', 'ME/BE'],
  Mini: ['MNNI'],
  Mitsubishi: ['MITS', 'MITSU'],
  Nissan: ['NISS', 'NISSA'],
  Pontiac: ['PONT', 'PONTI'],
  Porsche: ['PORS', 'PORSC'],
  Subaru: ['SUBA', 'SUBAR'],
  Suzuki: ['SUZI', 'SUZUK'],
  Tesla: ['TESL'],
  Toyota: ['TOYT', 'TOYO', 'TOYOT'],
  Volkswagen: ['VOLK', 'VOLKS'],
  Volvo: ['VOLV'],
};

/** Each colour with its three-letter code and, where New York has one, its two-letter code. */
const COLOUR_CODES = {
  beige: ['BGE'],
  black: ['BLK', 'BK'],
  blue: ['BLU', 'BL'],
  bronze: ['BRZ'],
  brown: ['BRO', 'BR'],
  cream: ['CRM'],
  darkBlue: ['DBL'],
  darkGreen: ['DGR'],
  gold: ['GLD', 'GL'],
  gray: ['GRY', 'GY'],
  green: ['GRN', 'GR'],
  lightBlue: ['LBL'],
  lightGreen: ['LGR'],
  maroon: ['MAR', 'MR'],
  orange: ['ONG', 'OR'],
  pink: ['PNK', 'PK'],
  purple: ['PLE', 'PR'],
  red: ['RED', 'RD'],
  silver: ['SIL'],
  tan: ['TAN', 'TN'],
  white: ['WHI', 'WH'],
  yellow: ['YEL', 'YW'],
};

function expandCode(codesByName: Record<string, string[]>, code: string): string {
  const entry = Object.entries(codesByName).find(
    ([name, codes]) => codes.includes(code) || name.toUpperCase() === code,
  );
  return entry?.[0] ?? code;
}

/** Returns an unknown `code` unchanged. */
export function expandMakeCode(code: string): string {
  return expandCode(MAKE_CODES, code);
}

/** Returns an unknown `code` unchanged. */
export function expandColourCode(code: string): string {
  return expandCode(COLOUR_CODES, code);
}
