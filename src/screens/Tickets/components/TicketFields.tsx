import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FieldRow} from '../../../components/fields/FieldRow';
import {FormTextField} from '../../../components/fields/FormTextField';
import {StateField} from '../../../components/fields/StateField';
import {CODE_INPUT_PROPS} from '../../../components/fields/TextField';
import type {TicketControl} from './TicketControl';
import {ViolationField} from './ViolationField';

export function TicketFields({control}: {control: TicketControl}): ReactElement {
  const {t} = useTranslation();
  return (
    <>
      <FieldRow weights={[2, 1]}>
        <FormTextField
          {...CODE_INPUT_PROPS}
          control={control}
          name="plate"
          label={t('common.plate')}
        />
        <StateField control={control} name="state" />
      </FieldRow>
      <ViolationField control={control} />
      <FormTextField
        control={control}
        name="locationText"
        label={t('common.location')}
        placeholder={t('common.locationPlaceholder')}
        autoCapitalize="words"
      />
      <FieldRow>
        <FormTextField
          control={control}
          name="make"
          label={t('tickets.fields.make')}
          autoCapitalize="words"
        />
        <FormTextField control={control} name="colour" label={t('tickets.fields.colour')} />
      </FieldRow>
      <FormTextField
        control={control}
        name="notes"
        label={t('common.notes')}
        placeholder={t('common.optional')}
        multiline
      />
    </>
  );
}
