import {ServiceError} from '../errors';

export type BluetoothFault = 'bluetoothOff' | 'permissionDenied';

export type PrinterFault =
  | BluetoothFault
  | 'coverOpen'
  | 'hardwareError'
  /** The job was partly sent, or was never confirmed. */
  | 'interrupted'
  | 'notInZplMode'
  | 'notSetUp'
  | 'overheated'
  | 'paperOut'
  | 'paused'
  | 'unreachable';

export type PrinterStatus = 'ready' | 'paperLow' | PrinterFault;

export function isFault(status: PrinterStatus | null): status is PrinterFault {
  return status !== null && status !== 'ready' && status !== 'paperLow';
}

export class PrinterError extends ServiceError {
  readonly fault: PrinterFault;

  constructor(fault: PrinterFault, message = `The printer status is ${fault}`) {
    super(`printer.${fault}`, message);
    this.fault = fault;
  }
}

/** Returns a PrinterError unchanged, and reports any other error as `fault`. */
export function convertToPrinterError(error: unknown, fault: PrinterFault): PrinterError {
  return error instanceof PrinterError ? error : new PrinterError(fault, String(error));
}
