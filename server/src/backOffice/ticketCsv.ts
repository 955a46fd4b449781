import {getPaymentStatus} from '@curbmark/domain/payment';
import type {StoredTicket} from '@curbmark/domain/ticket';
import {getLocalDateTime} from '@curbmark/domain/time';
import Papa from 'papaparse';
import type {OperatorCalendar} from '../review/operatorCalendar';

interface ExportedTicket extends StoredTicket {
  paidAmount: string;
  zoneName: string | null;
  officerName: string;
  badgeNo: string;
}

type Cell = string | number | null;

/** Without a byte order mark, Excel reads the file in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\ufeff';

/** Papa Parse's default pattern misses text with a line break, and escapes negative amounts. */
const FORMULA_PATTERN = /^(?!-\d+\.\d\d$)[=+\-@\t\r]/;

/** Excel drops leading zeros, reads 12E34 as an exponent, and shortens 12 or more digits. */
const NUMBER_LIKE_PATTERN = /^(0\d+|\d+E\d+|\d{12,})$/i;

function formatIdentifier(identifier: string | null): Cell {
  return identifier && NUMBER_LIKE_PATTERN.test(identifier) ? `'${identifier}` : identifier;
}

const COLUMNS: Record<string, (ticket: ExportedTicket, calendar: OperatorCalendar) => Cell> = {
  number: ticket => formatIdentifier(ticket.number),
  issuedAtLocal: (ticket, {timeZone}) => getLocalDateTime(ticket.issuedAt, timeZone),
  plate: ticket => formatIdentifier(ticket.plate),
  state: ticket => ticket.state,
  violationCode: ticket => formatIdentifier(ticket.violationCode),
  violationDescription: ticket => ticket.violationDescription,
  fineAmount: ticket => ticket.fineAmount,
  paidAmount: ticket => ticket.paidAmount,
  balance: ticket => ticket.balance,
  dueDate: ticket => ticket.dueDate,
  status: ticket => ticket.status,
  paymentStatus: (ticket, {today}) => getPaymentStatus(ticket, today),
  voidReason: ticket => ticket.voidReason,
  reviewFlags: ticket => ticket.reviewFlags.join(' '),
  zoneName: ticket => ticket.zoneName,
  locationText: ticket => ticket.locationText,
  spaceNumber: ticket => formatIdentifier(ticket.spaceNumber),
  lat: ticket => ticket.lat,
  lng: ticket => ticket.lng,
  make: ticket => ticket.make,
  colour: ticket => ticket.colour,
  vin: ticket => formatIdentifier(ticket.vin),
  notes: ticket => ticket.notes,
  officerName: ticket => ticket.officerName,
  badgeNo: ticket => formatIdentifier(ticket.badgeNo),
  issuedAt: ticket => ticket.issuedAt,
  id: ticket => ticket.id,
};

function formatLines(rows: Cell[][]): string {
  return `${Papa.unparse(rows, {escapeFormulae: FORMULA_PATTERN})}\r\n`;
}

export function formatCsvHeader(): string {
  return BYTE_ORDER_MARK + formatLines([Object.keys(COLUMNS)]);
}

export function formatCsvRows(tickets: ExportedTicket[], calendar: OperatorCalendar): string {
  const cellGetters = Object.values(COLUMNS);
  return formatLines(tickets.map(ticket => cellGetters.map(getCell => getCell(ticket, calendar))));
}
