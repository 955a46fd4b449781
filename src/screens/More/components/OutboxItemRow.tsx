import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ListRow} from '../../../components/ListRow';
import {SyncStatePill} from '../../../components/SyncStatePill';
import {useFormatter} from '../../../context/LocaleContext';
import type {OutboxItem} from '../../../database/outbox';
import {getFailureMessage} from '../../../i18n/getFailureMessage';
import {joinParts} from '../../../i18n/joinParts';

export function OutboxItemRow({item, now}: {item: OutboxItem; now: Date}): ReactElement {
  const {t} = useTranslation();
  const {formatRecentTime} = useFormatter();
  const errorText =
    item.errorCode &&
    getFailureMessage(t, {code: item.errorCode, message: item.errorMessage ?? ''});
  return (
    <ListRow
      title={joinParts([t(`sync.kinds.${item.kind}`), item.label])}
      subtitle={joinParts([formatRecentTime(item.createdAt, now), errorText], '\n')}
      trailing={<SyncStatePill syncState={item.state} />}
    />
  );
}
