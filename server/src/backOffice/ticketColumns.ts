import {getPaymentStatus} from '@curbmark/domain/payment';
import type {StoredTicket} from '@curbmark/domain/ticket';
import {getLocalDateTime} from '@curbmark/domain/time';
import {formatIdentifier, type CsvColumns} from './csv';

interface ExportedTicket extends StoredTicket {
  paidAmount: string;
  zoneName: string | null;
  officerName: string;
  badgeNo: string;
}

export const TICKET_COLUMNS: CsvColumns<ExportedTicket> = {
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
