import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StatusPill} from '../../../components/StatusPill';
import {SyncStatePill} from '../../../components/SyncStatePill';
import type {LocalTicket} from '../../../database/localTickets';
import {PrintStatePill} from './PrintStatePill';

/** The one state of a ticket that most needs the officer's attention. */
export function TicketStatusPill({ticket}: {ticket: LocalTicket}): ReactElement {
  const {t} = useTranslation();
  if (ticket.status === 'voided') {
    return <StatusPill label={t('tickets.statuses.voided')} tone="neutral" icon="cancel" />;
  }
  if (ticket.isVoidRequested) {
    return <StatusPill label={t('tickets.voidRequested')} tone="warning" icon="account-clock" />;
  }
  if (ticket.printCount === 0) {
    return <PrintStatePill ticket={ticket} />;
  }
  return <SyncStatePill syncState={ticket.syncState} />;
}
