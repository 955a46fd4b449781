import type {Vehicle} from '@curbmark/domain/plate';
import type {ReactElement} from 'react';
import type {Control, FieldPath} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {FieldRow} from './FieldRow';
import {FormTextField} from './FormTextField';
import {StateField} from './StateField';
import {CODE_INPUT_PROPS} from './TextField';

/** A form's `plate` and `state`, side by side. */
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
