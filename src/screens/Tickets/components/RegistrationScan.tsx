import {normalizePlate} from '@curbmark/domain/plate';
import type {Registration} from '@curbmark/domain/registration/parseRegistration';
import type {TicketDraft} from '@curbmark/domain/ticket';
import {useNavigation, useRoute} from '@react-navigation/native';
import {useEffect, useEffectEvent, useState, type ReactElement} from 'react';
import type {UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../../components/Banner';
import {Button} from '../../../components/Button';
import {useFormatter} from '../../../context/LocaleContext';
import {joinParts} from '../../../i18n/joinParts';
import type {ScreenProps} from '../../../navigation/routes';
import {listScannedValues, type ScannedValue} from './listScannedValues';
import {PlateMismatchSheet} from './PlateMismatchSheet';

type RouteProps = ScreenProps<'IssueTicket'>;

interface Props {
  form: Pick<UseFormReturn<TicketDraft>, 'getValues' | 'setValue'>;
}

/** Opens Scan Registration, and fills `form` from the registration that it returns. */
export function RegistrationScan({form}: Props): ReactElement {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const navigation = useNavigation<RouteProps['navigation']>();
  const {registration} = useRoute<RouteProps['route']>().params;
  const [filledValues, setFilledValues] = useState<ScannedValue[]>([]);

  const typedVehicle = {
    plate: normalizePlate(form.getValues('plate') ?? ''),
    state: form.getValues('state'),
  };
  const scannedVehicle = {
    plate: registration?.plate ?? typedVehicle.plate,
    state: registration?.state ?? typedVehicle.state,
  };
  const isMismatch =
    typedVehicle.plate !== '' &&
    (scannedVehicle.plate !== typedVehicle.plate || scannedVehicle.state !== typedVehicle.state);

  function clearRegistration(): void {
    navigation.setParams({registration: undefined});
  }

  function fillForm(source: Registration): void {
    const values = listScannedValues(source, t, formatter);
    for (const {name, value} of values) {
      form.setValue(name, value, {shouldDirty: true, shouldValidate: true});
    }
    setFilledValues(values);
    clearRegistration();
  }

  const onMatchingScan = useEffectEvent(fillForm);
  useEffect(() => {
    if (registration && !isMismatch) {
      onMatchingScan(registration);
    }
  }, [registration, isMismatch]);

  function getFieldLabel({name}: ScannedValue): string {
    return t(name === 'plate' || name === 'state' ? `common.${name}` : `tickets.fields.${name}`);
  }

  return (
    <>
      <Button
        variant="tinted"
        icon="barcode-scan"
        label={t('registration.scan')}
        onPress={() => navigation.navigate('ScanRegistration')}
      />
      {filledValues.length > 0 && (
        <Banner
          tone="success"
          icon="check-circle"
          title={t('registration.filledCount', {count: filledValues.length})}
          message={joinParts(filledValues.map(getFieldLabel))}
        />
      )}
      {registration && isMismatch && (
        <PlateMismatchSheet
          typedVehicle={typedVehicle}
          scannedVehicle={scannedVehicle}
          onUseScanned={() => fillForm(registration)}
          onKeepTyped={() => fillForm({...registration, plate: undefined, state: undefined})}
          onClose={clearRegistration}
        />
      )}
    </>
  );
}
