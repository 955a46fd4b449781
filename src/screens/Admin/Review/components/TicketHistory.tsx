import type {HistoryEntry, TicketReview} from '@curbmark/domain/ticketReview';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ListRow, type ListRowProps} from '../../../../components/ListRow';
import {RowGroup} from '../../../../components/RowGroup';
import {useFormatter} from '../../../../context/LocaleContext';
import {joinParts} from '../../../../i18n/joinParts';

const APPEARANCES: Record<HistoryEntry['action'], Pick<ListRowProps, 'icon' | 'tone'>> = {
  voidRequested: {icon: 'account-clock', tone: 'warning'},
  voided: {icon: 'cancel', tone: 'danger'},
  upheld: {icon: 'gavel', tone: 'accent'},
  paymentRecorded: {icon: 'cash-check', tone: 'success'},
  paymentReversed: {icon: 'undo', tone: 'neutral'},
};

export function TicketHistory({review}: {review: TicketReview}): ReactElement {
  const {t} = useTranslation();
  const {formatAmount, formatDateTime} = useFormatter();
  return (
    <RowGroup title={t('review.history.title')}>
      <ListRow
        icon="receipt-text"
        title={t('review.history.issued')}
        subtitle={joinParts([review.officerName, formatDateTime(review.ticket.issuedAt)])}
      />
      {review.history.map(({id, action, amount, actorName, createdAt, clearedFlags, reason}) => (
        <ListRow
          key={id}
          {...APPEARANCES[action]}
          title={t(`review.history.${action}`, {amount: amount && formatAmount(amount)})}
          subtitle={joinParts(
            [
              joinParts([actorName, formatDateTime(createdAt)]),
              joinParts([...clearedFlags.map(flag => t(`review.flags.${flag}.label`)), reason]),
            ],
            '\n',
          )}
        />
      ))}
    </RowGroup>
  );
}
