import type {Ticket} from '@curbmark/domain/ticket';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../../components/Banner';
import {Button} from '../../../components/Button';
import {BluetoothFaultButton} from '../../../components/printing/BluetoothFaultButton';
import {useAppSelector} from '../../../hooks/useAppSelector';
import {joinParts} from '../../../i18n/joinParts';
import {isFault} from '../../../services/printing/printerStatus';
import {usePrintState} from '../usePrintState';

export function PrintFailureBanner({ticket}: {ticket: Ticket}): ReactElement | null {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const status = useAppSelector(state => state.printer.status);
  const {isUnprinted, lastFault} = usePrintState(ticket);
  if (ticket.status === 'voided' || (!isUnprinted && !lastFault)) {
    return null;
  }

  const message = isFault(status)
    ? t(`errors.printer.${status}`)
    : joinParts(
        [
          lastFault && t('printing.lastAttempt', {status: t(`printing.statuses.${lastFault}`)}),
          status && t('printing.readyAgain'),
        ],
        ' ',
      );
  return (
    <Banner tone="danger" icon="printer-alert" title={t('printing.printFailed')} message={message}>
      <BluetoothFaultButton status={status} />
      {status === 'notSetUp' && (
        <Button
          variant="secondary"
          label={t('printing.title')}
          onPress={() => navigation.navigate('PrinterSetup')}
        />
      )}
    </Banner>
  );
}
