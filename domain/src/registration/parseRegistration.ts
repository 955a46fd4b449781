import type {z} from 'zod';
import {createRequiredTextSchema, dateSchema} from '../fields';
import {plateSchema} from '../plate';
import {parseAamvaDocument, type AamvaDocument} from './aamva';
import {expandColourCode, expandMakeCode} from './vehicleCodes';
import {hasValidCheckDigit, parseVinLabel} from './vin';

/** What a barcode says about a vehicle. It holds nothing about the owner. */
export interface Registration {
  plate?: string;
  state?: string;
  vin?: string;
  make?: string;
  /** Two for a two-tone vehicle. */
  colours?: string[];
  bodyCode?: string;
  plateTypeCode?: string;
  /** YYYY-MM-DD */
  expiryDate?: string;
}

export type RegistrationResult =
  | {kind: 'registration'; registration: Registration}
  | {kind: 'invalidVin'}
  | {kind: 'notRegistration'};

const codeSchema = createRequiredTextSchema(20).toUpperCase();
// A vehicle built before 1981 has a shorter VIN and no check digit.
const registeredVinSchema = codeSchema.regex(/^[A-Z0-9]{5,17}$/);

/** An element that its schema rejects is left out, and the officer types it. */
function readRegistration({state, elements}: AamvaDocument): Registration {
  function readElement(id: string, schema: z.ZodType<string> = codeSchema): string | undefined {
    return schema.safeParse(elements.get(id)).data;
  }

  function readNewYorkElement(id: string): string | undefined {
    return state === 'NY' ? readElement(id) : undefined;
  }

  const makeCode = readNewYorkElement('ZVB') ?? readElement('VAK');
  const colourCodes = readNewYorkElement('ZVE') ?? readElement('VBD');
  const expiryText = readElement('RAG')?.replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3');
  return {
    plate: readElement('RAM', plateSchema),
    state,
    vin: readElement('VAD', registeredVinSchema),
    make: makeCode && expandMakeCode(makeCode),
    colours: colourCodes
      ?.match(/[A-Z]+/g)
      ?.slice(0, 2)
      .map(expandColourCode),
    bodyCode: readNewYorkElement('ZVC') ?? readElement('VAO'),
    plateTypeCode: readNewYorkElement('RAL'),
    expiryDate: dateSchema.safeParse(expiryText).data,
  };
}

/** Parses the text of an AAMVA vehicle document or of a VIN label. */
export function parseRegistration(text: string): RegistrationResult {
  const vin = parseVinLabel(text);
  if (vin) {
    return hasValidCheckDigit(vin)
      ? {kind: 'registration', registration: {vin}}
      : {kind: 'invalidVin'};
  }
  const document = parseAamvaDocument(text);
  const registration = document && readRegistration(document);
  return registration?.plate || registration?.vin
    ? {kind: 'registration', registration}
    : {kind: 'notRegistration'};
}
