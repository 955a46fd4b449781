import type {Ticket} from '@curbmark/domain/ticket';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {SlideToConfirm} from '../../../components/SlideToConfirm';
import {useServices} from '../../../context/ServicesContext';
import {useToast} from '../../../context/ToastContext';
import {useAppSelector} from '../../../hooks/useAppSelector';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {UnprintedTicketsSheet} from './UnprintedTicketsSheet';

export function EndShiftSlider(): ReactElement {
  const {t} = useTranslation();
  const {printService, shiftService} = useServices();
  const [unprintedTickets, setUnprintedTickets] = useState<Ticket[]>([]);
  const showToast = useToast();
  const uploadBlocker = useAppSelector(state => state.sync.status.uploadBlocker);

  const [endShift] = useAsyncAction(async () => {
    await shiftService.endShift();
    showToast(
      uploadBlocker
        ? {tone: 'warning', text: `${t('shift.ended')} ${t(`sync.blockers.${uploadBlocker}`)}`}
        : {tone: 'success', text: t('shift.ended')},
    );
  });

  const [requestEndShift] = useAsyncAction(async () => {
    const tickets = await printService.listUnprintedTickets();
    if (tickets.length > 0) {
      setUnprintedTickets(tickets);
    } else {
      await endShift();
    }
  });

  return (
    <>
      <SlideToConfirm
        label={t('shift.slideToEnd')}
        actionName={t('shift.endShift')}
        onConfirm={requestEndShift}
      />
      {unprintedTickets.length > 0 && (
        <UnprintedTicketsSheet
          tickets={unprintedTickets}
          onEndShift={endShift}
          onClose={() => setUnprintedTickets([])}
        />
      )}
    </>
  );
}
