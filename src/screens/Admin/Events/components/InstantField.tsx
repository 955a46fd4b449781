import {getInstantAt, getLocalDate} from '@curbmark/domain/time';
import type {ReactElement} from 'react';
import {AppText} from '../../../../components/AppText';
import {DateField} from '../../../../components/fields/DateField';
import {FieldRow} from '../../../../components/fields/FieldRow';
import {PressableField} from '../../../../components/fields/PressableField';
import {useFormatter} from '../../../../context/LocaleContext';
import {useServices} from '../../../../context/ServicesContext';
import {useAsyncAction} from '../../../../hooks/useAsyncAction';
import {useTimeZone} from '../../../../hooks/useTimeZone';
import {getLocalTime} from '../eventTimes';

interface Props {
  dateLabel: string;
  timeLabel: string;
  instant: string;
  error?: string;
  onChange(instant: string): void;
}

/** Edits an instant as a date and a time in the operator's time zone. */
export function InstantField({
  dateLabel,
  timeLabel,
  instant,
  error,
  onChange,
}: Props): ReactElement {
  const {datePicker} = useServices().capabilities;
  const timeZone = useTimeZone();
  const date = getLocalDate(instant, timeZone);
  const time = getLocalTime(instant, timeZone);
  const timeText = useFormatter().formatTime(instant);
  const [pickTime] = useAsyncAction(async () => {
    const pickedTime = await datePicker.pickTime(time);
    if (pickedTime) {
      onChange(getInstantAt(date, pickedTime, timeZone));
    }
  });

  return (
    <FieldRow weights={[6, 5]}>
      <DateField
        label={dateLabel}
        date={date}
        error={error}
        onChange={pickedDate => onChange(getInstantAt(pickedDate, time, timeZone))}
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
