import {useState} from 'react';
import {useServices} from '../../context/ServicesContext';
import {useAppSelector} from '../../hooks/useAppSelector';
import {isSameEndpoint, type PrinterConfig} from '../../services/printing/printerConfig';

interface PrinterDraft {
  /** The default printer, until the user changes something. */
  draft: PrinterConfig | null;
  /** The printer that is being asked for its language. */
  connectingId: string | null;
  selectPrinter(printer: PrinterConfig): void;
  /** Ignored if the user has since left the printer or the language of `base`. */
  updateDraft(base: PrinterConfig, changes: Partial<PrinterConfig>): void;
}

export function usePrinterDraft(): PrinterDraft {
  const {printerService} = useServices();
  const defaultConfig = useAppSelector(state => state.printer.config);
  const [editedConfig, setEditedConfig] = useState<PrinterConfig | null>(null);
  const [connectingId, setConnectingId] = useState<string | null>(null);

  function updateDraft(base: PrinterConfig, changes: Partial<PrinterConfig>): void {
    setEditedConfig(previous => {
      if (previous && !isSameEndpoint(previous, base)) {
        return previous;
      }
      const next = {...(previous ?? base), ...changes};
      // A test print in one language says nothing about the other.
      return isSameEndpoint(next, base) ? next : {...next, answersStatus: null};
    });
  }

  async function suggestLanguage(printer: PrinterConfig): Promise<void> {
    setConnectingId(printer.id);
    // A printer that is off keeps the language that its name suggests.
    const language = await printerService.detectLanguage(printer).catch(() => printer.language);
    updateDraft(printer, {language});
    setConnectingId(id => (id === printer.id ? null : id));
  }

  function selectPrinter(printer: PrinterConfig): void {
    if (printer.id === defaultConfig?.id) {
      setEditedConfig(previous => (previous?.id === printer.id ? previous : null));
    } else if (printer.id !== editedConfig?.id) {
      setEditedConfig(printer);
      suggestLanguage(printer);
    }
  }

  return {draft: editedConfig ?? defaultConfig, connectingId, selectPrinter, updateDraft};
}
