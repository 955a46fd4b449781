import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/AppText';
import {PhotoStrip} from '../../components/photos/PhotoStrip';
import {QueryView} from '../../components/QueryView';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {SyncStatePill} from '../../components/SyncStatePill';
import {TicketFacts} from '../../components/tickets/TicketFacts';
import {TicketSummaryCard} from '../../components/tickets/TicketSummaryCard';
import {useSession} from '../../hooks/useSession';
import type {ScreenProps} from '../../navigation/routes';
import {useGetTicketQuery} from '../../redux/endpoints/ticketEndpoints';
import {getVoidOption} from '../../services/tickets/getVoidOption';
import {PrintFailureBanner} from './components/PrintFailureBanner';
import {PrintStatePill} from './components/PrintStatePill';
import {VoidBanner} from './components/VoidBanner';
import {VoidTicketSheet} from './components/VoidTicketSheet';
import {usePrintState} from './usePrintState';
import {usePrintTicket} from './usePrintTicket';

export function TicketDetailScreen({navigation, route}: ScreenProps<'TicketDetail'>): ReactElement {
  const {t} = useTranslation();
  const {ticketId, isJustIssued = false} = route.params;
  const {officer} = useSession();
  const query = useGetTicketQuery(ticketId);
  const printTicket = usePrintTicket();
  const {isPrinting, isUnprinted, lastFault} = usePrintState(query.data);
  const isNextPlateOffered = isJustIssued && !isUnprinted && !lastFault;
  const [isVoidSheetOpen, setIsVoidSheetOpen] = useState(false);
  const voidOption = query.data ? getVoidOption(query.data, officer.role) : null;

  const title = (
    <>
      {t('tickets.ticket')} <AppText variant="monoLarge">{query.data?.number}</AppText>
    </>
  );

  return (
    <Screen
      header={<ScreenHeader title={title} />}
      actions={[
        voidOption !== null && {
          label: t(`tickets.${voidOption}.action`),
          variant: 'dangerSecondary',
          onPress: () => setIsVoidSheetOpen(true),
        },
        {
          label: t('printing.reprint'),
          icon: 'printer',
          variant: isNextPlateOffered ? 'secondary' : 'primary',
          onPress: () => printTicket(ticketId),
          isLoading: isPrinting,
        },
        isNextPlateOffered && {
          label: t('tickets.nextPlate'),
          onPress: () => navigation.popTo('Home', {screen: 'Patrol', params: {vehicle: null}}),
        },
      ]}>
      <QueryView query={query}>
        {ticket => (
          <>
            <PrintFailureBanner ticket={ticket} />
            <VoidBanner ticket={ticket} />
            <TicketSummaryCard ticket={ticket}>
              <SyncStatePill syncState={ticket.syncState} />
              <PrintStatePill ticket={ticket} />
            </TicketSummaryCard>
            <TicketFacts ticket={ticket} origin={ticket.issueContext} />
            <PhotoStrip photoIds={ticket.photoIds} />
          </>
        )}
      </QueryView>
      {isVoidSheetOpen && voidOption && (
        <VoidTicketSheet
          ticketId={ticketId}
          voidOption={voidOption}
          onClose={() => setIsVoidSheetOpen(false)}
        />
      )}
    </Screen>
  );
}
