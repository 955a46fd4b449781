import type {PrinterConfig} from '../printerConfig';
import type {PrinterStatus} from '../printerStatus';

/** Resolves to the status at the end of the job, or to null if the printer never reports one. */
export type ConfirmJob = (timeoutMs: number) => Promise<PrinterStatus | null>;

export interface StatusProtocol {
  /** Resolves to null when the printer does not answer. Rejects when the connection is closed. */
  readStatus(): Promise<PrinterStatus | null>;
  /** Call this before a job. Resolves to null when the printer cannot report the end of one. */
  prepareJob(): Promise<ConfirmJob | null>;
}

export interface PrinterConnection extends StatusProtocol {
  writeBytes(bytes: Uint8Array): Promise<void>;
  /** Never rejects. */
  closeConnection(): Promise<void>;
}

/** Every call of a transport, and of its connections, has a timeout. */
export interface PrinterTransport {
  /** Each printer has its suggested format. */
  listPrinters(): Promise<PrinterConfig[]>;
  openConnection(config: PrinterConfig): Promise<PrinterConnection>;
}
