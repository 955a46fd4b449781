import {calculateDueDate} from '@curbmark/domain/payment';
import {
  formatTicketNumber,
  storedTicketSchema,
  ticketDraftSchema,
  voidSchema,
  type Ticket,
  type TicketDraft,
} from '@curbmark/domain/ticket';
import {defineStoredValue} from '../../database/appState';
import {deleteDraft} from '../../database/drafts';
import {
  findLocalTicket,
  getLocalTicket,
  getTicketTotals,
  insertLocalTicket,
  listLocalTickets,
  updateLocalTicket,
  type LocalTicket,
  type TicketFilter,
  type TicketTotals,
} from '../../database/localTickets';
import {enqueueRecord} from '../../database/outbox';
import {findReferenceRecords} from '../../database/referenceTables';
import type {Database} from '../../database/schema';
import type {CoreServices} from '../CoreServices';
import {ServiceError} from '../errors';
import {generateId} from '../generateId';
import {enqueuePhotos} from '../photos/photoUploads';
import {applyServerStatus, enqueueTicket} from './ticketUploads';

const storedTicketCounter = defineStoredValue('ticketCounter', 0);

export interface TicketService {
  /** A second call with the same `draft.id` returns the first ticket. */
  issueTicket(draft: TicketDraft): Promise<LocalTicket>;
  /** Voids a ticket before its first sync, or as a supervisor. Otherwise it requests a void. */
  voidTicket(id: string, reason: string): Promise<'voided' | 'requested'>;
  getTicket(id: string): Promise<LocalTicket>;
  listTickets(filter: TicketFilter, limit: number): Promise<LocalTicket[]>;
  getTicketTotals(filter: TicketFilter): Promise<TicketTotals>;
}

export function createTicketService(core: CoreServices): TicketService {
  const {api, clock, database, referenceService, sessionStore, shiftStore, syncService} = core;

  async function insertTicket(transaction: Database, draft: TicketDraft): Promise<void> {
    const fields = ticketDraftSchema.parse(draft);
    const {officer, deviceId} = sessionStore.requireSession();
    const shift = shiftStore.requireOpenShift();
    const settings = referenceService.requireSettings();
    const [violation] = await findReferenceRecords(transaction, 'violationCodes', 'id', [
      fields.violationCodeId,
    ]);
    if (!violation?.active) {
      throw new ServiceError(
        'violationInactive',
        `violationCodeId ${fields.violationCodeId} is not active`,
      );
    }

    const sequenceNumber = (await storedTicketCounter.readValue(transaction)) + 1;
    const now = clock.getCurrentTime();
    const ticket: Ticket = {
      ...fields,
      number: formatTicketNumber(deviceId, sequenceNumber),
      violationCode: violation.code,
      violationDescription: violation.description,
      fineAmount: violation.fineAmount,
      dueDate: calculateDueDate(now, settings),
      zoneId: shift.currentZone.id,
      officerId: officer.id,
      shiftId: shift.id,
      issuedAt: now.toISOString(),
      status: 'issued',
      voidReason: null,
      printCount: 0,
    };
    await storedTicketCounter.writeValue(transaction, sequenceNumber);
    await insertLocalTicket(transaction, ticket, {
      settings,
      zoneName: shift.currentZone.name,
      badgeNo: officer.badgeNo,
      deviceId,
    });
    await enqueueTicket(transaction, ticket);
    await enqueuePhotos(transaction, ticket.photoIds, {
      authorId: officer.id,
      label: ticket.number,
      createdAt: ticket.issuedAt,
    });
    await deleteDraft(transaction, ticket.id);
  }

  async function voidOnServer(id: string, reason: string): Promise<void> {
    const {data} = await api.post(`/tickets/${id}/void`, {reason});
    const storedTicket = storedTicketSchema.parse(data);
    await syncService.commitRecords(['localTickets'], transaction =>
      applyServerStatus(transaction, storedTicket),
    );
  }

  return {
    issueTicket(draft) {
      return syncService.commitRecords(['drafts', 'localTickets'], async transaction => {
        if (!(await findLocalTicket(transaction, {id: draft.id}))) {
          await insertTicket(transaction, draft);
        }
        return getLocalTicket(transaction, draft.id);
      });
    },
    async voidTicket(id, enteredReason) {
      const {reason} = voidSchema.parse({reason: enteredReason});
      const {officer} = sessionStore.requireSession();
      const outcome = await syncService.commitRecords(['localTickets'], async transaction => {
        const ticket = await getLocalTicket(transaction, id);
        if (ticket.firstSyncedAt === null) {
          await enqueueTicket(
            transaction,
            await updateLocalTicket(transaction, id, {status: 'voided', voidReason: reason}),
          );
          return 'voided';
        }
        if (officer.role === 'supervisor') {
          return 'needsServer';
        }
        await enqueueRecord(transaction, {
          kind: 'voidRequest',
          recordId: id,
          authorId: officer.id,
          label: ticket.number,
          payload: {id: generateId(), reason},
          createdAt: clock.getCurrentTime().toISOString(),
        });
        return 'requested';
      });
      if (outcome !== 'needsServer') {
        return outcome;
      }
      await voidOnServer(id, reason);
      return 'voided';
    },
    getTicket: id => getLocalTicket(database, id),
    listTickets: (filter, limit) => listLocalTickets(database, filter, limit),
    getTicketTotals: filter => getTicketTotals(database, filter),
  };
}
