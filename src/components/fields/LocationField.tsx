import type {ReactElement} from 'react';
import type {FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useServices} from '../../context/ServicesContext';
import {useToast} from '../../context/ToastContext';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import type {GpsReading} from '../../hooks/useCoordinates';
import {IconButton} from '../IconButton';
import {FormTextField, type FormFieldProps} from './FormTextField';

const GPS_APPEARANCES = {
  searching: {icon: 'crosshairs', color: 'textMuted'},
  found: {icon: 'crosshairs-gps', color: 'accent'},
  unavailable: {icon: 'crosshairs-question', color: 'warning'},
  denied: {icon: 'crosshairs-off', color: 'warning'},
} as const;

interface Props<Values extends FieldValues, Output> extends FormFieldProps<Values, Output> {
  gpsStatus: GpsReading['status'];
}

/** The location in words, with an indicator that tells whether coordinates will be attached. */
export function LocationField<Values extends FieldValues, Output>({
  gpsStatus,
  ...fieldProps
}: Props<Values, Output>): ReactElement {
  const {t} = useTranslation();
  const showToast = useToast();
  const [openSettings] = useAsyncAction(useServices().capabilities.permissions.openAppSettings);
  const statusText = t(`evidence.gps.${gpsStatus}`);

  function explainStatus(): void {
    showToast({tone: gpsStatus === 'found' ? 'success' : 'warning', text: statusText});
  }

  return (
    <FormTextField
      {...fieldProps}
      label={t('common.location')}
      placeholder={t('common.locationPlaceholder')}
      autoCapitalize="words"
      trailing={
        <IconButton
          {...GPS_APPEARANCES[gpsStatus]}
          label={statusText}
          onPress={gpsStatus === 'denied' ? openSettings : explainStatus}
        />
      }
    />
  );
}
