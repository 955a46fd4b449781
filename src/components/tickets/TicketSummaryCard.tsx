import type {Ticket} from '@curbmark/domain/ticket';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../AppText';
import {Card} from '../Card';
import {PlateBadge} from '../PlateBadge';
import {Row} from '../Row';
import {StatusPill} from '../StatusPill';
import {FineAmount} from './FineAmount';

interface Props {
  ticket: Ticket;
  /** Pills that follow the status. */
  children: ReactNode;
}

export function TicketSummaryCard({ticket, children}: Props): ReactElement {
  const {t} = useTranslation();
  return (
    <Card>
      <Row isSpread isWrapping>
        <FineAmount ticket={ticket} variant="headline" />
        <PlateBadge plate={ticket.plate} state={ticket.state} />
      </Row>
      <AppText variant="bodyStrong">
        {ticket.violationCode} {ticket.violationDescription}
      </AppText>
      <Row isWrapping>
        <StatusPill
          label={t(`tickets.statuses.${ticket.status}`)}
          tone={ticket.status === 'voided' ? 'neutral' : 'accent'}
        />
        {children}
      </Row>
    </Card>
  );
}
