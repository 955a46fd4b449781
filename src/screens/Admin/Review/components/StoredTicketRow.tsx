import {getPaymentStatus} from '@curbmark/domain/payment';
import type {StoredTicket} from '@curbmark/domain/ticket';
import {getLocalDate} from '@curbmark/domain/time';
import {StackActions, useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StatusPill} from '../../../../components/StatusPill';
import {TicketRow} from '../../../../components/tickets/TicketRow';
import {useTimeZone} from '../../../../hooks/useTimeZone';
import {PaymentStatusPill} from './PaymentStatusPill';

interface Props {
  ticket: StoredTicket;
  now: Date;
}

/** The one state of a ticket that most needs a supervisor's attention. */
function ReviewStatusPill({ticket, now}: Props): ReactElement {
  const {t} = useTranslation();
  const paymentStatus = getPaymentStatus(ticket, getLocalDate(now, useTimeZone()));
  const [flag] = ticket.reviewFlags;
  if (paymentStatus === null) {
    return <StatusPill label={t('tickets.statuses.voided')} tone="neutral" icon="cancel" />;
  }
  if (flag) {
    return <StatusPill label={t(`review.flags.${flag}.label`)} tone="warning" icon="flag" />;
  }
  return <PaymentStatusPill status={paymentStatus} />;
}

export function StoredTicketRow({ticket, now}: Props): ReactElement {
  const navigation = useNavigation();
  return (
    <TicketRow
      ticket={ticket}
      pill={<ReviewStatusPill ticket={ticket} now={now} />}
      now={now}
      // A push, because one ticket's review lists the other tickets that have its number.
      onPress={() => navigation.dispatch(StackActions.push('TicketReview', {ticketId: ticket.id}))}
    />
  );
}
