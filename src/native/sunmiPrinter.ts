import {
  getPrinterInfo,
  getPrinterState,
  prepare,
  sendRAWData,
} from '@mitsuharu/react-native-sunmi-printer-library';
import {Buffer} from 'buffer';
import type {SunmiPrinter} from '../capabilities/Printing';

export const sunmiPrinter: SunmiPrinter = {
  async bindService() {
    await prepare();
  },
  getPaperWidthDots: async () => (await getPrinterInfo()).pixelWidth,
  getStateCode: async () => (await getPrinterState()).value,
  writeBytes: bytes => sendRAWData(Buffer.from(bytes).toString('base64')),
};
