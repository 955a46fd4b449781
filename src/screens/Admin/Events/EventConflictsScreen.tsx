import type {Conflict} from '@curbmark/domain/passScan';
import {MINUTE_MS} from '@curbmark/domain/time';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../../components/AppText';
import {CardList} from '../../../components/CardList';
import {EmptyState} from '../../../components/EmptyState';
import {ListRow} from '../../../components/ListRow';
import {QueryView} from '../../../components/QueryView';
import {Screen} from '../../../components/Screen';
import {ScreenHeader} from '../../../components/ScreenHeader';
import {useFormatter} from '../../../context/LocaleContext';
import {useCurrentTime} from '../../../hooks/useCurrentTime';
import {joinParts} from '../../../i18n/joinParts';
import type {ScreenProps} from '../../../navigation/routes';
import {useListConflictsQuery} from '../../../redux/endpoints/eventEndpoints';
import {ConnectionGate} from '../components/ConnectionGate';

export function EventConflictsScreen({route}: ScreenProps<'EventConflicts'>): ReactElement {
  const {t} = useTranslation();
  const {formatRecentTime} = useFormatter();
  const now = useCurrentTime(MINUTE_MS);
  const query = useListConflictsQuery(route.params.eventId, {refetchOnMountOrArgChange: true});

  function renderConflict({code, reason, deviceId, usedAt, ...first}: Conflict): ReactElement {
    const lines = [
      first.firstUsedAt &&
        t('events.conflicts.firstUse', {
          time: formatRecentTime(first.firstUsedAt, now),
          deviceId: first.firstDeviceId,
        }),
      reason !== 'alreadyUsed' && t(`entry.reasons.${reason}`),
      t('events.conflicts.use', {time: formatRecentTime(usedAt, now), deviceId}),
    ];
    return (
      <ListRow
        icon="call-split"
        tone="warning"
        title={code}
        titleVariant="mono"
        subtitle={joinParts(lines, '\n')}
      />
    );
  }

  const explanation = (
    <AppText variant="caption" color="textMuted">
      {t('events.conflicts.explanation')}
    </AppText>
  );

  return (
    <Screen header={<ScreenHeader title={t('events.conflicts.title')} />} isScrollable={false}>
      <ConnectionGate>
        <QueryView query={query}>
          {conflicts => (
            <CardList
              items={conflicts}
              renderRow={renderConflict}
              header={conflicts.length > 0 ? explanation : undefined}
              emptyState={
                <EmptyState
                  icon="check-circle"
                  tone="success"
                  title={t('events.conflicts.emptyTitle')}
                  message={t('events.conflicts.explanation')}
                />
              }
            />
          )}
        </QueryView>
      </ConnectionGate>
    </Screen>
  );
}
