import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {useColors} from '../../context/ThemeContext';
import {SIZES} from '../../theme/sizes';
import {AppText} from '../AppText';
import {Icon} from '../Icon';
import {Row} from '../Row';
import {Touchable} from '../Touchable';
import type {Option} from './PickerField';

const CHIP_HEIGHT = 40;

interface Props<Value extends string> {
  options: Option<Value>[];
  selectedValues: Value[];
  onPress(value: Value): void;
}

export function ChipGroup<Value extends string>({
  options,
  selectedValues,
  onPress,
}: Props<Value>): ReactElement {
  const colors = useColors();
  return (
    <Row isWrapping>
      {options.map(({value, label}) => {
        const isSelected = selectedValues.includes(value);
        return (
          <Touchable
            key={value}
            aria-selected={isSelected}
            hitSlop={(SIZES.touchTarget - CHIP_HEIGHT) / 2}
            onPress={() => onPress(value)}
            style={[
              styles.chip,
              isSelected
                ? {backgroundColor: colors.accentTint, borderColor: colors.accent}
                : {backgroundColor: colors.card, borderColor: colors.border},
            ]}>
            {isSelected && <Icon name="check" color="accent" size={16} />}
            <AppText variant="label" color={isSelected ? 'accent' : 'text'}>
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    maxWidth: '100%',
    minHeight: CHIP_HEIGHT,
    paddingHorizontal: 14,
    borderRadius: SIZES.pillRadius,
    borderWidth: 1,
  },
});
