import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useColors} from '../context/ThemeContext';
import type {Tone} from '../theme/colors';
import {Icon, type IconName} from './Icon';

interface Props {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconTile({icon, tone = 'accent', size = 40}: Props): ReactElement {
  const colors = useColors();
  return (
    <View
      style={[
        styles.tile,
        {
          width: size,
          height: size,
          borderRadius: size * 0.3,
          backgroundColor: colors[`${tone}Tint`],
        },
      ]}>
      <Icon name={icon} color={tone} size={Math.max(24, size / 2)} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {alignItems: 'center', justifyContent: 'center'},
});
