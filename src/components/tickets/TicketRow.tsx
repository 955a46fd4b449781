import type {Ticket} from '@curbmark/domain/ticket';
import type {ReactElement, ReactNode} from 'react';
import {useFormatter} from '../../context/LocaleContext';
import {joinParts} from '../../i18n/joinParts';
import {preventLineBreaks} from '../../i18n/preventLineBreaks';
import {ListRow} from '../ListRow';
import {PlateText} from '../PlateText';
import {FineAmount} from './FineAmount';

interface Props {
  ticket: Pick<
    Ticket,
    'plate' | 'state' | 'number' | 'violationCode' | 'issuedAt' | 'fineAmount' | 'status'
  >;
  pill: ReactNode;
  now: Date;
  onPress?(): void;
}

export function TicketRow({ticket, pill, now, onPress}: Props): ReactElement {
  const {formatRecentTime} = useFormatter();
  return (
    <ListRow
      title={<PlateText plate={ticket.plate} state={ticket.state} />}
      subtitle={joinParts([
        ticket.number,
        ticket.violationCode,
        preventLineBreaks(formatRecentTime(ticket.issuedAt, now)),
      ])}
      trailing={
        <>
          <FineAmount ticket={ticket} variant="bodyStrong" />
          {pill}
        </>
      }
      onPress={onPress}
    />
  );
}
