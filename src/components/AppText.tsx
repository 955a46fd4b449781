import type {ReactElement} from 'react';
import {StyleSheet, Text, type TextProps} from 'react-native';
import {useColors} from '../context/ThemeContext';
import type {ColorName} from '../theme/colors';
import {TEXT_STYLES, type TextVariant} from '../theme/typography';

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  isCentered,
  style,
  ...props
}: Props): ReactElement {
  const colors = useColors();
  return (
    <Text
      {...props}
      style={[
        styles.text,
        TEXT_STYLES[variant],
        {color: colors[color]},
        isCentered && styles.centered,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  text: {flexShrink: 1},
  centered: {textAlign: 'center'},
});
