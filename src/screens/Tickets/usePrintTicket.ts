import {useNavigation} from '@react-navigation/native';
import isMatch from 'lodash/isMatch';
import {useTranslation} from 'react-i18next';
import {useServices} from '../../context/ServicesContext';
import {useToast} from '../../context/ToastContext';
import {useAsyncAction} from '../../hooks/useAsyncAction';

/** Returns a function that starts a print job. The job continues after the screen unmounts. */
export function usePrintTicket(): (ticketId: string) => void {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const {capabilities, printService, ticketService} = useServices();

  function isTicketDetailOpen(ticketId: string): boolean {
    const topRoute = navigation.getState()?.routes.at(-1) ?? {};
    return isMatch(topRoute, {name: 'TicketDetail', params: {ticketId}});
  }

  const [printTicket] = useAsyncAction(async (ticketId: string) => {
    const fault = await printService.printTicket(ticketId);
    if (!fault) {
      return;
    }
    capabilities.haptics.triggerHaptic('error');
    const {number, status} = await ticketService.getTicket(ticketId);
    const isBannerVisible = status === 'issued' && isTicketDetailOpen(ticketId);
    if (!isBannerVisible) {
      const reason = t(`errors.printer.${fault}`);
      showToast({tone: 'danger', text: t('printing.ticketFailed', {number, reason})});
    }
  });
  return printTicket;
}
