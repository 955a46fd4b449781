import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components/EmptyState';
import {Screen} from '../../components/Screen';
import {getFailureMessage} from '../../i18n/getFailureMessage';
import type {Failure} from '../../services/errors';

interface Props {
  /** Why start-up failed. Absent after a render error. */
  failure?: Failure;
  onRetry(): void;
}

export function RecoveryScreen({failure, onRetry}: Props): ReactElement {
  const {t} = useTranslation();
  return (
    <Screen actions={[{label: t('common.tryAgain'), icon: 'refresh', onPress: onRetry}]}>
      <EmptyState
        icon={failure ? 'database-alert' : 'alert-circle'}
        tone="danger"
        title={failure ? t('common.recovery.startupTitle') : t('common.recovery.title')}
        message={failure ? getFailureMessage(t, failure) : t('common.recovery.message')}
      />
    </Screen>
  );
}
