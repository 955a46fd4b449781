import {useEffect, useEffectEvent} from 'react';
import {useServices} from '../context/ServicesContext';
import {useAsyncAction} from './useAsyncAction';

/** Requests the Bluetooth permission once `isNeeded`, and checks the printer again on a grant. */
export function useBluetoothPrompt(isNeeded: boolean, onGranted?: () => void): void {
  const {capabilities, printerService} = useServices();
  const [requestPermission] = useAsyncAction(async () => {
    if (await capabilities.permissions.requestPermission('bluetooth')) {
      onGranted?.();
      await printerService.refreshStatus();
    }
  });
  const onNeeded = useEffectEvent(requestPermission);

  useEffect(() => {
    if (isNeeded) {
      onNeeded();
    }
  }, [isNeeded]);
}
