import type {Vehicle} from '@curbmark/domain/plate';
import type {ReactElement} from 'react';
import {useWatch, type Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet} from 'react-native';
import {FormTextField} from '../../../components/fields/FormTextField';
import {StateField} from '../../../components/fields/StateField';
import {CODE_INPUT_PROPS} from '../../../components/fields/TextField';
import {IconButton} from '../../../components/IconButton';
import {Row} from '../../../components/Row';
import {useIsLargeText} from '../../../hooks/useIsLargeText';

interface Props {
  control: Control<Vehicle, unknown, Vehicle>;
  hasResult: boolean;
  onPlateChange(text: string): void;
  onSubmit(): void;
  onClear(): void;
  onOpenCamera(): void;
}

export function PlateEntry({
  control,
  hasResult,
  onPlateChange,
  onSubmit,
  onClear,
  onOpenCamera,
}: Props): ReactElement {
  const {t} = useTranslation();
  const isLargeText = useIsLargeText();
  const hasText = useWatch({control, name: 'plate'}) !== '';

  function submitPlate(): void {
    Keyboard.dismiss();
    onSubmit();
  }

  const button = hasResult ? (
    <IconButton icon="close" color="textMuted" label={t('common.clear')} onPress={onClear} />
  ) : (
    <IconButton
      icon="arrow-right-circle"
      color="accent"
      label={t('patrol.checkPlate')}
      onPress={submitPlate}
    />
  );
  const plateField = (
    <FormTextField
      {...CODE_INPUT_PROPS}
      control={control}
      name="plate"
      label={t('common.plate')}
      isLabelHidden
      placeholder={t('common.plate')}
      returnKeyType="search"
      selectTextOnFocus
      onChangeText={onPlateChange}
      onSubmitEditing={submitPlate}
      trailing={hasText && button}
      style={!isLargeText && styles.fill}
    />
  );

  return (
    <>
      <Row style={styles.row}>
        <StateField
          control={control}
          name="state"
          isLabelHidden
          style={isLargeText && styles.fill}
        />
        {!isLargeText && plateField}
        <IconButton icon="camera" isFilled label={t('plateCamera.open')} onPress={onOpenCamera} />
      </Row>
      {isLargeText && plateField}
    </>
  );
}

const styles = StyleSheet.create({
  row: {alignItems: 'flex-start'},
  fill: {flex: 1},
});
