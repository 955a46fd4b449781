import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useServices} from '../../context/ServicesContext';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import type {PrinterStatus} from '../../services/printing/printerStatus';
import {Button} from '../Button';

/** Opens the system settings that clear `status`. Renders nothing for any other status. */
export function BluetoothFaultButton({
  status,
}: {
  status: PrinterStatus | null;
}): ReactElement | null {
  const {t} = useTranslation();
  const {bluetoothSerial, permissions} = useServices().capabilities;
  const [openAppSettings] = useAsyncAction(permissions.openAppSettings);
  const [openBluetoothSettings] = useAsyncAction(bluetoothSerial.openSettings);

  if (status === 'permissionDenied') {
    return (
      <Button variant="secondary" label={t('common.openSettings')} onPress={openAppSettings} />
    );
  }
  if (status === 'bluetoothOff') {
    const label = t('printing.actions.bluetoothSettings');
    return <Button variant="secondary" label={label} onPress={openBluetoothSettings} />;
  }
  return null;
}
