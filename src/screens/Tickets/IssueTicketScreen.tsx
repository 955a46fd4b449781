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

export function IssueTicketScreen({navigation, route}: ScreenProps<'IssueTicket'>): ReactElement {
  const {t} = useTranslation();
  const shift = useShift();
  const printTicket = usePrintTicket();
  const {data: [lastTicket] = [], isLoading} = useListTicketsQuery({
    filter: {shiftId: shift.id},
    limit: 1,
  });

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
        violationCodeId: lastTicket?.violationCodeId,
        locationText: lastTicket?.zoneId === shift.currentZone.id ? lastTicket.locationText : '',
        ...route.params.initialValues,
      }}
      onIssued={ticketId => {
        printTicket(ticketId);
        navigation.replace('TicketDetail', {ticketId});
      }}
    />
  );
}
