import type {ApiKey} from '@curbmark/domain/apiKey';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ListRow} from '../../../../components/ListRow';
import {RowGroup} from '../../../../components/RowGroup';
import {ConfirmSheet} from '../../../../components/sheets/ConfirmSheet';
import {useAsyncAction} from '../../../../hooks/useAsyncAction';
import {
  useRevokeApiKeyMutation,
  useRotateApiKeyMutation,
} from '../../../../redux/endpoints/apiKeyEndpoints';

type Action = 'rotate' | 'revoke';

interface Props {
  apiKey: ApiKey;
  onRotated(secret: string): void;
  onRevoked(): void;
}

export function ApiKeyActions({apiKey, onRotated, onRevoked}: Props): ReactElement {
  const {t} = useTranslation();
  const [rotateApiKey] = useRotateApiKeyMutation();
  const [revokeApiKey] = useRevokeApiKeyMutation();
  const [pendingAction, setPendingAction] = useState<Action | null>(null);
  const [confirmAction, isRunning] = useAsyncAction(async () => {
    if (pendingAction === 'rotate') {
      onRotated(await rotateApiKey(apiKey.id).unwrap());
    } else {
      await revokeApiKey(apiKey.id).unwrap();
      onRevoked();
    }
    setPendingAction(null);
  });

  return (
    <RowGroup>
      <ListRow
        icon="key-change"
        title={t('connect.rotate.action')}
        subtitle={t('connect.rotate.hint')}
        onPress={() => setPendingAction('rotate')}
      />
      <ListRow
        icon="key-remove"
        tone="danger"
        title={t('connect.revoke.action')}
        subtitle={t('connect.revoke.hint')}
        onPress={() => setPendingAction('revoke')}
      />
      {pendingAction && (
        <ConfirmSheet
          title={t(`connect.${pendingAction}.title`)}
          message={t(`connect.${pendingAction}.message`, {name: apiKey.name})}
          confirmAction={{
            label: t(`connect.${pendingAction}.confirm`),
            variant: 'danger',
            isLoading: isRunning,
            onPress: confirmAction,
          }}
          onClose={() => setPendingAction(null)}
        />
      )}
    </RowGroup>
  );
}
