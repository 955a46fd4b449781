import {useContext, useState, type ReactElement, type ReactNode, type Ref} from 'react';
import {StyleSheet, TextInput, useWindowDimensions, View, type TextInputProps} from 'react-native';
import {useServices} from '../../context/ServicesContext';
import {useColors} from '../../context/ThemeContext';
import {fitFontSize} from '../../theme/fitFontSize';
import {SIZES} from '../../theme/sizes';
import {TEXT_STYLES, type TextVariant} from '../../theme/typography';
import {Icon, type IconName} from '../Icon';
import {IsInSheetContext} from '../sheets/Sheet';
import {Field, type FieldProps} from './Field';
import {FieldBox} from './FieldBox';

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style'> {
  ref?: Ref<TextInput>;
  variant?: TextVariant;
  icon?: IconName;
  leading?: ReactNode;
  /** Usually an IconButton. */
  trailing?: ReactNode;
}

/** For plates, VINs and pass codes. */
export const CODE_INPUT_PROPS = {
  variant: 'monoLarge',
  autoCapitalize: 'characters',
  autoComplete: 'off',
  autoCorrect: false,
} as const;

export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  style,
  variant = 'input',
  icon,
  leading,
  trailing,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const colors = useColors();
  const {SheetTextInput} = useServices().capabilities;
  const Input = useContext(IsInSheetContext) ? SheetTextInput : TextInput;
  const [isFocused, setIsFocused] = useState(false);
  const [availableWidth, setAvailableWidth] = useState(Infinity);
  const {fontScale} = useWindowDimensions();
  const characterCount = inputProps.value?.length ?? 0;
  const shownVariant = characterCount > 0 ? variant : 'input';
  const {fontFamily, fontSize} = TEXT_STYLES[shownVariant];
  // A plate or a code must show whole, so that the user can compare it with the original.
  const fittedSize = shownVariant.startsWith('mono')
    ? fitFontSize({fontSize, fontScale, characterCount, availableWidth})
    : fontSize;

  return (
    <Field label={label} isLabelHidden={isLabelHidden} hint={hint} error={error} style={style}>
      <FieldBox hasError={Boolean(error)} isFocused={isFocused}>
        {icon && <Icon name={icon} color="textMuted" />}
        {leading}
        <Input
          aria-label={label}
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.accent}
          {...inputProps}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          onLayout={event => setAvailableWidth(event.nativeEvent.layout.width)}
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            {fontFamily, fontSize: fittedSize, color: colors.text},
          ]}
        />
        {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      </FieldBox>
    </Field>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZES.touchTarget,
    paddingHorizontal: 0,
    paddingVertical: 4,
  },
  multiline: {paddingVertical: 10},
  trailing: {flexDirection: 'row', marginLeft: -SIZES.smallGap, marginRight: -SIZES.gap},
});
