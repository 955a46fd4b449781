import {useState, type ReactElement} from 'react';
import {useFormState} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {FieldRow} from '../../../components/fields/FieldRow';
import {FormTextField} from '../../../components/fields/FormTextField';
import {CODE_INPUT_PROPS} from '../../../components/fields/TextField';
import {Icon} from '../../../components/Icon';
import {ListRow} from '../../../components/ListRow';
import {RowGroup} from '../../../components/RowGroup';
import type {TicketControl} from './TicketControl';

export const VEHICLE_DETAIL_FIELDS = [
  'vin',
  'registrationExpiry',
  'bodyType',
  'plateType',
  'spaceNumber',
] as const;

export function VehicleDetailFields({control}: {control: TicketControl}): ReactElement {
  const {t} = useTranslation();
  const {errors} = useFormState({control});
  const [isOpenedByUser, setIsOpenedByUser] = useState(false);
  const isOpen = isOpenedByUser || VEHICLE_DETAIL_FIELDS.some(name => errors[name]);

  function getFieldProps(name: (typeof VEHICLE_DETAIL_FIELDS)[number]) {
    // Focus keeps the section open while the officer corrects the error that opened it.
    return {
      control,
      name,
      label: t(`tickets.fields.${name}`),
      onFocus: () => setIsOpenedByUser(true),
    };
  }

  return (
    <>
      <RowGroup>
        <ListRow
          title={t('tickets.moreDetails')}
          subtitle={t('tickets.moreDetailsHint')}
          trailing={<Icon name={isOpen ? 'chevron-up' : 'chevron-down'} color="textMuted" />}
          onPress={() => setIsOpenedByUser(!isOpen)}
        />
      </RowGroup>
      {isOpen && (
        <>
          <FormTextField {...CODE_INPUT_PROPS} {...getFieldProps('vin')} variant="mono" />
          <FieldRow>
            <FormTextField
              {...getFieldProps('registrationExpiry')}
              placeholder={t('tickets.expiryPlaceholder')}
            />
            <FormTextField {...getFieldProps('spaceNumber')} autoCapitalize="characters" />
          </FieldRow>
          <FieldRow>
            <FormTextField {...getFieldProps('bodyType')} />
            <FormTextField {...getFieldProps('plateType')} />
          </FieldRow>
        </>
      )}
    </>
  );
}
