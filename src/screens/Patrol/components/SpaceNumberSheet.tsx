import {plateQuerySchema} from '@curbmark/domain/plateRecords';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FormTextField} from '../../../components/fields/FormTextField';
import {CODE_INPUT_PROPS} from '../../../components/fields/TextField';
import {ConfirmSheet} from '../../../components/sheets/ConfirmSheet';
import {useSchemaForm} from '../../../hooks/useSchemaForm';
import {useShift} from '../../../hooks/useShift';

const spaceFormSchema = plateQuerySchema.pick({spaceNumber: true});

interface Props {
  spaceNumber: string | null;
  onChange(spaceNumber: string | null): void;
  onClose(): void;
}

export function SpaceNumberSheet({spaceNumber, onChange, onClose}: Props): ReactElement {
  const {t} = useTranslation();
  const {currentZone} = useShift();
  const form = useSchemaForm(spaceFormSchema, {spaceNumber});
  const submitSpaceNumber = form.handleSubmit(values => {
    onChange(values.spaceNumber || null);
    onClose();
  });
  const isRemoval = spaceNumber !== null && !form.watch('spaceNumber');

  return (
    <ConfirmSheet
      title={t('patrol.space.title')}
      message={t('patrol.space.message', {zone: currentZone.name})}
      confirmAction={{
        label: t(isRemoval ? 'patrol.space.remove' : 'patrol.space.check'),
        onPress: submitSpaceNumber,
      }}
      onClose={onClose}>
      <FormTextField
        {...CODE_INPUT_PROPS}
        control={form.control}
        name="spaceNumber"
        label={t('patrol.space.number')}
        returnKeyType="search"
        selectTextOnFocus
        onSubmitEditing={() => submitSpaceNumber()}
      />
    </ConfirmSheet>
  );
}
