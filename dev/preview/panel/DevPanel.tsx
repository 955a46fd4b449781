import type {ReactElement} from 'react';
import {CameraSection} from './CameraSection';
import {ClockSection} from './ClockSection';
import type {SectionProps} from './controls';
import {DeviceSection} from './DeviceSection';
import {NotificationsSection} from './NotificationsSection';
import {PassSection} from './PassSection';
import {PaymentSection} from './PaymentSection';
import {PrinterSection} from './PrinterSection';
import {SignInSection} from './SignInSection';
import {VehicleSection} from './VehicleSection';

export function DevPanel({device}: SectionProps): ReactElement {
  return (
    <>
      <SignInSection device={device} />
      <DeviceSection device={device} />
      <PrinterSection device={device} />
      <CameraSection device={device} />
      <VehicleSection device={device} />
      <PassSection device={device} />
      <ClockSection device={device} />
      <PaymentSection />
      <NotificationsSection device={device} />
    </>
  );
}
