import {getPaymentStatus} from '@curbmark/domain/payment';
import type {TicketReview} from '@curbmark/domain/ticketReview';
import {MINUTE_MS} from '@curbmark/domain/time';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {PhotoStrip} from '../../../../components/photos/PhotoStrip';
import {RowGroup} from '../../../../components/RowGroup';
import {TicketFacts} from '../../../../components/tickets/TicketFacts';
import {TicketSummaryCard} from '../../../../components/tickets/TicketSummaryCard';
import {useCurrentTime} from '../../../../hooks/useCurrentTime';
import {useToday} from '../../../../hooks/useToday';
import {CoveringSessions} from './CoveringSessions';
import {PaymentLedger} from './PaymentLedger';
import {PaymentStatusPill} from './PaymentStatusPill';
import {ReviewBanners} from './ReviewBanners';
import {StoredTicketRow} from './StoredTicketRow';
import {TicketHistory} from './TicketHistory';

export function TicketReviewContent({review}: {review: TicketReview}): ReactElement {
  const {t} = useTranslation();
  const now = useCurrentTime(MINUTE_MS);
  const {ticket, badgeNo, zoneName, coveringSessions, ticketsWithSameNumber} = review;
  const paymentStatus = getPaymentStatus(ticket, useToday());
  return (
    <>
      <ReviewBanners review={review} />
      <TicketSummaryCard ticket={ticket}>
        {paymentStatus && <PaymentStatusPill status={paymentStatus} />}
      </TicketSummaryCard>
      {coveringSessions.length > 0 && (
        <CoveringSessions sessions={coveringSessions} ticket={ticket} />
      )}
      {ticketsWithSameNumber.length > 0 && (
        <RowGroup title={t('review.sameNumber')}>
          {ticketsWithSameNumber.map(otherTicket => (
            <StoredTicketRow key={otherTicket.id} ticket={otherTicket} now={now} />
          ))}
        </RowGroup>
      )}
      <TicketFacts
        ticket={ticket}
        origin={{badgeNo, deviceId: ticket.deviceId, zoneName: zoneName ?? ''}}
      />
      <PhotoStrip photoIds={ticket.photoIds} />
      <PaymentLedger ticket={ticket} payments={review.payments} />
      <TicketHistory review={review} />
    </>
  );
}
