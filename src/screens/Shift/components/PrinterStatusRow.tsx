import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ListRow} from '../../../components/ListRow';
import {StatusPill} from '../../../components/StatusPill';
import {useAppSelector} from '../../../hooks/useAppSelector';
import {useBluetoothPrompt} from '../../../hooks/useBluetoothPrompt';
import {usePrinterSummary} from '../../../hooks/usePrinterSummary';

export function PrinterStatusRow(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {config, status} = useAppSelector(state => state.printer);
  const {name, pill} = usePrinterSummary();
  // Asking here keeps the prompt away from the first ticket.
  useBluetoothPrompt(status === 'permissionDenied');

  const connectionText = t(config?.isBuiltIn ? 'printing.thisHandheld' : 'printing.bluetooth');
  return (
    <ListRow
      icon="printer"
      tone={pill.tone}
      title={name}
      subtitle={config ? connectionText : t('printing.tapToSetUp')}
      trailing={<StatusPill label={pill.label} tone={pill.tone} />}
      onPress={() => navigation.navigate('PrinterSetup')}
    />
  );
}
