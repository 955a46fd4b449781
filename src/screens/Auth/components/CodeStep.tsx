import {SIGN_IN_CODE_LENGTH} from '@curbmark/domain/auth';
import {SECOND_MS} from '@curbmark/domain/time';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../../components/AppText';
import {Button} from '../../../components/Button';
import {Row} from '../../../components/Row';
import {TextButton} from '../../../components/TextButton';
import {useServices} from '../../../context/ServicesContext';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useBackButton} from '../../../hooks/useBackButton';
import {useCurrentTime} from '../../../hooks/useCurrentTime';
import {CodeInput} from './CodeInput';
import {StepHeading} from './StepHeading';

const RESEND_DELAY_SECONDS = 30;

interface Props {
  email: string;
  onChangeEmail(): void;
}

export function CodeStep({email, onChangeEmail}: Props): ReactElement {
  const {t} = useTranslation();
  const {authService, clock} = useServices();
  const now = useCurrentTime(SECOND_MS);
  const [sentAt, setSentAt] = useState(now);
  const [code, setCode] = useState('');
  const [error, setError] = useState('');
  const remainingSeconds =
    RESEND_DELAY_SECONDS - Math.floor((now.getTime() - sentAt.getTime()) / SECOND_MS);

  const [signIn, isSigningIn] = useAsyncAction(async (enteredCode: string) => {
    if (enteredCode.length < SIGN_IN_CODE_LENGTH) {
      setError(t('validation.signInCode'));
      return;
    }
    await authService.signInWithCode(email, enteredCode);
  }, setError);

  const [resendCode] = useAsyncAction(async () => {
    await authService.requestCode(email);
    setSentAt(clock.getCurrentTime());
    changeCode('');
  }, setError);

  useBackButton(onChangeEmail);

  function changeCode(enteredCode: string): void {
    setCode(enteredCode);
    setError('');
    if (enteredCode.length === SIGN_IN_CODE_LENGTH && enteredCode !== code) {
      signIn(enteredCode);
    }
  }

  return (
    <>
      <StepHeading title={t('auth.codeTitle')} message={t('auth.codeMessage', {email})} />
      <CodeInput code={code} error={error} onChange={changeCode} />
      <Button label={t('auth.signIn')} onPress={() => signIn(code)} isLoading={isSigningIn} />
      <Row isSpread isWrapping>
        {remainingSeconds > 0 ? (
          <AppText variant="caption" color="textMuted">
            {t('auth.resendIn', {time: `0:${String(remainingSeconds).padStart(2, '0')}`})}
          </AppText>
        ) : (
          <TextButton label={t('auth.resend')} onPress={resendCode} />
        )}
        <TextButton label={t('auth.changeEmail')} onPress={onChangeEmail} />
      </Row>
    </>
  );
}
