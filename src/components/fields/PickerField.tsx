import {Picker} from '@react-native-picker/picker';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../AppText';
import {Icon} from '../Icon';
import {Row} from '../Row';
import {Field, type FieldProps} from './Field';
import {FieldBox} from './FieldBox';

export interface Option<Value extends string | number = string> {
  value: Value;
  label: string;
}

interface Props<Value extends string> extends FieldProps {
  options: Option<Value>[];
  value: Value | null | undefined;
  onChange(value: Value): void;
  /** Shown instead of the selected option's label. */
  children?: ReactNode;
}

/** A themed field under a transparent platform picker, which supplies the dialog. */
export function PickerField<Value extends string>({
  options,
  value,
  onChange,
  children,
  ...fieldProps
}: Props<Value>): ReactElement {
  const {t} = useTranslation();
  const selectedOption = options.find(option => option.value === value);
  return (
    <Field {...fieldProps}>
      <View>
        <FieldBox hasError={Boolean(fieldProps.error)}>
          <Row aria-hidden style={styles.value}>
            {selectedOption ? (
              (children ?? <AppText variant="input">{selectedOption.label}</AppText>)
            ) : (
              <AppText variant="input" color="textMuted">
                {t('common.choose')}
              </AppText>
            )}
          </Row>
          <View style={styles.arrow}>
            <Icon name="menu-down" color="textMuted" />
          </View>
        </FieldBox>
        <Picker<Value | ''>
          accessibilityLabel={fieldProps.label}
          prompt={fieldProps.label}
          selectedValue={selectedOption?.value ?? ''}
          onValueChange={newValue => newValue !== '' && onChange(newValue)}
          style={[StyleSheet.absoluteFill, styles.picker]}>
          {!selectedOption && <Picker.Item value="" label={t('common.choose')} enabled={false} />}
          {options.map(option => (
            <Picker.Item key={option.value} value={option.value} label={option.label} />
          ))}
        </Picker>
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  value: {flexGrow: 1, flexShrink: 1},
  // The glyph has wide margins of its own.
  arrow: {marginLeft: -8, marginRight: -2},
  // TalkBack skips a view whose opacity is 0.
  picker: {width: '100%', height: '100%', opacity: 0.01},
});
