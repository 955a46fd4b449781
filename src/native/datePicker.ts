import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {format} from 'date-fns/format';
import {parseISO} from 'date-fns/parseISO';
import type {DatePicker} from '../capabilities/DeviceCapabilities';

function openDialog(mode: 'date' | 'time', value: Date, pattern: string): Promise<string | null> {
  return new Promise((resolve, reject) => {
    DateTimePickerAndroid.open({
      mode,
      value,
      onValueChange: (_event, date) => resolve(format(date, pattern)),
      onDismiss: () => resolve(null),
      onError: reject,
    });
  });
}

export const datePicker: DatePicker = {
  pickDate: initialDate => openDialog('date', parseISO(initialDate), 'yyyy-MM-dd'),
  pickTime: initialTime => openDialog('time', parseISO(`2000-01-01T${initialTime}`), 'HH:mm'),
};
