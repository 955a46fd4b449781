import type {ScofflawEntry} from '@curbmark/domain/reference';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ListRow} from '../../../components/ListRow';
import {PlateText} from '../../../components/PlateText';
import {StatusPill} from '../../../components/StatusPill';
import {useFormatter} from '../../../context/LocaleContext';
import {joinParts} from '../../../i18n/joinParts';

interface Props {
  entry: ScofflawEntry;
  onPress(): void;
}

export function ScofflawMatchRow({entry, onPress}: Props): ReactElement {
  const {t} = useTranslation();
  const {formatAmount} = useFormatter();
  return (
    <ListRow
      icon="alert-octagon"
      tone="danger"
      title={<PlateText plate={entry.plate} state={entry.state} />}
      subtitle={joinParts([
        t('patrol.scofflawDebt', {count: entry.unpaidCount, amount: formatAmount(entry.amountDue)}),
        entry.bootEligible && t('alerts.search.bootEligible'),
      ])}
      trailing={<StatusPill label={t('patrol.scofflaw')} tone="danger" />}
      onPress={onPress}
    />
  );
}
