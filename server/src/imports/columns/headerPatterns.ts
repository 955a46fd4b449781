import {IMPORT_FIELDS, type ImportField, type ImportResource} from '@curbmark/domain/imports';
import {normalizeName} from '../files/cells';
import {CANCELLATION_HEADER} from '../values/statuses';

/** Matches a whole normalized header. */
function createPattern(...alternatives: string[]): RegExp {
  return new RegExp(`^(?:${alternatives.join('|')})$`);
}

const NUMBER = '(?:number|num|nbr|no|id)';
const TICKETS = '(?:tickets?|citations?|violations?)';
const STATUS = `estatus|(?:is)?(?:active|valid)|${CANCELLATION_HEADER.source}`;

const VEHICLE_PATTERNS = {
  plate: [
    createPattern(
      `(?:second|vehicle\\d?)?(?:licen[cs]e|lic|number|registration)?plate${NUMBER}?\\d?`,
      'lpn|vrm|(?:numerode)?(?:placa|matricula)',
    ),
    createPattern(`(?:vehicle)?(?:tag|licen[cs]e|lic|registration|reg)${NUMBER}?`, 'plates'),
  ],
  state: [
    createPattern(
      '(?:(?:licen[cs]e|lic)?plate|licen[cs]e|lic|tag|vehicle|registration|reg|issuing)(?:state|st|province)',
    ),
    createPattern(
      'state(?:code|name|abbr|(?:or)?prov(?:ince)?)?|st|prov(?:ince)?(?:state)?|jurisdiction|estado',
    ),
  ],
};

/**
 * For each field, patterns in order of preference: a later one applies only when no header matches
 * an earlier one. Two headers that match the same pattern are ambiguous.
 */
const HEADER_PATTERNS: {[Resource in ImportResource]: Record<ImportField<Resource>, RegExp[]>} = {
  'violation-codes': {
    code: [
      createPattern(`(?:violation|viol|infraction|offen[cs]e)?code${NUMBER}?`, 'codigo'),
      createPattern(
        `(?:code)?(?:section|ordinance|statute|bylaw)${NUMBER}?`,
        `(?:violation|infraction|offen[cs]e)${NUMBER}`,
      ),
    ],
    description: [
      createPattern(
        '(?:violation|viol|infraction|offen[cs]e|code)?(?:desc|descrip[tc]ion|definition)',
      ),
      createPattern(
        '(?:violation|infrac[tc]ion|offen[cs]e)(?:name|type|text)?|name|title|shortdescription',
      ),
    ],
    // One pattern, so that "Late fee" is never preferred to "Bail".
    fineAmount: [
      /(?<!de)fine|penalty|amount|fee(?!t)|multa|importe|monto|amt|price|cost|^(?:charge|bail|base|rate)$/,
    ],
    active: [createPattern('(?:is)?(?:active|enabled)|inuse|activ[oa]'), createPattern('status')],
  },
  permits: {
    ...VEHICLE_PATTERNS,
    zoneIds: [
      createPattern('(?:permit|parking|valid|allowed)?zones?(?:names?|ids?|\\d)?|zonas?'),
      createPattern('(?:permit|parking)?(?:area|lot|district|location)s?'),
    ],
    validFrom: [
      createPattern(
        '(?:permit|date)?(?:valid|effective)?(?:from|starts?|begins?|effective)(?:date|on)?',
        '(?:valido)?desde|(?:fechade)?inicio',
      ),
      createPattern('issued?(?:date|on)?|dateissued'),
    ],
    validTo: [
      createPattern(
        '(?:permit|date)?(?:valid|effective|good)?(?:to|until|till|through|thru|ends?|exp|expires?|expiry|expiration)(?:date|on)?',
        '(?:valido)?hasta|(?:fechade)?(?:fin|vencimiento)',
      ),
    ],
    type: [
      createPattern('(?:permit)?type|tipo(?:depermiso)?'),
      createPattern('(?:permit)?(?:category|class|kind)'),
    ],
    status: [createPattern('(?:permit)?status', STATUS)],
  },
  'scofflaw-entries': {
    ...VEHICLE_PATTERNS,
    unpaidCount: [
      createPattern(
        `(?:${NUMBER}(?:of)?)?(?:unpaid|open|outstanding)(?:${TICKETS}(?:count)?|count)`,
        `${NUMBER}unpaid|multas(?:pendientes|impagas|sinpagar)`,
      ),
      createPattern(`(?:${NUMBER}(?:of)?|total)?${TICKETS}(?:count)?`, 'count|unpaid|multas'),
    ],
    amountDue: [
      createPattern(
        '(?:total)?(?:amount|amt|balance|total|fines)(?:due|owed|owing|outstanding)',
        '(?:outstanding|unpaid)(?:amount|balance)|balance|saldo|deuda|(?:monto|importe)adeudado',
      ),
      createPattern('(?:total)?(?:amount|fines)|total|due|owed|debt|monto|importe'),
    ],
    bootEligible: [
      createPattern(
        '(?:is)?boot(?:tow)?(?:eligible|eligibility|able)?|eligible(?:(?:for|to)boot)?|(?:aptopara)?cepo',
      ),
    ],
  },
  passes: {
    // "Order code" and "Order #" are absent on purpose: a ticket's barcode holds neither.
    code: [
      createPattern(
        `(?:pass|ticket|entry)?(?:code|barcode|qr|qrcode|secret)(?:${NUMBER}|value|data)?`,
        'codigo(?:qr|debarras)?',
      ),
      createPattern(`(?:pass|ticket)${NUMBER}`, 'pass|pase'),
    ],
    status: [createPattern('(?:pass|ticket|order|attendee)?status|estado', STATUS)],
  },
};

const MAX_HEADER_LENGTH = 60;

/** Drops a remark such as "(USD)". A longer text, such as a title, normalizes to nothing. */
export function normalizeHeader(header: string): string {
  return header.length > MAX_HEADER_LENGTH
    ? ''
    : normalizeName(header.replace(/\(.*?\)|\[.*?\]/g, '').replace('#', 'number'));
}

export function getHeaderPatterns(resource: ImportResource, field: ImportField): RegExp[] {
  const patternsByField: Partial<Record<ImportField, RegExp[]>> = HEADER_PATTERNS[resource];
  return patternsByField[field] ?? [];
}

export function findHeaderField(resource: ImportResource, header: string): ImportField | undefined {
  const name = normalizeHeader(header);
  return IMPORT_FIELDS[resource].find(field =>
    getHeaderPatterns(resource, field).some(pattern => pattern.test(name)),
  );
}
