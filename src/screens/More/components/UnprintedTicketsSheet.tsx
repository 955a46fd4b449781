import type {Ticket} from '@curbmark/domain/ticket';
import {MINUTE_MS} from '@curbmark/domain/time';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {RowGroup} from '../../../components/RowGroup';
import {ConfirmSheet} from '../../../components/sheets/ConfirmSheet';
import {TicketRow} from '../../../components/tickets/TicketRow';
import {useCurrentTime} from '../../../hooks/useCurrentTime';
import {PrintStatePill} from '../../Tickets/components/PrintStatePill';

interface Props {
  tickets: Ticket[];
  onEndShift(): void;
  onClose(): void;
}

export function UnprintedTicketsSheet({tickets, onEndShift, onClose}: Props): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const now = useCurrentTime(MINUTE_MS);

  function openTicket(ticketId: string): void {
    onClose();
    navigation.navigate('TicketDetail', {ticketId});
  }

  return (
    <ConfirmSheet
      title={t('printing.unprinted.title', {count: tickets.length})}
      message={t('printing.unprinted.message')}
      confirmAction={{label: t('printing.unprinted.confirm'), onPress: onEndShift}}
      onClose={onClose}>
      <RowGroup>
        {tickets.map(ticket => (
          <TicketRow
            key={ticket.id}
            ticket={ticket}
            pill={<PrintStatePill ticket={ticket} />}
            now={now}
            onPress={() => openTicket(ticket.id)}
          />
        ))}
      </RowGroup>
    </ConfirmSheet>
  );
}
