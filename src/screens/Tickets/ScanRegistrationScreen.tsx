import {parseRegistration} from '@curbmark/domain/registration/parseRegistration';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Barcode, BarcodeFormat} from '../../capabilities/Camera';
import {Banner} from '../../components/Banner';
import {Viewfinder} from '../../components/camera/Viewfinder';
import {CameraPermissionGate} from '../../components/CameraPermissionGate';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {useServices} from '../../context/ServicesContext';
import type {ScreenProps} from '../../navigation/routes';

/** Registrations use PDF417, and VIN labels the others. */
const FORMATS: BarcodeFormat[] = ['pdf-417', 'code-39', 'code-128', 'data-matrix', 'qr-code'];

export function ScanRegistrationScreen({
  navigation,
}: ScreenProps<'ScanRegistration'>): ReactElement {
  const {t} = useTranslation();
  const {BarcodeCamera, haptics} = useServices().capabilities;
  const [rejection, setRejection] = useState<'invalidVin' | 'notRegistration' | null>(null);

  function handleFrame(barcodes: Barcode[]): void {
    // Frames keep arriving until the camera has stopped.
    if (!navigation.isFocused()) {
      return;
    }
    // A sticker can show a VIN label beside the longer barcode that holds every field.
    for (const {value} of [...barcodes].sort((a, b) => b.value.length - a.value.length)) {
      const result = parseRegistration(value);
      if (result.kind === 'registration') {
        haptics.triggerHaptic('success');
        navigation.popTo('IssueTicket', {registration: result.registration}, {merge: true});
        return;
      }
      setRejection(result.kind);
    }
  }

  return (
    <Screen
      header={<ScreenHeader title={t('registration.scan')} />}
      actions={[
        {
          label: t('registration.typeDetails'),
          icon: 'keyboard-outline',
          variant: 'secondary',
          onPress: navigation.goBack,
        },
      ]}>
      <CameraPermissionGate deniedMessage={t('registration.cameraDenied')}>
        <Viewfinder
          hint={t('registration.hint')}
          aspectRatio={2}
          renderCamera={cameraProps => (
            <BarcodeCamera
              {...cameraProps}
              formats={FORMATS}
              isFullResolution
              onFrame={handleFrame}
            />
          )}
        />
        {rejection ? (
          <Banner
            tone="warning"
            icon="barcode-off"
            title={t(`registration.${rejection}.title`)}
            message={t(`registration.${rejection}.message`)}
          />
        ) : (
          <Banner
            tone="accent"
            icon="car-info"
            title={t('registration.help.title')}
            message={t('registration.help.message')}
          />
        )}
      </CameraPermissionGate>
    </Screen>
  );
}
