import {codeRequestSchema} from '@curbmark/domain/auth';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {FormTextField} from '../../../components/fields/FormTextField';
import {useServices} from '../../../context/ServicesContext';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useSchemaForm} from '../../../hooks/useSchemaForm';
import {StepHeading} from './StepHeading';

interface Props {
  initialEmail: string;
  onCodeSent(email: string): void;
}

export function EmailStep({initialEmail, onCodeSent}: Props): ReactElement {
  const {t} = useTranslation();
  const {authService} = useServices();
  const form = useSchemaForm(codeRequestSchema, {email: initialEmail});
  const [sendCode, isSending] = useAsyncAction(
    form.handleSubmit(async ({email}) => {
      await authService.requestCode(email);
      onCodeSent(email);
    }),
    message => form.setError('email', {message}),
  );

  return (
    <>
      <StepHeading title={t('auth.signIn')} message={t('auth.emailMessage')} />
      <FormTextField
        control={form.control}
        name="email"
        label={t('common.email')}
        icon="email-outline"
        inputMode="email"
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        returnKeyType="send"
        onSubmitEditing={() => sendCode()}
      />
      <Button label={t('auth.sendCode')} onPress={sendCode} isLoading={isSending} />
    </>
  );
}
