import type {TicketReview} from '@curbmark/domain/ticketReview';
import findLast from 'lodash/findLast';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../../../components/Banner';
import {useFormatter} from '../../../../context/LocaleContext';
import {joinParts} from '../../../../i18n/joinParts';

/** Says why a ticket waits for review, or what was decided. */
export function ReviewBanners({review: {ticket, history}}: {review: TicketReview}): ReactNode {
  const {t} = useTranslation();
  const {formatDateTime} = useFormatter();
  if (ticket.status === 'voided') {
    return (
      <Banner
        tone="neutral"
        icon="cancel"
        title={t('tickets.voidedTitle')}
        message={ticket.voidReason}
      />
    );
  }
  if (ticket.reviewFlags.length === 0 && ticket.upheldAt) {
    const message = formatDateTime(ticket.upheldAt);
    return <Banner tone="accent" icon="gavel" title={t('tickets.upheld')} message={message} />;
  }
  const voidRequest = findLast(history, {action: 'voidRequested'});
  return ticket.reviewFlags.map(flag => (
    <Banner
      key={flag}
      tone="warning"
      icon="flag"
      title={t(`review.flags.${flag}.title`)}
      message={
        flag === 'voidRequested'
          ? joinParts([voidRequest?.actorName, voidRequest?.reason], ': ')
          : t(`review.flags.${flag}.message`)
      }
    />
  ));
}
