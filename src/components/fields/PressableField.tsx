import type {ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {useIsLargeText} from '../../hooks/useIsLargeText';
import {Icon, type IconName} from '../Icon';
import {Row} from '../Row';
import {Touchable} from '../Touchable';
import {Field, type FieldProps} from './Field';
import {FieldBox} from './FieldBox';

interface Props extends FieldProps {
  /** The current value, for TalkBack. */
  valueText: string;
  icon?: IconName;
  onPress(): void;
  children: ReactNode;
}

/** A field whose value is chosen in a sheet or a dialog. */
export function PressableField({
  valueText,
  icon = 'menu-down',
  onPress,
  children,
  ...fieldProps
}: Props): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <Field {...fieldProps}>
      <Touchable aria-label={fieldProps.label} aria-valuetext={valueText} onPress={() => onPress()}>
        <FieldBox hasError={Boolean(fieldProps.error)}>
          <Row isSpread isWrapping={isLargeText} style={styles.value}>
            {children}
          </Row>
          <Icon name={icon} color="textMuted" size={22} />
        </FieldBox>
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  value: {flex: 1, paddingVertical: 4},
});
