import type {Registration} from '@curbmark/domain/registration/parseRegistration';
import type {TFunction} from 'i18next';
import type {Formatter} from '../../../i18n/formatter';

export interface ScannedValue {
  name:
    'plate' | 'state' | 'make' | 'colour' | 'vin' | 'registrationExpiry' | 'bodyType' | 'plateType';
  value: string;
}

/** The ticket fields that `registration` fills, with its codes spelled out for the officer. */
export function listScannedValues(
  registration: Registration,
  t: TFunction,
  {formatDate}: Formatter,
): ScannedValue[] {
  function translateCode(group: string, code: string | undefined): string | undefined {
    return code && t(`registration.${group}.${code}`, {defaultValue: '{{code}}', code});
  }

  const {plate, state, make, colours, vin, expiryDate, bodyCode, plateTypeCode} = registration;
  const values: {name: ScannedValue['name']; value: string | undefined}[] = [
    {name: 'plate', value: plate},
    {name: 'state', value: state},
    {name: 'make', value: make},
    {name: 'colour', value: colours?.map(colour => translateCode('colours', colour)).join('/')},
    {name: 'vin', value: vin},
    {name: 'registrationExpiry', value: expiryDate && formatDate(expiryDate)},
    {name: 'bodyType', value: translateCode('bodyTypes', bodyCode)},
    {name: 'plateType', value: translateCode('plateTypes', plateTypeCode)},
  ];
  return values.flatMap(({name, value}) => (value ? [{name, value}] : []));
}
