import type {ReactElement} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {FormTextField} from '../../../components/fields/FormTextField';
import {useColors} from '../../../context/ThemeContext';
import {findSwatchColor} from '../../../theme/vehicleColors';
import type {TicketControl} from './TicketControl';

export function ColourField({control}: {control: TicketControl}): ReactElement {
  const {t} = useTranslation();
  const colors = useColors();
  const swatchColor = findSwatchColor(useWatch({control, name: 'colour'}) ?? '');
  return (
    <FormTextField
      control={control}
      name="colour"
      label={t('tickets.fields.colour')}
      leading={
        swatchColor && (
          <View
            style={[styles.swatch, {backgroundColor: swatchColor, borderColor: colors.textMuted}]}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  swatch: {width: 18, height: 18, borderRadius: 9, borderWidth: StyleSheet.hairlineWidth},
});
