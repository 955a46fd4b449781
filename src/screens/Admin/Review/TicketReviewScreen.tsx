import {parseCents} from '@curbmark/domain/money';
import type {StoredTicket} from '@curbmark/domain/ticket';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../../components/AppText';
import type {ButtonProps} from '../../../components/Button';
import {QueryView} from '../../../components/QueryView';
import {Screen} from '../../../components/Screen';
import {ScreenHeader} from '../../../components/ScreenHeader';
import {ReasonSheet} from '../../../components/sheets/ReasonSheet';
import {useAppSelector} from '../../../hooks/useAppSelector';
import type {ScreenProps} from '../../../navigation/routes';
import {
  useGetTicketReviewQuery,
  useVoidReviewedTicketMutation,
} from '../../../redux/endpoints/reviewEndpoints';
import {selectIsOnline} from '../../../redux/slices/syncSlice';
import {ConnectionGate} from '../components/ConnectionGate';
import {TicketReviewContent} from './components/TicketReviewContent';
import {UpholdSheet} from './components/UpholdSheet';
import {useRefetchOnDownload} from '../useRefetchOnDownload';

export function TicketReviewScreen({navigation, route}: ScreenProps<'TicketReview'>): ReactElement {
  const {t} = useTranslation();
  const {ticketId} = route.params;
  const isOnline = useAppSelector(selectIsOnline);
  const query = useGetTicketReviewQuery(ticketId);
  useRefetchOnDownload('tickets', query);
  const [voidTicket] = useVoidReviewedTicketMutation();
  const [openSheet, setOpenSheet] = useState<'void' | 'uphold' | null>(null);
  const ticket = query.data?.ticket;

  function listActions(issuedTicket: StoredTicket): (ButtonProps | false)[] {
    const isFlagged = issuedTicket.reviewFlags.length > 0;
    return [
      {
        label: t('tickets.void.action'),
        variant: 'dangerSecondary',
        onPress: () => setOpenSheet('void'),
      },
      parseCents(issuedTicket.balance) > 0 && {
        label: t(isFlagged ? 'review.payments.payment' : 'review.payments.record'),
        variant: isFlagged ? 'secondary' : 'primary',
        onPress: () => navigation.navigate('PaymentForm', {ticket: issuedTicket}),
      },
      isFlagged && {label: t('review.uphold.action'), onPress: () => setOpenSheet('uphold')},
    ];
  }

  const title = (
    <>
      {t('tickets.ticket')} <AppText variant="monoLarge">{ticket?.number}</AppText>
    </>
  );

  return (
    <Screen
      header={<ScreenHeader title={title} />}
      actions={isOnline && ticket?.status === 'issued' ? listActions(ticket) : []}>
      <ConnectionGate>
        <QueryView query={query}>{review => <TicketReviewContent review={review} />}</QueryView>
      </ConnectionGate>
      {openSheet === 'void' && (
        <ReasonSheet
          title={t('tickets.void.title')}
          message={t(
            ticket?.balance === ticket?.fineAmount
              ? 'tickets.void.message'
              : 'review.voidPaidMessage',
          )}
          confirmLabel={t('tickets.void.confirm')}
          suggestedReasons={Object.values(t('tickets.voidReasons', {returnObjects: true}))}
          onSubmit={reason => voidTicket({ticketId, reason}).unwrap()}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'uphold' && ticket && (
        <UpholdSheet ticket={ticket} onClose={() => setOpenSheet(null)} />
      )}
    </Screen>
  );
}
