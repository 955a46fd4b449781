import isEqual from 'lodash/isEqual';
import {useEffect, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../components/Banner';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {DiscardChangesGuard} from '../../components/sheets/DiscardChangesGuard';
import {useServices} from '../../context/ServicesContext';
import {useToast} from '../../context/ToastContext';
import {useAppSelector} from '../../hooks/useAppSelector';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {getPrinterName} from '../../hooks/usePrinterSummary';
import type {ScreenProps} from '../../navigation/routes';
import type {PrinterConfig} from '../../services/printing/printerConfig';
import {DefaultPrinterCard} from './components/DefaultPrinterCard';
import {PrinterFaultBanner} from './components/PrinterFaultBanner';
import {PrinterListField} from './components/PrinterListField';
import {PrintFormatFields} from './components/PrintFormatFields';
import {usePrinterDraft} from './usePrinterDraft';

export function PrinterSetupScreen({navigation}: ScreenProps<'PrinterSetup'>): ReactElement {
  const {t} = useTranslation();
  const {printerService} = useServices();
  const showToast = useToast();
  const defaultConfig = useAppSelector(state => state.printer.config);
  const {draft, connectingId, selectPrinter, updateDraft} = usePrinterDraft();
  const isDisabled = !draft || draft.id === connectingId;

  useEffect(() => {
    printerService.refreshStatus();
  }, [printerService]);

  const [printTestPage, isPrinting] = useAsyncAction(async (config: PrinterConfig) => {
    const {answersStatus} = await printerService.printTestPage(config);
    updateDraft(config, {answersStatus});
    showToast(
      answersStatus
        ? {tone: 'success', text: t('printing.setup.testPrinted')}
        : {tone: 'warning', text: t('printing.setup.testSent')},
    );
  });

  const [saveDefault, isSaving] = useAsyncAction(async (config: PrinterConfig) => {
    await printerService.saveDefaultPrinter(config);
    showToast({
      tone: 'success',
      text: t('printing.setup.saved', {name: getPrinterName(t, config)}),
    });
    navigation.pop();
  });

  return (
    <Screen
      header={<ScreenHeader title={t('printing.title')} />}
      actions={[
        {
          label: t('printing.setup.testPrint'),
          variant: 'secondary',
          onPress: () => draft && printTestPage(draft),
          isDisabled,
          isLoading: isPrinting,
        },
        {
          label: t('printing.setup.saveDefault'),
          onPress: () => draft && saveDefault(draft),
          isDisabled,
          isLoading: isSaving,
        },
      ]}>
      <DefaultPrinterCard />
      <PrinterFaultBanner />
      <PrinterListField
        selectedId={draft?.id}
        connectingId={connectingId}
        onSelect={selectPrinter}
      />
      {draft?.answersStatus === false && (
        <Banner
          tone="warning"
          icon="information"
          title={t('printing.setup.noStatusTitle')}
          message={t('printing.setup.noStatusMessage')}
        />
      )}
      {draft && (
        <PrintFormatFields config={draft} onChange={changes => updateDraft(draft, changes)} />
      )}
      <DiscardChangesGuard hasChanges={!isEqual(draft, defaultConfig)} />
    </Screen>
  );
}
