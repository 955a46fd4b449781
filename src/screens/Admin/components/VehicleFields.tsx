import type {Vehicle} from '@curbmark/domain/plate';
import type {ReactElement} from 'react';
import type {Control, FieldPath} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {FieldRow} from '../../../components/fields/FieldRow';
import {FormTextField} from '../../../components/fields/FormTextField';
import {StateField} from '../../../components/fields/StateField';
import {CODE_INPUT_PROPS} from '../../../components/fields/TextField';

export function VehicleFields<Values extends Vehicle, Output>({
  control,
}: {
  control: Control<Values, unknown, Output>;
}): ReactElement {
  const {t} = useTranslation();
  return (
    <FieldRow weights={[2, 1]}>
      <FormTextField
        {...CODE_INPUT_PROPS}
        control={control}
        name={'plate' as FieldPath<Values>}
        label={t('common.plate')}
      />
      <StateField control={control} name={'state' as FieldPath<Values>} />
    </FieldRow>
  );
}
