import type {BluetoothDevice} from '../../../capabilities/Printing';
import type {PaperWidth} from '../paper/paperLayout';
import {DEFAULT_PRINT_FORMAT, type PrinterConfig} from '../printerConfig';

/** All-in-one handhelds expose their printer as a paired virtual device. */
const BUILT_IN_NAME = /^(InnerPrinter|IposPrinter|BluetoothPrinter)$/i;
const BUILT_IN_ADDRESS = '00:11:22:33:44:55';

const ZEBRA_NAME = /zebra|\b(ZQ|ZD|QLn|iMZ)\s?\d{3}/i;

/** Any other printer gets the narrowest width, which fits every paper. */
const WIDTHS_BY_NAME: [pattern: RegExp, widthDots: PaperWidth][] = [
  [/ZQ\s?(52\d|630)|QLn\s?420|ZD\s?[246]2\d/i, 832],
  [/ZQ\s?(51\d|[236]20)|(QLn|iMZ)\s?320|TM-(P80|m30)|\b80\s?mm|POS-?80/i, 576],
];

export function suggestConfig({address, name}: BluetoothDevice): PrinterConfig {
  const widthDots = WIDTHS_BY_NAME.find(([pattern]) => pattern.test(name))?.[1];
  return {
    ...DEFAULT_PRINT_FORMAT,
    transport: 'bluetooth',
    id: address,
    name,
    isBuiltIn: BUILT_IN_NAME.test(name) || address === BUILT_IN_ADDRESS,
    language: ZEBRA_NAME.test(name) ? 'zpl' : 'escpos',
    widthDots: widthDots ?? DEFAULT_PRINT_FORMAT.widthDots,
    answersStatus: null,
  };
}
