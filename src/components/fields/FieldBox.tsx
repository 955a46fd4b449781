import type {ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {useColors} from '../../context/ThemeContext';
import {SIZES} from '../../theme/sizes';
import {Row} from '../Row';

interface Props {
  hasError?: boolean;
  isFocused?: boolean;
  children: ReactNode;
}

/** The outline that every field's control shares. */
export function FieldBox({hasError, isFocused, children}: Props): ReactElement {
  const colors = useColors();
  return (
    <Row
      style={[
        styles.box,
        {backgroundColor: colors.card, borderColor: isFocused ? colors.accent : colors.border},
        hasError && {borderColor: colors.danger},
      ]}>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: SIZES.controlHeight,
    paddingHorizontal: SIZES.gap,
    borderRadius: SIZES.controlRadius,
    borderWidth: 1,
  },
});
