import {getInstantAt, getLocalDate, getLocalDateTime} from '@curbmark/domain/time';
import type {ReactElement} from 'react';
import {useController, type FieldValues} from 'react-hook-form';
import {AppText} from '../../../../components/AppText';
import {DateField} from '../../../../components/fields/DateField';
import {FieldRow} from '../../../../components/fields/FieldRow';
import type {FormFieldProps} from '../../../../components/fields/FormTextField';
import {PressableField} from '../../../../components/fields/PressableField';
import {useFormatter} from '../../../../context/LocaleContext';
import {useServices} from '../../../../context/ServicesContext';
import {useAsyncAction} from '../../../../hooks/useAsyncAction';
import {useTimeZone} from '../../../../hooks/useTimeZone';

interface Props<Values extends FieldValues, Output> extends FormFieldProps<Values, Output> {
  dateLabel: string;
  timeLabel: string;
}

/** Edits an instant as a date and a time in the operator's time zone. */
export function FormInstantField<Values extends FieldValues, Output>({
  control,
  name,
  dateLabel,
  timeLabel,
}: Props<Values, Output>): ReactElement {
  const {datePicker} = useServices().capabilities;
  const timeZone = useTimeZone();
  const {field, fieldState} = useController({control, name});
  const date = getLocalDate(field.value, timeZone);
  const time = getLocalDateTime(field.value, timeZone).slice(11, 16);
  const timeText = useFormatter().formatTime(field.value);
  const [pickTime] = useAsyncAction(async () => {
    const pickedTime = await datePicker.pickTime(time);
    if (pickedTime) {
      field.onChange(getInstantAt(date, pickedTime, timeZone));
    }
  });

  return (
    <FieldRow weights={[6, 5]}>
      <DateField
        label={dateLabel}
        date={date}
        error={fieldState.error?.message}
        onChange={pickedDate => field.onChange(getInstantAt(pickedDate, time, timeZone))}
      />
      <PressableField
        label={timeLabel}
        icon="clock-outline"
        valueText={timeText}
        onPress={pickTime}>
        <AppText>{timeText}</AppText>
      </PressableField>
    </FieldRow>
  );
}
