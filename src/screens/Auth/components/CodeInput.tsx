import {SIGN_IN_CODE_LENGTH} from '@curbmark/domain/auth';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, TextInput, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Field} from '../../../components/fields/Field';
import {Row} from '../../../components/Row';
import {useColors} from '../../../context/ThemeContext';
import {SIZES} from '../../../theme/sizes';

interface Props {
  code: string;
  error: string;
  onChange(code: string): void;
}

/** One transparent input over six boxes, so that paste and autofill work. */
export function CodeInput({code, error, onChange}: Props): ReactElement {
  const {t} = useTranslation();
  const colors = useColors();
  return (
    <Field label={t('auth.code')} isLabelHidden error={error}>
      <View>
        <Row aria-hidden>
          {Array.from({length: SIGN_IN_CODE_LENGTH}, (_, index) => (
            <View
              key={index}
              style={[
                styles.box,
                {borderColor: error ? colors.danger : colors.border},
                index === code.length && [styles.activeBox, {borderColor: colors.accent}],
              ]}>
              <AppText variant="monoLarge">{code[index]}</AppText>
            </View>
          ))}
        </Row>
        <TextInput
          aria-label={t('auth.code')}
          value={code}
          onChangeText={text => onChange(text.replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH))}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          caretHidden
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: {
    flex: 1,
    minHeight: SIZES.controlHeight,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: SIZES.controlRadius,
    borderWidth: 1,
  },
  activeBox: {borderWidth: 2},
  // TalkBack skips a view whose opacity is 0.
  input: {opacity: 0.01},
});
