import type {TicketSummary} from '@curbmark/domain/ticket';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormatter} from '../../context/LocaleContext';
import {Banner} from '../Banner';

interface Props {
  ticket: Pick<TicketSummary, 'status' | 'voidReason' | 'upheldAt'>;
}

/** Says that a ticket was voided or upheld. It renders nothing for any other ticket. */
export function DecisionBanner({
  ticket: {status, voidReason, upheldAt},
}: Props): ReactElement | null {
  const {t} = useTranslation();
  const {formatDateTime} = useFormatter();
  if (status === 'voided') {
    return (
      <Banner tone="neutral" icon="cancel" title={t('tickets.voidedTitle')} message={voidReason} />
    );
  }
  return upheldAt ? (
    <Banner
      tone="accent"
      icon="gavel"
      title={t('tickets.upheld')}
      message={formatDateTime(upheldAt)}
    />
  ) : null;
}
