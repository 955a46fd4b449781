import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../../components/Banner';
import {Field} from '../../../components/fields/Field';
import {ListRow} from '../../../components/ListRow';
import {BluetoothFaultButton} from '../../../components/printing/BluetoothFaultButton';
import {QueryView} from '../../../components/QueryView';
import {RowGroup} from '../../../components/RowGroup';
import {useServices} from '../../../context/ServicesContext';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useBluetoothPrompt} from '../../../hooks/useBluetoothPrompt';
import {useForegroundEffect} from '../../../hooks/useForegroundEffect';
import {getPrinterName} from '../../../hooks/usePrinterSummary';
import {useListPrintersQuery} from '../../../redux/endpoints/printerEndpoints';
import type {PrinterConfig} from '../../../services/printing/printerConfig';

interface Props {
  selectedId: string | undefined;
  connectingId: string | null;
  onSelect(printer: PrinterConfig): void;
}

export function PrinterListField({selectedId, connectingId, onSelect}: Props): ReactElement {
  const {t} = useTranslation();
  const {bluetoothSerial} = useServices().capabilities;
  const [openBluetoothSettings] = useAsyncAction(bluetoothSerial.openSettings);
  const query = useListPrintersQuery();
  const bluetoothFault = query.data?.bluetoothFault;
  useBluetoothPrompt(bluetoothFault === 'permissionDenied', query.refetch);
  useForegroundEffect(query.refetch);

  function getSubtitle({id, isBuiltIn}: PrinterConfig): string {
    if (isBuiltIn) {
      return t('printing.thisHandheld');
    }
    // A team's printers often share one name, and the address is on each printer's label.
    return id === connectingId ? t('printing.setup.connecting') : id;
  }

  return (
    <>
      {bluetoothFault && (
        <Banner
          tone="warning"
          icon="bluetooth-off"
          title={t(`printing.statuses.${bluetoothFault}`)}
          message={t(`errors.printer.${bluetoothFault}`)}>
          <BluetoothFaultButton status={bluetoothFault} />
        </Banner>
      )}
      <Field label={t('printing.setup.printers')}>
        <QueryView query={query}>
          {({printers}) => (
            <RowGroup>
              {printers.map(printer => (
                <ListRow
                  key={printer.id}
                  icon={printer.isBuiltIn ? 'cellphone-dock' : 'bluetooth'}
                  title={getPrinterName(t, printer)}
                  subtitle={getSubtitle(printer)}
                  isSelected={printer.id === selectedId}
                  onPress={() => onSelect(printer)}
                />
              ))}
              <ListRow
                icon="plus"
                tone="neutral"
                title={t(printers.length > 0 ? 'printing.setup.pair' : 'printing.setup.pairFirst')}
                subtitle={t('printing.setup.pairHint')}
                onPress={openBluetoothSettings}
              />
            </RowGroup>
          )}
        </QueryView>
      </Field>
    </>
  );
}
