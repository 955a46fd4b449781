import type {Ticket} from '@curbmark/domain/ticket';
import {getLocalTicket, listLocalTickets, updateLocalTicket} from '../../database/localTickets';
import type {CoreServices} from '../CoreServices';
import {createObservable, type ReadonlyObservable} from '../observableValue';
import {enqueueTicket} from '../tickets/ticketUploads';
import {composePass, type PrintablePass} from './paper/composePass';
import {composeTicket} from './paper/composeTicket';
import type {PrinterService} from './printerService';
import {PrinterError, type PrinterFault} from './printerStatus';

type JobState = 'printing' | 'printed' | PrinterFault;

/** By ticket ID, the state of its latest job since the app started. */
export type TicketJobs = Record<string, JobState | undefined>;

/** Prints tickets and passes on the default printer. */
export interface PrintService {
  ticketJobs: ReadonlyObservable<TicketJobs>;
  /**
   * Prints one copy and raises `printCount`, or resolves to the fault that prevented it. A call for
   * a ticket that is already printing does nothing.
   */
  printTicket(ticketId: string): Promise<PrinterFault | null>;
  /** The open shift's tickets that are neither printed nor voided, newest first. */
  listUnprintedTickets(): Promise<Ticket[]>;
  /** Rejects with a PrinterError, whose code is translated under `errors`. */
  printPass(pass: PrintablePass): Promise<void>;
}

export function createPrintService(
  {database, shiftStore, syncService}: CoreServices,
  printerService: PrinterService,
): PrintService {
  const ticketJobs = createObservable<TicketJobs>({});

  function setJobState(ticketId: string, jobState: JobState | undefined): void {
    ticketJobs.setValue({...ticketJobs.getValue(), [ticketId]: jobState});
  }

  async function printCopy(ticketId: string): Promise<void> {
    const ticket = await getLocalTicket(database, ticketId);
    await printerService.printPaper(language => composeTicket(ticket, language));
    await syncService.commitRecords(['localTickets'], async transaction => {
      const changes = {printCount: ticket.printCount + 1};
      await enqueueTicket(transaction, await updateLocalTicket(transaction, ticketId, changes));
    });
  }

  return {
    ticketJobs,
    async printTicket(ticketId) {
      if (ticketJobs.getValue()[ticketId] === 'printing') {
        return null;
      }
      setJobState(ticketId, 'printing');
      try {
        await printCopy(ticketId);
        setJobState(ticketId, 'printed');
        return null;
      } catch (error) {
        if (error instanceof PrinterError) {
          setJobState(ticketId, error.fault);
          return error.fault;
        }
        setJobState(ticketId, undefined);
        throw error;
      }
    },
    async listUnprintedTickets() {
      const filter = {shiftId: shiftStore.requireOpenShift().id, isUnprinted: true};
      const tickets = await listLocalTickets(database, filter, Number.MAX_SAFE_INTEGER);
      return tickets.filter(ticket => ticket.status === 'issued');
    },
    printPass: pass => printerService.printPaper(language => composePass(pass, language)),
  };
}
