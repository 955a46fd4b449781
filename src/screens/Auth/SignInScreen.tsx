import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../components/Banner';
import {useServices} from '../../context/ServicesContext';
import {useAppSelector} from '../../hooks/useAppSelector';
import {useFindCodeRecipientQuery} from '../../redux/endpoints/authEndpoints';
import {useGetOutboxCountsQuery} from '../../redux/endpoints/syncEndpoints';
import {selectIsOnline} from '../../redux/slices/syncSlice';
import {CodeStep} from './components/CodeStep';
import {EmailStep} from './components/EmailStep';
import {PasskeyButton} from './components/PasskeyButton';
import {SignInLayout} from './components/SignInLayout';

export function SignInScreen(): ReactElement {
  const {t} = useTranslation();
  const isOnline = useAppSelector(selectIsOnline);
  const pendingCount = useGetOutboxCountsQuery().data?.pendingCount ?? 0;
  const {sessionStore} = useServices();
  const codeRecipient = useFindCodeRecipientQuery().data ?? '';
  const [progress, setProgress] = useState<{email: string; isCodeSent: boolean}>();
  const {email, isCodeSent} = progress ?? {email: codeRecipient, isCodeSent: codeRecipient !== ''};

  return (
    <SignInLayout>
      {!isOnline && (
        <Banner
          tone="warning"
          icon="cloud-off-outline"
          title={t('auth.offlineTitle')}
          message={t('auth.offlineMessage')}
        />
      )}
      {!isCodeSent && sessionStore.wasTokenRejected() && (
        <Banner tone="warning" icon="account-alert" title={t('errors.unauthorized')} />
      )}
      {isCodeSent ? (
        <CodeStep email={email} onChangeEmail={() => setProgress({email, isCodeSent: false})} />
      ) : (
        <EmailStep
          initialEmail={email}
          onCodeSent={sentTo => setProgress({email: sentTo, isCodeSent: true})}
        />
      )}
      <PasskeyButton />
      {pendingCount > 0 && (
        <Banner
          tone="accent"
          icon="cloud-upload"
          title={t('sync.recordsWaiting', {count: pendingCount})}
          message={t('auth.pendingMessage')}
        />
      )}
    </SignInLayout>
  );
}
