import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {useColors} from '../context/ThemeContext';
import type {ColorName} from '../theme/colors';
import {SIZES} from '../theme/sizes';
import {Icon, type IconName} from './Icon';
import {Touchable} from './Touchable';

interface Props {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress(): void;
  color?: ColorName;
  /** Draws a primary button as tall as a field. */
  isFilled?: boolean;
}

export function IconButton({icon, label, onPress, color = 'text', isFilled}: Props): ReactElement {
  const colors = useColors();
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.button, isFilled && [styles.filled, {backgroundColor: colors.primary}]]}>
      <Icon name={icon} color={isFilled ? 'onFill' : color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  filled: {width: 56, height: SIZES.controlHeight, borderRadius: SIZES.controlRadius},
});
