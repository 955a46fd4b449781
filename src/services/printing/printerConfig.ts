import type {Language} from '../../i18n/createI18n';
import type {PaperWidth} from './paper/paperLayout';

export const PRINTER_LANGUAGES = ['escpos', 'zpl'] as const;
export type PrinterLanguage = (typeof PRINTER_LANGUAGES)[number];

export const PAPER_TYPES = ['roll', 'blackMark'] as const;

/** Drivers read the paper, so its language does not follow the officer's preference. */
export const DEFAULT_TEXT_LANGUAGE: Language = 'en';

export interface PrintFormat {
  language: PrinterLanguage;
  widthDots: PaperWidth;
  paperType: (typeof PAPER_TYPES)[number];
  /** For ESC/POS printers that have no QR command. */
  isRasterQr: boolean;
  textLanguage: Language;
}

export const DEFAULT_PRINT_FORMAT: PrintFormat = {
  language: 'escpos',
  widthDots: 384,
  paperType: 'roll',
  isRasterQr: false,
  textLanguage: DEFAULT_TEXT_LANGUAGE,
};

export interface PrinterConfig extends PrintFormat {
  transport: 'bluetooth' | 'sunmi';
  /** The Bluetooth address, or "sunmi". */
  id: string;
  name: string;
  isBuiltIn: boolean;
  /** Whether the printer answered status queries in a test print; null before the first one. */
  answersStatus: boolean | null;
}

/** Whether one connection, and one `answersStatus`, serves both configurations. */
export function isSameEndpoint(first: PrinterConfig, second: PrinterConfig): boolean {
  return first.id === second.id && first.language === second.language;
}
