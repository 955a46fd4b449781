import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../../components/Banner';
import {DecisionBanner} from '../../../components/tickets/DecisionBanner';
import type {LocalTicket} from '../../../database/localTickets';

export function VoidBanner({ticket}: {ticket: LocalTicket}): ReactElement {
  const {t} = useTranslation();
  if (!ticket.isVoidRequested) {
    return <DecisionBanner ticket={ticket} />;
  }
  return (
    <Banner
      tone="warning"
      icon="account-clock"
      title={t('tickets.voidRequested')}
      message={t('tickets.voidRequestedMessage')}
    />
  );
}
