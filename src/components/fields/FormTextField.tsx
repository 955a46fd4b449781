import type {ReactElement} from 'react';
import {useController, type Control, type FieldPath, type FieldValues} from 'react-hook-form';
import {TextField, type TextFieldProps} from './TextField';

export interface FormFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

interface Props<Values extends FieldValues, Output>
  extends FormFieldProps<Values, Output>, TextFieldProps {
  /** Stores digits as a number. Other text is stored as typed, for the schema to reject. */
  isInteger?: boolean;
}

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  isInteger,
  ...props
}: Props<Values, Output>): ReactElement {
  const {field, fieldState} = useController({control, name});
  return (
    <TextField
      inputMode={isInteger ? 'numeric' : undefined}
      {...props}
      ref={field.ref}
      value={String(field.value ?? '')}
      onChangeText={text => {
        field.onChange(isInteger && /^\d+$/.test(text) ? Number(text) : text);
        props.onChangeText?.(text);
      }}
      onBlur={field.onBlur}
      error={fieldState.error?.message ?? props.error}
    />
  );
}
