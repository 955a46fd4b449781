import type {ReactElement} from 'react';
import {Switch} from 'react-native';
import {useColors} from '../../context/ThemeContext';
import {ListRow, type ListRowProps} from '../ListRow';

interface Props extends Pick<ListRowProps, 'subtitle' | 'icon' | 'tone'> {
  title: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

/** A row for a RowGroup. */
export function SwitchRow({isOn, onChange, ...rowProps}: Props): ReactElement {
  const colors = useColors();
  return (
    <ListRow
      {...rowProps}
      onPress={() => onChange(!isOn)}
      trailing={
        <Switch
          aria-label={rowProps.title}
          value={isOn}
          onValueChange={onChange}
          thumbColor={colors.onFill}
          trackColor={{false: colors.textMuted, true: colors.gradientStart}}
        />
      }
    />
  );
}
