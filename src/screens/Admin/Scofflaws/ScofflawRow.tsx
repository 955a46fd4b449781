import type {ScofflawEntry} from '@curbmark/domain/reference';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../../components/AppText';
import {ListRow} from '../../../components/ListRow';
import {PlateText} from '../../../components/PlateText';
import {StatusPill} from '../../../components/StatusPill';
import {useFormatter} from '../../../context/LocaleContext';

interface Props {
  entry: Omit<ScofflawEntry, 'id'>;
  onPress?(): void;
}

export function ScofflawRow({entry, onPress}: Props): ReactElement {
  const {t} = useTranslation();
  const {formatAmount} = useFormatter();
  return (
    <ListRow
      title={<PlateText plate={entry.plate} state={entry.state} />}
      subtitle={t('admin.scofflaws.unpaidCount', {count: entry.unpaidCount})}
      trailing={
        <>
          <AppText variant="bodyStrong">{formatAmount(entry.amountDue)}</AppText>
          {entry.bootEligible && (
            <StatusPill tone="danger" icon="lock" label={t('admin.scofflaws.bootPill')} />
          )}
        </>
      }
      onPress={onPress}
    />
  );
}
