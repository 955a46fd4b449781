import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {useColors} from '../../context/ThemeContext';
import {SIZES} from '../../theme/sizes';
import {Icon, type IconName} from '../Icon';
import {Touchable} from '../Touchable';

interface Props {
  icon: IconName;
  /** The accessible name. */
  label: string;
  isSelected?: boolean;
  onPress(): void;
}

export function ViewfinderButton({icon, label, isSelected, onPress}: Props): ReactElement {
  const colors = useColors();
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[
        styles.button,
        {
          backgroundColor: isSelected ? colors.onFill : colors.scrim,
          borderColor: colors.onFillSubtle,
        },
      ]}>
      <Icon name={icon} color={isSelected ? 'ink' : 'onFill'} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: SIZES.pillRadius,
    borderWidth: 1,
  },
});
