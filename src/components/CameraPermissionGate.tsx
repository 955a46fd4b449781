import {useEffect, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useServices} from '../context/ServicesContext';
import {useAsyncAction} from '../hooks/useAsyncAction';
import {useForegroundEffect} from '../hooks/useForegroundEffect';
import {EmptyState} from './EmptyState';

interface Props {
  /** Says what the camera is for, and what works without it. */
  deniedMessage: string;
  /** Shown below the prompt: a control that works without the camera. */
  alternative?: ReactNode;
  children: ReactNode;
}

/** Requests the camera on mount, and renders `children` only while it is granted. */
export function CameraPermissionGate({deniedMessage, alternative, children}: Props): ReactNode {
  const {t} = useTranslation();
  const {permissions} = useServices().capabilities;
  const [isGranted, setIsGranted] = useState<boolean | null>(null);
  const [openSettings] = useAsyncAction(permissions.openAppSettings);

  useEffect(() => {
    permissions.requestPermission('camera').then(setIsGranted, () => setIsGranted(false));
  }, [permissions]);

  useForegroundEffect(async () => setIsGranted(await permissions.hasPermission('camera')));

  if (isGranted === false) {
    return (
      <>
        <EmptyState
          icon="camera-off"
          tone="warning"
          title={t('common.cameraDenied')}
          message={deniedMessage}
          action={{label: t('common.openSettings'), onPress: openSettings}}
        />
        {alternative}
      </>
    );
  }
  return isGranted && children;
}
