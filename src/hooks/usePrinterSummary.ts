import type {TFunction} from 'i18next';
import {useTranslation} from 'react-i18next';
import type {StatusPillProps} from '../components/StatusPill';
import type {PrinterConfig} from '../services/printing/printerConfig';
import type {PrinterStatus} from '../services/printing/printerStatus';
import {useAppSelector} from './useAppSelector';

type Appearance = Required<Omit<StatusPillProps, 'label'>>;

export const PRINTER_APPEARANCES: Record<PrinterStatus | 'checking', Appearance> = {
  checking: {tone: 'neutral', icon: 'printer-search'},
  ready: {tone: 'success', icon: 'printer-check'},
  paperLow: {tone: 'warning', icon: 'paper-roll'},
  notSetUp: {tone: 'warning', icon: 'printer-off'},
  bluetoothOff: {tone: 'danger', icon: 'bluetooth-off'},
  permissionDenied: {tone: 'danger', icon: 'bluetooth-off'},
  unreachable: {tone: 'danger', icon: 'printer-off'},
  coverOpen: {tone: 'danger', icon: 'printer-alert'},
  hardwareError: {tone: 'danger', icon: 'printer-alert'},
  interrupted: {tone: 'danger', icon: 'printer-alert'},
  notInZplMode: {tone: 'danger', icon: 'printer-alert'},
  overheated: {tone: 'danger', icon: 'printer-alert'},
  paperOut: {tone: 'danger', icon: 'printer-alert'},
  paused: {tone: 'danger', icon: 'printer-alert'},
};

interface PrinterSummary {
  name: string;
  pill: Required<StatusPillProps>;
}

export function getPrinterName(t: TFunction, printer: PrinterConfig): string {
  return printer.isBuiltIn ? t('printing.builtInPrinter') : printer.name;
}

/** The default printer's name and status. */
export function usePrinterSummary(): PrinterSummary {
  const {t} = useTranslation();
  const config = useAppSelector(state => state.printer.config);
  const status = useAppSelector(state => state.printer.status) ?? 'checking';
  return {
    name: config ? getPrinterName(t, config) : t('printing.noPrinter'),
    pill: {label: t(`printing.statuses.${status}`), ...PRINTER_APPEARANCES[status]},
  };
}
