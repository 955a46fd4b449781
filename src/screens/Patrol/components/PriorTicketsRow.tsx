import {MAX_PRIOR_TICKETS} from '@curbmark/domain/plateRecords';
import type {TicketSummary} from '@curbmark/domain/ticket';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ListRow} from '../../../components/ListRow';
import {RowGroup} from '../../../components/RowGroup';
import {Sheet} from '../../../components/sheets/Sheet';
import {FineAmount} from '../../../components/tickets/FineAmount';
import {useFormatter} from '../../../context/LocaleContext';
import {joinParts} from '../../../i18n/joinParts';

/** `tickets` is ordered latest first. */
export function PriorTicketsRow({tickets}: {tickets: TicketSummary[]}): ReactElement | null {
  const {t} = useTranslation();
  const {formatDateTime, formatShortDate} = useFormatter();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [latestTicket] = tickets;
  if (!latestTicket) {
    return null;
  }

  const count = tickets.length;
  const title = t(
    count < MAX_PRIOR_TICKETS ? 'patrol.priorTickets.count' : 'patrol.priorTickets.minimumCount',
    {count},
  );
  return (
    <>
      <ListRow
        icon="receipt-text"
        title={title}
        subtitle={t('patrol.priorTickets.latest', {
          count,
          code: latestTicket.violationCode,
          date: formatShortDate(latestTicket.issuedAt),
        })}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title={title} onClose={() => setIsSheetOpen(false)}>
          <RowGroup>
            {tickets.map(ticket => (
              <ListRow
                key={ticket.id}
                title={`${ticket.violationCode} ${ticket.violationDescription}`}
                subtitle={`${formatDateTime(ticket.issuedAt)}\n${joinParts([ticket.locationText, ticket.number])}`}
                trailing={<FineAmount ticket={ticket} variant="bodyStrong" />}
              />
            ))}
          </RowGroup>
        </Sheet>
      )}
    </>
  );
}
