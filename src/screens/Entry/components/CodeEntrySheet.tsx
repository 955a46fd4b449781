import {passInputSchema} from '@curbmark/domain/event';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {Button} from '../../../components/Button';
import {FormTextField} from '../../../components/fields/FormTextField';
import {CODE_INPUT_PROPS} from '../../../components/fields/TextField';
import {Sheet} from '../../../components/sheets/Sheet';
import {useSchemaForm} from '../../../hooks/useSchemaForm';

const codeEntrySchema = passInputSchema.pick({code: true});

interface Props {
  onSubmit(code: string): void;
  onClose(): void;
}

export function CodeEntrySheet({onSubmit, onClose}: Props): ReactElement {
  const {t} = useTranslation();
  const form = useSchemaForm(codeEntrySchema, {code: ''});

  function closeSheet(): void {
    // Otherwise the keyboard would stay open when the wedge input takes the focus back.
    Keyboard.dismiss();
    onClose();
  }

  const submitCode = form.handleSubmit(({code}) => {
    // The sheet stays on screen while it closes, and a second tap must not scan the code again.
    form.reset();
    closeSheet();
    onSubmit(code);
  });

  return (
    <Sheet title={t('entry.typeCode')} onClose={closeSheet}>
      <FormTextField
        {...CODE_INPUT_PROPS}
        control={form.control}
        name="code"
        label={t('entry.passCode')}
        autoFocus
        returnKeyType="go"
        onSubmitEditing={() => submitCode()}
      />
      <Button label={t('entry.checkPass')} onPress={submitCode} />
    </Sheet>
  );
}
