import type {Ticket} from '@curbmark/domain/ticket';
import {useAppSelector} from '../../hooks/useAppSelector';
import type {PrinterFault} from '../../services/printing/printerStatus';

interface PrintState {
  isPrinting: boolean;
  /** No copy has printed, and none is printing. */
  isUnprinted: boolean;
  /** Why the latest job failed. It is not kept across an app restart. */
  lastFault: PrinterFault | null;
}

export function usePrintState(ticket: Ticket | undefined): PrintState {
  const jobState = useAppSelector(state => ticket && state.printer.ticketJobs[ticket.id]);
  // The job state changes before the ticket query returns the raised `printCount`.
  if (jobState === 'printing' || jobState === 'printed') {
    return {isPrinting: jobState === 'printing', isUnprinted: false, lastFault: null};
  }
  return {isPrinting: false, isUnprinted: ticket?.printCount === 0, lastFault: jobState ?? null};
}
