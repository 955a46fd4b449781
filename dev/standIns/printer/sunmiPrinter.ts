import {Buffer} from 'buffer';
import type {SunmiPrinter} from '../../../src/capabilities/Printing';
import type {SimulatedFault} from './Firmware';
import {createVirtualPrinter, type PrinterEnvironment} from './virtualPrinter';

const WIDTH_DOTS = 384;
const READY_STATE = 1;
const STATE_CODES: Partial<Record<SimulatedFault, number>> = {
  connectStalled: 2,
  poweredOff: 3,
  paperOut: 4,
  overheated: 5,
  coverOpen: 6,
};

export function createSunmiPrinterStandIn(environment: PrinterEnvironment): SunmiPrinter {
  const {settings} = environment;
  const printer = createVirtualPrinter(environment, 'escpos', WIDTH_DOTS);
  let isBound = false;

  function requireService(): void {
    if (!isBound || settings.getValue().deviceType !== 'sunmi') {
      throw new Error('The Sunmi printer service is not bound');
    }
  }

  return {
    async bindService() {
      isBound = true;
      requireService();
    },
    async getPaperWidthDots() {
      requireService();
      return WIDTH_DOTS;
    },
    async getStateCode() {
      requireService();
      return STATE_CODES[settings.getValue().fault] ?? READY_STATE;
    },
    async writeBytes(bytes) {
      requireService();
      const {fault} = settings.getValue();
      if (fault === 'writeRejected') {
        throw new Error('sendRAWData failed');
      }
      if (fault === 'writeStalled') {
        await new Promise(() => {});
      }
      // Like the library, this resolves whether or not the data printed.
      printer.printData(Buffer.from(bytes).toString('latin1'));
    },
  };
}
