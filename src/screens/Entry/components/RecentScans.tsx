import {MINUTE_MS} from '@curbmark/domain/time';
import truncate from 'lodash/truncate';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ListRow} from '../../../components/ListRow';
import {QueryView} from '../../../components/QueryView';
import {RowGroup} from '../../../components/RowGroup';
import {useFormatter} from '../../../context/LocaleContext';
import type {LocalScan} from '../../../database/localScans';
import {useCurrentTime} from '../../../hooks/useCurrentTime';
import {joinParts} from '../../../i18n/joinParts';
import {useListRecentScansQuery} from '../../../redux/endpoints/entryEndpoints';
import {RESULT_ICONS} from './resultIcons';

export function RecentScans({eventId}: {eventId: string}): ReactElement {
  const {t} = useTranslation();
  const {formatRecentTime} = useFormatter();
  const now = useCurrentTime(MINUTE_MS);
  const query = useListRecentScansQuery(eventId);

  function renderScan({id, code, usedAt, verdict}: LocalScan): ReactElement {
    return (
      <ListRow
        key={id}
        icon={RESULT_ICONS[verdict.result]}
        tone={verdict.result === 'admit' ? 'success' : 'danger'}
        title={truncate(code, {length: 44})}
        titleVariant="mono"
        subtitle={joinParts([
          t(`entry.results.${verdict.result}`),
          verdict.result === 'invalid' ? t(`entry.reasons.${verdict.reason}`) : null,
          formatRecentTime(usedAt, now),
        ])}
      />
    );
  }

  return (
    <QueryView query={query}>
      {scans => (
        <RowGroup>
          {scans.map(renderScan)}
          {scans.length === 0 && (
            <ListRow
              icon="qrcode-scan"
              title={t('entry.noScansTitle')}
              subtitle={t('entry.noScansMessage')}
            />
          )}
        </RowGroup>
      )}
    </QueryView>
  );
}
