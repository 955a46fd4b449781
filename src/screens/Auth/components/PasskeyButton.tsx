import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {useServices} from '../../../context/ServicesContext';
import {useAsyncAction} from '../../../hooks/useAsyncAction';

export function PasskeyButton(): ReactElement {
  const {t} = useTranslation();
  const [signIn, isSigningIn] = useAsyncAction(useServices().passkeyService.signInWithPasskey);
  return (
    <Button
      variant="secondary"
      icon="key-variant"
      label={t('passkeys.signIn')}
      onPress={signIn}
      isLoading={isSigningIn}
    />
  );
}
