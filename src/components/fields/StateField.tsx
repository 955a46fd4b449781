import {STATE_NAMES} from '@curbmark/domain/states';
import {useMemo, type ReactElement} from 'react';
import {useController, type FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {AppText} from '../AppText';
import type {FieldProps} from './Field';
import type {FormFieldProps} from './FormTextField';
import {PickerField} from './PickerField';

export function StateField<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: FormFieldProps<Values, Output> & Partial<FieldProps>): ReactElement {
  const {t} = useTranslation();
  const {field, fieldState} = useController({control, name});
  const options = useMemo(
    () =>
      Object.entries(STATE_NAMES).map(([code, stateName]) => ({
        value: code,
        label: `${code} · ${t(`common.stateNames.${code}`, {defaultValue: stateName})}`,
      })),
    [t],
  );
  return (
    <PickerField
      label={t('common.state')}
      {...fieldProps}
      options={options}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}>
      <AppText variant="button">{field.value}</AppText>
    </PickerField>
  );
}
