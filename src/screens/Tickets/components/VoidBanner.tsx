import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../../components/Banner';
import {useFormatter} from '../../../context/LocaleContext';
import type {LocalTicket} from '../../../database/localTickets';

export function VoidBanner({ticket}: {ticket: LocalTicket}): ReactElement | null {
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
  if (ticket.isVoidRequested) {
    return (
      <Banner
        tone="warning"
        icon="account-clock"
        title={t('tickets.voidRequested')}
        message={t('tickets.voidRequestedMessage')}
      />
    );
  }
  if (ticket.upheldAt) {
    return (
      <Banner
        tone="accent"
        icon="gavel"
        title={t('tickets.upheld')}
        message={formatDateTime(ticket.upheldAt)}
      />
    );
  }
  return null;
}
