import type {Passkey} from '@curbmark/domain/passkey';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {CardList} from '../../components/CardList';
import {EmptyState} from '../../components/EmptyState';
import {IconButton} from '../../components/IconButton';
import {ListRow} from '../../components/ListRow';
import {QueryView} from '../../components/QueryView';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {ConfirmSheet} from '../../components/sheets/ConfirmSheet';
import {useFormatter} from '../../context/LocaleContext';
import {useServices} from '../../context/ServicesContext';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {joinParts} from '../../i18n/joinParts';
import {useListPasskeysQuery} from '../../redux/endpoints/passkeyEndpoints';

export function PasskeysScreen(): ReactElement {
  const {t} = useTranslation();
  const {formatShortDate} = useFormatter();
  const {passkeyService} = useServices();
  const query = useListPasskeysQuery();
  const [idToRemove, setIdToRemove] = useState<string | null>(null);

  const [addPasskey, isAdding] = useAsyncAction(async () => {
    await passkeyService.registerPasskey();
    query.refetch();
  });

  const [removePasskey, isRemoving] = useAsyncAction(async (id: string) => {
    await passkeyService.removePasskey(id);
    setIdToRemove(null);
    query.refetch();
  });

  function renderPasskey({
    id,
    deviceId,
    deviceModel,
    createdAt,
    lastUsedAt,
  }: Passkey): ReactElement {
    return (
      <ListRow
        icon="key-variant"
        title={joinParts([deviceModel, deviceId])}
        subtitle={joinParts([
          t('passkeys.added', {date: formatShortDate(createdAt)}),
          lastUsedAt && t('passkeys.used', {date: formatShortDate(lastUsedAt)}),
        ])}
        trailing={
          <IconButton
            icon="delete-outline"
            color="danger"
            label={t('passkeys.remove')}
            onPress={() => setIdToRemove(id)}
          />
        }
      />
    );
  }

  return (
    <Screen
      header={<ScreenHeader title={t('passkeys.title')} />}
      actions={[{label: t('passkeys.add'), icon: 'plus', onPress: addPasskey, isLoading: isAdding}]}
      isScrollable={false}>
      <QueryView query={query}>
        {passkeys => (
          <CardList
            items={passkeys}
            renderRow={renderPasskey}
            emptyState={
              <EmptyState
                icon="key-variant"
                title={t('passkeys.emptyTitle')}
                message={t('passkeys.emptyMessage')}
              />
            }
          />
        )}
      </QueryView>
      {idToRemove !== null && (
        <ConfirmSheet
          title={t('passkeys.removeTitle')}
          message={t('passkeys.removeMessage')}
          confirmAction={{
            label: t('passkeys.confirmRemove'),
            variant: 'danger',
            onPress: () => removePasskey(idToRemove),
            isLoading: isRemoving,
          }}
          onClose={() => setIdToRemove(null)}
        />
      )}
    </Screen>
  );
}
