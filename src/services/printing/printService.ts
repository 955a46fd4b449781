import omit from 'lodash/omit';
import {getLocalTicket, updateLocalTicket} from '../../database/localTickets';
import type {CoreServices} from '../CoreServices';
import {createObservable, type ReadonlyObservable} from '../observableValue';
import {enqueueTicket} from '../tickets/ticketUploads';
import {composePass, type PrintablePass} from './paper/composePass';
import {composeTicket} from './paper/composeTicket';
import type {PrinterService} from './printerService';
import {PrinterError, type PrinterFault} from './printerStatus';

/** By ticket ID: the job in progress, or why the last one failed. */
export type TicketJobs = Record<string, 'printing' | PrinterFault>;

/** Prints tickets and passes on the default printer. */
export interface PrintService {
  ticketJobs: ReadonlyObservable<TicketJobs>;
  /**
   * Prints one copy and raises `printCount`, or resolves to the fault that prevented it. A call for
   * a ticket that is already printing does nothing.
   */
  printTicket(ticketId: string): Promise<PrinterFault | null>;
  /** Rejects with a PrinterError, whose code is translated under `errors`. */
  printPass(pass: PrintablePass): Promise<void>;
}

export function createPrintService(
  {database, syncService}: CoreServices,
  printerService: PrinterService,
): PrintService {
  const ticketJobs = createObservable<TicketJobs>({});

  function setTicketJob(ticketId: string, job: TicketJobs[string] | null): void {
    const otherJobs = omit(ticketJobs.getValue(), ticketId);
    ticketJobs.setValue(job ? {...otherJobs, [ticketId]: job} : otherJobs);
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
      let fault: PrinterFault | null = null;
      setTicketJob(ticketId, 'printing');
      try {
        await printCopy(ticketId);
      } catch (error) {
        if (!(error instanceof PrinterError)) {
          throw error;
        }
        fault = error.fault;
      } finally {
        setTicketJob(ticketId, fault);
      }
      return fault;
    },
    printPass: pass => printerService.printPaper(language => composePass(pass, language)),
  };
}
