import type {ReactElement} from 'react';
import {useController, type FieldValues} from 'react-hook-form';
import type {FormFieldProps} from '../../../components/fields/FormTextField';
import {SwitchRow} from '../../../components/fields/SwitchRow';
import {RowGroup} from '../../../components/RowGroup';

export function FormSwitchField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
}: FormFieldProps<Values, Output> & {label: string; hint: string}): ReactElement {
  const {field} = useController({control, name});
  return (
    <RowGroup>
      <SwitchRow title={label} subtitle={hint} isOn={field.value} onChange={field.onChange} />
    </RowGroup>
  );
}
