import type {Ticket} from '@curbmark/domain/ticket';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {useFormatter} from '../../context/LocaleContext';
import type {TextVariant} from '../../theme/typography';
import {AppText} from '../AppText';

interface Props {
  ticket: Pick<Ticket, 'fineAmount' | 'status'>;
  variant: TextVariant;
}

export function FineAmount({ticket, variant}: Props): ReactElement {
  const {formatAmount} = useFormatter();
  return (
    <AppText variant={variant} style={ticket.status === 'voided' && styles.voided}>
      {formatAmount(ticket.fineAmount)}
    </AppText>
  );
}

const styles = StyleSheet.create({
  voided: {textDecorationLine: 'line-through'},
});
