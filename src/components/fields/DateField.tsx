import type {ReactElement} from 'react';
import {useFormatter} from '../../context/LocaleContext';
import {useServices} from '../../context/ServicesContext';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {AppText} from '../AppText';
import type {FieldProps} from './Field';
import {PressableField} from './PressableField';

interface Props extends FieldProps {
  /** YYYY-MM-DD */
  date: string;
  onChange(date: string): void;
}

export function DateField({date, onChange, ...fieldProps}: Props): ReactElement {
  const {datePicker} = useServices().capabilities;
  const dateText = useFormatter().formatDate(date);
  const [pickDate] = useAsyncAction(async () => {
    const pickedDate = await datePicker.pickDate(date);
    if (pickedDate) {
      onChange(pickedDate);
    }
  });
  return (
    <PressableField {...fieldProps} icon="calendar" valueText={dateText} onPress={pickDate}>
      <AppText>{dateText}</AppText>
    </PressableField>
  );
}
