import type {Ticket} from '@curbmark/domain/ticket';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StatusPill} from '../../../components/StatusPill';
import {usePrintState} from '../usePrintState';

export function PrintStatePill({ticket}: {ticket: Ticket}): ReactElement {
  const {t} = useTranslation();
  const {isPrinting, isUnprinted} = usePrintState(ticket);
  if (isUnprinted) {
    const tone = ticket.status === 'voided' ? 'neutral' : 'danger';
    return <StatusPill label={t('printing.notPrinted')} tone={tone} icon="printer-off" />;
  }
  if (isPrinting || ticket.printCount === 0) {
    return <StatusPill label={t('printing.printing')} tone="accent" icon="printer" />;
  }
  const label = t('printing.printed', {count: ticket.printCount});
  return <StatusPill label={label} tone="success" icon="printer-check" />;
}
