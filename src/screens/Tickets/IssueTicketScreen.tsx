import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ListSkeleton} from '../../components/ListSkeleton';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {useShift} from '../../hooks/useShift';
import type {ScreenProps} from '../../navigation/routes';
import {useListTicketsQuery} from '../../redux/endpoints/ticketEndpoints';
import {TicketEditor} from './components/TicketEditor';
import {usePrintTicket} from './usePrintTicket';

const RECENT_TICKET_COUNT = 30;

export function IssueTicketScreen({navigation, route}: ScreenProps<'IssueTicket'>): ReactElement {
  const {t} = useTranslation();
  const shift = useShift();
  const printTicket = usePrintTicket();
  const {data: recentTickets = [], isLoading} = useListTicketsQuery({
    filter: {shiftId: shift.id},
    limit: RECENT_TICKET_COUNT,
  });
  const {initialValues} = route.params;
  const [lastTicket] = recentTickets;
  // A chalk ticket cites the time limit, so it shares no violation with the other tickets.
  const lastSimilarTicket = recentTickets.find(
    ticket => Boolean(ticket.chalkEvidence) === Boolean(initialValues?.chalkEvidence),
  );

  if (isLoading) {
    return (
      <Screen header={<ScreenHeader title={t('tickets.issueTicket')} />}>
        <ListSkeleton />
      </Screen>
    );
  }
  return (
    <TicketEditor
      initialValues={{
        violationCodeId: lastSimilarTicket?.violationCodeId,
        locationText: lastTicket?.zoneId === shift.currentZone.id ? lastTicket.locationText : '',
        ...initialValues,
      }}
      onIssued={ticketId => {
        printTicket(ticketId);
        navigation.replace('TicketDetail', {ticketId, isJustIssued: true});
      }}
    />
  );
}
