import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useColors} from '../../context/ThemeContext';
import {SIZES} from '../../theme/sizes';
import {Icon} from '../Icon';
import {ListRow, type ListRowProps} from '../ListRow';
import {Touchable} from '../Touchable';

interface Props extends Pick<ListRowProps, 'icon' | 'tone'> {
  title: string;
  subtitle?: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

/** A row for a RowGroup. The whole row is the switch, for touch and for TalkBack. */
export function SwitchRow({isOn, onChange, ...rowProps}: Props): ReactElement {
  const colors = useColors();
  const indicator = (
    <View style={[styles.track, {backgroundColor: isOn ? colors.accent : colors.textMuted}]}>
      <View style={[styles.thumb, isOn && styles.thumbOn, {backgroundColor: colors.card}]}>
        {isOn && <Icon name="check" color="accent" size={16} />}
      </View>
    </View>
  );
  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      aria-label={rowProps.title}
      accessibilityHint={rowProps.subtitle}
      onPress={() => onChange(!isOn)}>
      <ListRow {...rowProps} trailing={indicator} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: {width: 48, padding: 3, borderRadius: SIZES.pillRadius},
  thumb: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: SIZES.pillRadius,
  },
  thumbOn: {alignSelf: 'flex-end'},
});
