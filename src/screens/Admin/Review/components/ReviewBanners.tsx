import type {TicketReview} from '@curbmark/domain/ticketReview';
import findLast from 'lodash/findLast';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../../../components/Banner';
import {DecisionBanner} from '../../../../components/tickets/DecisionBanner';
import {joinParts} from '../../../../i18n/joinParts';

/** Says why a ticket waits for review, or what was decided. */
export function ReviewBanners({review: {ticket, history}}: {review: TicketReview}): ReactNode {
  const {t} = useTranslation();
  if (ticket.status === 'voided' || ticket.reviewFlags.length === 0) {
    return <DecisionBanner ticket={ticket} />;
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
