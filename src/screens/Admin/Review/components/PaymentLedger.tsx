import {formatCents, parseCents} from '@curbmark/domain/money';
import type {Payment} from '@curbmark/domain/payment';
import type {StoredTicket} from '@curbmark/domain/ticket';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../../../components/AppText';
import {ListRow} from '../../../../components/ListRow';
import {RowGroup} from '../../../../components/RowGroup';
import {ReasonSheet} from '../../../../components/sheets/ReasonSheet';
import {StatusPill} from '../../../../components/StatusPill';
import {TextButton} from '../../../../components/TextButton';
import {useFormatter} from '../../../../context/LocaleContext';
import {joinParts} from '../../../../i18n/joinParts';
import {preventLineBreaks} from '../../../../i18n/preventLineBreaks';
import {useReversePaymentMutation} from '../../../../redux/endpoints/reviewEndpoints';
import {COMPACT_FONT_SCALE} from '../../../../theme/typography';

const METHOD_ICONS = {
  cash: 'cash',
  check: 'checkbook',
  card: 'credit-card',
  other: 'bank',
} as const;

interface Props {
  ticket: StoredTicket;
  payments: Payment[];
}

function BalanceRow({ticket: {balance, dueDate}}: Pick<Props, 'ticket'>): ReactElement {
  const {t} = useTranslation();
  const {formatAmount, formatDate} = useFormatter();
  const balanceCents = parseCents(balance);
  return (
    <ListRow
      icon="scale-balance"
      tone={balanceCents < 0 ? 'warning' : 'accent'}
      title={t(balanceCents < 0 ? 'review.payments.refundDue' : 'review.payments.balance')}
      subtitle={
        balanceCents > 0 &&
        dueDate &&
        t('review.payments.due', {date: preventLineBreaks(formatDate(dueDate))})
      }
      trailing={
        <AppText variant="title" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {formatAmount(formatCents(Math.abs(balanceCents)))}
        </AppText>
      }
    />
  );
}

export function PaymentLedger({ticket, payments}: Props): ReactElement {
  const {t} = useTranslation();
  const {formatAmount, formatShortDate} = useFormatter();
  const [reversePayment] = useReversePaymentMutation();
  const [selectedPayment, setSelectedPayment] = useState<Payment | null>(null);
  const reversedIds = payments.map(payment => payment.reversedPaymentId);

  return (
    <RowGroup title={t('review.payments.title')}>
      {payments
        .filter(payment => payment.reversedPaymentId === null)
        .map(payment => (
          <ListRow
            key={payment.id}
            icon={METHOD_ICONS[payment.method]}
            tone={reversedIds.includes(payment.id) ? 'neutral' : 'success'}
            title={formatAmount(payment.amount)}
            subtitle={joinParts(
              [
                joinParts([
                  t(`review.payments.methods.${payment.method}`),
                  formatShortDate(payment.paidAt),
                ]),
                payment.note,
              ],
              '\n',
            )}
            trailing={
              reversedIds.includes(payment.id) ? (
                <StatusPill tone="neutral" icon="undo" label={t('review.reverse.done')} />
              ) : (
                <TextButton
                  label={t('review.reverse.action')}
                  onPress={() => setSelectedPayment(payment)}
                />
              )
            }
          />
        ))}
      <BalanceRow ticket={ticket} />
      {selectedPayment && (
        <ReasonSheet
          title={t('review.reverse.title', {amount: formatAmount(selectedPayment.amount)})}
          message={t('review.reverse.message')}
          confirmLabel={t('review.reverse.confirm')}
          suggestedReasons={Object.values(t('review.reverse.reasons', {returnObjects: true}))}
          onSubmit={reason =>
            reversePayment({ticketId: ticket.id, paymentId: selectedPayment.id, reason}).unwrap()
          }
          onClose={() => setSelectedPayment(null)}
        />
      )}
    </RowGroup>
  );
}
