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

interface Props {
  control: Control<Vehicle, unknown, Vehicle>;
  hasResult: boolean;
  onSubmit(): void;
  onClear(): void;
  onOpenCamera(): void;
}

export function PlateEntry({
  control,
  hasResult,
  onSubmit,
  onClear,
  onOpenCamera,
}: Props): ReactElement {
  const {t} = useTranslation();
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

  return (
    <Row style={styles.row}>
      <StateField control={control} name="state" isLabelHidden />
      <FormTextField
        {...CODE_INPUT_PROPS}
        control={control}
        name="plate"
        label={t('common.plate')}
        isLabelHidden
        placeholder={t('common.plate')}
        returnKeyType="search"
        selectTextOnFocus
        onSubmitEditing={submitPlate}
        trailing={hasText && button}
        style={styles.plate}
      />
      <IconButton icon="camera" isFilled label={t('plateCamera.open')} onPress={onOpenCamera} />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {alignItems: 'flex-start'},
  plate: {flex: 1},
});
