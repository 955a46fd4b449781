import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ReasonSheet} from '../../../components/sheets/ReasonSheet';
import {useServices} from '../../../context/ServicesContext';
import type {VoidOption} from '../../../services/tickets/getVoidOption';

interface Props {
  ticketId: string;
  voidOption: VoidOption;
  onClose(): void;
}

export function VoidTicketSheet({ticketId, voidOption, onClose}: Props): ReactElement {
  const {t} = useTranslation();
  const {ticketService} = useServices();
  return (
    <ReasonSheet
      title={t(`tickets.${voidOption}.title`)}
      message={t(`tickets.${voidOption}.message`)}
      confirmLabel={t(`tickets.${voidOption}.confirm`)}
      suggestedReasons={Object.values(t('tickets.voidReasons', {returnObjects: true}))}
      onSubmit={reason => ticketService.voidTicket(ticketId, reason)}
      onClose={onClose}
    />
  );
}
