import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../../components/Banner';
import {Button} from '../../../components/Button';
import {useServices} from '../../../context/ServicesContext';
import {useAppSelector} from '../../../hooks/useAppSelector';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {PRINTER_APPEARANCES} from '../../../hooks/usePrinterSummary';
import {isFault, type PrinterFault} from '../../../services/printing/printerStatus';

const FAULTS_SHOWN_BY_LIST: PrinterFault[] = ['bluetoothOff', 'notSetUp', 'permissionDenied'];

export function PrinterFaultBanner(): ReactElement | null {
  const {t} = useTranslation();
  const status = useAppSelector(state => state.printer.status);
  const [refreshStatus, isChecking] = useAsyncAction(useServices().printerService.refreshStatus);
  if (!isFault(status) || FAULTS_SHOWN_BY_LIST.includes(status)) {
    return null;
  }
  return (
    <Banner
      {...PRINTER_APPEARANCES[status]}
      title={t(`printing.statuses.${status}`)}
      message={t(`errors.printer.${status}`)}>
      <Button
        variant="secondary"
        label={t('printing.actions.checkAgain')}
        onPress={refreshStatus}
        isLoading={isChecking}
      />
    </Banner>
  );
}
