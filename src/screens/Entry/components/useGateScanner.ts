import type {PassVerdict} from '@curbmark/domain/passScan';
import {useCallback, useEffect, useEffectEvent, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Barcode} from '../../../capabilities/Camera';
import {useServices} from '../../../context/ServicesContext';
import {useToast} from '../../../context/ToastContext';
import type {LocalScan} from '../../../database/localScans';
import {getFailureMessage} from '../../../i18n/getFailureMessage';
import {createFrameScanner} from '../../../services/entry/frameScanner';
import type {ScanInput} from '../../../services/entry/passScanner';
import {convertToFailure, type Failure} from '../../../services/errors';

export const ADMIT_DISPLAY_MS = 1500;

interface GateScanner {
  /** The scan whose result is on screen. */
  shownScan: LocalScan | null;
  isDeciding: boolean;
  scanText(text: string): void;
  scanFrame(barcodes: Barcode[]): void;
  dismissResult(): void;
}

export function useGateScanner(eventId: string): GateScanner {
  const {t} = useTranslation();
  const showToast = useToast();
  const {capabilities, entryService} = useServices();
  const {clock, haptics} = capabilities;
  const [shownScan, setShownScan] = useState<LocalScan | null>(null);
  const [isDeciding, setIsDeciding] = useState(false);
  // A failure passes through state so that `handleFrame` does not depend on `t`. A new frame
  // scanner would forget the pass in view and scan it again.
  const [failure, setFailure] = useState<Failure | null>(null);
  const reportError = useCallback((error: unknown) => {
    setFailure(convertToFailure(error));
    return null;
  }, []);
  const dismissResult = useCallback(() => setShownScan(null), []);

  const showFailure = useEffectEvent((newFailure: Failure) => {
    haptics.triggerHaptic('error');
    showToast({tone: 'danger', text: getFailureMessage(t, newFailure)});
  });
  useEffect(() => {
    if (failure) {
      showFailure(failure);
    }
  }, [failure]);

  const scanPass = useCallback(
    async (text: string, source: ScanInput['source']): Promise<PassVerdict | undefined> => {
      // The previous customer's Admit must not show while this pass is being decided.
      setShownScan(null);
      setIsDeciding(true);
      const scan = await entryService.scanPass({eventId, text, source}).catch(reportError);
      setIsDeciding(false);
      setShownScan(scan);
      if (scan) {
        entryService.playFeedback(scan.verdict.result);
      }
      return scan?.verdict;
    },
    [entryService, eventId, reportError],
  );

  const handleFrame = useMemo(
    () =>
      createFrameScanner({
        clock,
        previewVerdict: async code =>
          (await entryService.evaluateLocally({code, eventId, ignoreCase: false})).verdict,
        scanCode: code => scanPass(code, 'camera'),
      }),
    [clock, entryService, eventId, scanPass],
  );

  useEffect(
    () =>
      shownScan?.verdict.result === 'admit'
        ? clock.startTimer(dismissResult, ADMIT_DISPLAY_MS)
        : undefined,
    [clock, dismissResult, shownScan],
  );

  return {
    shownScan,
    isDeciding,
    dismissResult,
    scanText: text => scanPass(text, 'keyboard'),
    scanFrame: barcodes => handleFrame(barcodes).catch(reportError),
  };
}
