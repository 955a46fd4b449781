import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useColors} from '../../context/ThemeContext';
import {SIZES} from '../../theme/sizes';
import {COMPACT_FONT_SCALE} from '../../theme/typography';
import {AppText} from '../AppText';
import {Icon, type IconName} from '../Icon';
import {Touchable} from '../Touchable';
import {Field, type FieldProps} from './Field';
import type {Option} from './PickerField';

interface Props<Value extends string | number> extends FieldProps {
  options: (Option<Value> & {icon?: IconName})[];
  value: Value;
  onChange(value: Value): void;
}

export function SegmentedField<Value extends string | number>({
  options,
  value,
  onChange,
  ...fieldProps
}: Props<Value>): ReactElement {
  const colors = useColors();
  return (
    <Field {...fieldProps}>
      <View
        role="radiogroup"
        aria-label={fieldProps.label}
        style={[styles.track, {backgroundColor: colors.neutralTint}]}>
        {options.map(option => {
          const isSelected = option.value === value;
          const color = isSelected ? 'text' : 'textMuted';
          return (
            <Touchable
              key={option.value}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onChange(option.value)}
              style={[
                styles.segment,
                {borderColor: colors.neutralTint},
                isSelected && {backgroundColor: colors.card},
              ]}>
              {option.icon && <Icon name={option.icon} color={color} size={15} />}
              <AppText
                variant="label"
                color={color}
                isCentered
                maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
                {option.label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  track: {flexDirection: 'row', borderRadius: SIZES.controlRadius},
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    minHeight: SIZES.touchTarget,
    borderRadius: SIZES.controlRadius,
    borderWidth: 3,
  },
});
