import type {PlateCheckEvidence} from '@curbmark/domain/plateStatus';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormatter} from '../../context/LocaleContext';
import {joinParts} from '../../i18n/joinParts';
import {ListRow} from '../ListRow';

export function PlateCheckEvidenceRow({evidence}: {evidence: PlateCheckEvidence}): ReactElement {
  const {t} = useTranslation();
  const {formatRecentTime, formatTime} = useFormatter();
  const {verdict, cachedAt, sessionSource, sessionEndAt} = evidence;
  const checkedAt = new Date(evidence.checkedAt);

  function describeSession(): string | null {
    const source = sessionSource && t(`patrol.sources.${sessionSource}`);
    if (!source || !sessionEndAt) {
      return source;
    }
    return t(verdict === 'legal' ? 'patrol.session.until' : 'patrol.session.endedAt', {
      source,
      time: formatRecentTime(sessionEndAt, checkedAt),
    });
  }

  return (
    <ListRow
      icon="shield-search"
      title={t('patrol.evidence.title', {verdict: t(`patrol.verdicts.${verdict}`)})}
      subtitle={joinParts([
        describeSession(),
        t(cachedAt ? 'patrol.evidence.cached' : 'patrol.evidence.live', {
          time: formatTime(checkedAt),
          cachedTime: cachedAt && formatRecentTime(cachedAt, checkedAt),
        }),
      ])}
    />
  );
}
