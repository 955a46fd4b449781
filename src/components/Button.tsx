import type {ReactElement} from 'react';
import {ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle} from 'react-native';
import {useColors} from '../context/ThemeContext';
import type {ColorName} from '../theme/colors';
import {SIZES} from '../theme/sizes';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {Touchable} from './Touchable';

const VARIANTS = {
  primary: {fill: 'primary', border: 'primary', content: 'onFill'},
  secondary: {fill: 'card', border: 'border', content: 'text'},
  tinted: {fill: 'accentTint', border: 'accentTint', content: 'accent'},
  danger: {fill: 'dangerFill', border: 'dangerFill', content: 'onFill'},
  dangerSecondary: {fill: 'card', border: 'border', content: 'danger'},
  onSuccessFill: {fill: 'onFill', border: 'onFill', content: 'successFill'},
  onDangerFill: {fill: 'onFill', border: 'onFill', content: 'dangerFill'},
} satisfies Record<string, Record<string, ColorName>>;

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isLoading,
  isDisabled,
  style,
}: ButtonProps): ReactElement {
  const colors = useColors();
  const {fill, border, content} = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled}
      onPress={isLoading ? undefined : () => onPress()}
      style={[styles.button, {backgroundColor: colors[fill], borderColor: colors[border]}, style]}>
      {isLoading ? (
        <ActivityIndicator color={colors[content]} />
      ) : (
        icon && <Icon name={icon} color={content} size={22} />
      )}
      <AppText variant={fill === 'card' ? 'bodyStrong' : 'button'} color={content} isCentered>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SIZES.smallGap,
    minHeight: SIZES.controlHeight,
    paddingHorizontal: SIZES.smallGap,
    paddingVertical: 4,
    borderRadius: SIZES.controlRadius,
    borderWidth: 1,
  },
});
