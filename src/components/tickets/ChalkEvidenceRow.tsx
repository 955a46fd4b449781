import type {ChalkEvidence} from '@curbmark/domain/chalk';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormatter} from '../../context/LocaleContext';
import {ListRow} from '../ListRow';

export function ChalkEvidenceRow({evidence}: {evidence: ChalkEvidence}): ReactElement {
  const {t} = useTranslation();
  const {formatDuration, formatRecentTime} = useFormatter();
  const {mark, recheck} = evidence;
  const recheckTime = new Date(recheck.observedAt);
  const duration = formatDuration(recheckTime.getTime() - Date.parse(mark.observedAt));
  const observationLines = [mark, recheck].map(({frontPos, rearPos, observedAt}) =>
    t('chalk.observation', {frontPos, rearPos, time: formatRecentTime(observedAt, recheckTime)}),
  );
  return (
    <ListRow
      icon="tire"
      title={t('chalk.notMoved', {duration})}
      subtitle={observationLines.join('\n')}
    />
  );
}
