import type {ApiKey} from '@curbmark/domain/apiKey';
import {MINUTE_MS} from '@curbmark/domain/time';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ListRow} from '../../../../components/ListRow';
import {StatusPill} from '../../../../components/StatusPill';
import {useFormatter} from '../../../../context/LocaleContext';
import {useCurrentTime} from '../../../../hooks/useCurrentTime';

function ActivityPill({apiKey}: {apiKey: ApiKey}): ReactElement {
  const {t} = useTranslation();
  if (apiKey.isStale) {
    return <StatusPill tone="warning" icon="alert" label={t('connect.statuses.stale')} />;
  }
  if (apiKey.lastRequestAt === null) {
    return <StatusPill tone="neutral" icon="timer-sand" label={t('connect.statuses.unused')} />;
  }
  return <StatusPill tone="success" icon="check-circle" label={t('connect.statuses.active')} />;
}

export function ApiKeyRow({apiKey}: {apiKey: ApiKey}): ReactElement {
  const {t} = useTranslation();
  const {formatDateTime, formatRecentTime} = useFormatter();
  const navigation = useNavigation();
  const now = useCurrentTime(MINUTE_MS);
  const {name, createdAt, lastRequestAt, revokedAt} = apiKey;
  if (revokedAt) {
    return (
      <ListRow title={name} subtitle={t('connect.revokedAt', {time: formatDateTime(revokedAt)})} />
    );
  }
  return (
    <ListRow
      title={name}
      subtitle={t(lastRequestAt ? 'connect.lastRequestAt' : 'connect.createdAt', {
        time: formatRecentTime(lastRequestAt ?? createdAt, now),
      })}
      trailing={<ActivityPill apiKey={apiKey} />}
      onPress={() => navigation.navigate('ApiKeyForm', {apiKey})}
    />
  );
}
