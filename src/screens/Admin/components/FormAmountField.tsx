import type {ReactElement} from 'react';
import {useController, type FieldValues} from 'react-hook-form';
import type {FieldProps} from '../../../components/fields/Field';
import type {FormFieldProps} from '../../../components/fields/FormTextField';
import {TextField} from '../../../components/fields/TextField';

export function FormAmountField<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: FormFieldProps<Values, Output> & FieldProps): ReactElement {
  const {field, fieldState} = useController({control, name});
  return (
    <TextField
      {...fieldProps}
      ref={field.ref}
      inputMode="decimal"
      placeholder="0.00"
      value={field.value}
      // The decimal keypad of some locales has a comma and no point.
      onChangeText={text => field.onChange(text.replace(',', '.'))}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
    />
  );
}
