import type {Vehicle} from '@curbmark/domain/plate';
import type {PlateCandidate} from '@curbmark/domain/plateRead';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {SnapshotSource} from '../../capabilities/PlateReader';
import {Banner} from '../../components/Banner';
import {Viewfinder} from '../../components/camera/Viewfinder';
import {CameraPermissionGate} from '../../components/CameraPermissionGate';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {useServices} from '../../context/ServicesContext';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useIsScreenActive} from '../../hooks/useIsScreenActive';
import {usePlateScanner} from '../../hooks/usePlateScanner';
import type {ScreenProps} from '../../navigation/routes';
import {ConfirmPlateSheet} from './components/ConfirmPlateSheet';

const PLATE_ASPECT_RATIO = 2;

/** `noPlate` keeps scanning. `paused` follows a closed sheet, which the same plate would reopen. */
type ScanStatus = 'scanning' | 'noPlate' | 'paused' | 'failed';

export function PlateCameraScreen({navigation, route}: ScreenProps<'PlateCamera'>): ReactElement {
  const {t} = useTranslation();
  const {capabilities, plateReadService} = useServices();
  const {SnapshotCamera, haptics} = capabilities;
  const [camera, setCamera] = useState<SnapshotSource | null>(null);
  const [status, setStatus] = useState<ScanStatus>('scanning');
  const [sheetCandidates, setSheetCandidates] = useState<PlateCandidate[] | null>(null);

  function openSheet(candidates: PlateCandidate[]): void {
    haptics.triggerHaptic('selection');
    setStatus('paused');
    setSheetCandidates(current => current ?? candidates);
  }

  function showFailure(): void {
    setStatus('failed');
  }

  const [readPlate, isReading] = useAsyncAction(async (source: SnapshotSource) => {
    const candidates = await plateReadService.readSnapshot(source);
    if (candidates.length > 0) {
      openSheet(candidates);
    } else {
      setStatus('noPlate');
    }
  }, showFailure);

  const isScanning = useIsScreenActive() && (status === 'scanning' || status === 'noPlate');
  usePlateScanner(isScanning && !isReading ? camera : null, {
    onRead: openSheet,
    onFailure: showFailure,
  });

  function checkVehicle(vehicle: Vehicle): void {
    setSheetCandidates(null);
    navigation.popTo('Home', {screen: 'Patrol', params: {vehicle}});
  }

  return (
    <Screen
      header={<ScreenHeader title={t('plateCamera.title')} />}
      actions={[
        {
          label: t('plateCamera.typePlate'),
          icon: 'keyboard-outline',
          variant: camera ? 'secondary' : 'primary',
          onPress: () => openSheet([]),
        },
        camera !== null && {
          label: t('plateCamera.readNow'),
          icon: 'camera',
          isLoading: isReading,
          onPress: () => readPlate(camera),
        },
      ]}>
      <CameraPermissionGate deniedMessage={t('plateCamera.cameraDenied')}>
        <Viewfinder
          hint={t(status === 'paused' ? 'plateCamera.pausedHint' : 'plateCamera.hint')}
          aspectRatio={PLATE_ASPECT_RATIO}
          renderCamera={cameraProps => <SnapshotCamera {...cameraProps} ref={setCamera} />}
        />
        {(status === 'noPlate' || status === 'failed') && (
          <Banner
            tone={status === 'failed' ? 'danger' : 'warning'}
            icon="alert-circle"
            title={t(`plateCamera.${status}.title`)}
            message={t(`plateCamera.${status}.message`)}
          />
        )}
      </CameraPermissionGate>
      {sheetCandidates && (
        <ConfirmPlateSheet
          candidates={sheetCandidates}
          initialState={route.params.state}
          onConfirm={checkVehicle}
          onClose={() => setSheetCandidates(null)}
        />
      )}
    </Screen>
  );
}
