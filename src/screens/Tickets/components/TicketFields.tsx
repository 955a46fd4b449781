import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FieldRow} from '../../../components/fields/FieldRow';
import {FormTextField} from '../../../components/fields/FormTextField';
import {LocationField} from '../../../components/fields/LocationField';
import {VehicleFields} from '../../../components/fields/VehicleFields';
import type {GpsReading} from '../../../hooks/useCoordinates';
import {ColourField} from './ColourField';
import type {TicketControl} from './TicketControl';
import {ViolationField} from './ViolationField';

interface Props {
  control: TicketControl;
  gpsStatus: GpsReading['status'];
}

export function TicketFields({control, gpsStatus}: Props): ReactElement {
  const {t} = useTranslation();
  return (
    <>
      <VehicleFields control={control} />
      <ViolationField control={control} />
      <LocationField control={control} name="locationText" gpsStatus={gpsStatus} />
      <FieldRow>
        <FormTextField
          control={control}
          name="make"
          label={t('tickets.fields.make')}
          autoCapitalize="words"
        />
        <ColourField control={control} />
      </FieldRow>
      <FormTextField
        control={control}
        name="notes"
        label={t('common.notes')}
        placeholder={t('common.optional')}
        multiline
      />
    </>
  );
}
