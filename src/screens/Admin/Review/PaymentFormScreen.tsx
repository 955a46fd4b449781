import {dateSchema} from '@curbmark/domain/fields';
import {parseCents} from '@curbmark/domain/money';
import {PAYMENT_METHODS, paymentInputSchema} from '@curbmark/domain/payment';
import {getInstantAt} from '@curbmark/domain/time';
import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../../components/AppText';
import {DateField} from '../../../components/fields/DateField';
import {FormTextField} from '../../../components/fields/FormTextField';
import {SegmentedField} from '../../../components/fields/SegmentedField';
import {ListRow} from '../../../components/ListRow';
import {PlateText} from '../../../components/PlateText';
import {RowGroup} from '../../../components/RowGroup';
import {useFormatter} from '../../../context/LocaleContext';
import {useServices} from '../../../context/ServicesContext';
import {useRecordId} from '../../../hooks/useRecordId';
import {useSchemaForm} from '../../../hooks/useSchemaForm';
import {useTimeZone} from '../../../hooks/useTimeZone';
import {useToday} from '../../../hooks/useToday';
import {joinParts} from '../../../i18n/joinParts';
import type {ScreenProps} from '../../../navigation/routes';
import {useRecordPaymentMutation} from '../../../redux/endpoints/reviewEndpoints';
import {COMPACT_FONT_SCALE} from '../../../theme/typography';
import {FormAmountField} from '../components/FormAmountField';
import {FormScreen} from '../components/FormScreen';

export function PaymentFormScreen({route}: ScreenProps<'PaymentForm'>): ReactElement {
  const {t} = useTranslation();
  const {formatAmount} = useFormatter();
  const {clock} = useServices();
  const {ticket} = route.params;
  const timeZone = useTimeZone();
  const today = useToday();
  const [recordPayment] = useRecordPaymentMutation();

  // The API records an overpayment, but in this form one is most likely a typing error.
  const schema = paymentInputSchema.omit({paidAt: true}).extend({
    amount: paymentInputSchema.shape.amount.refine(
      amount => parseCents(amount) <= parseCents(ticket.balance),
      t('review.payments.aboveBalance', {amount: formatAmount(ticket.balance)}),
    ),
    date: dateSchema.refine(date => date <= today, t('review.payments.futureDate')),
  });
  const form = useSchemaForm(schema, {
    id: useRecordId(undefined),
    amount: ticket.balance,
    method: 'cash',
    date: today,
    note: null,
  });
  const method = useController({control: form.control, name: 'method'});
  const date = useController({control: form.control, name: 'date'});

  /** The time of day is unknown for an earlier date, so noon stands for it. */
  function getPaidAt(paidDate: string): string {
    return paidDate === today
      ? clock.getCurrentTime().toISOString()
      : getInstantAt(paidDate, '12:00', timeZone);
  }

  return (
    <FormScreen
      title={t('review.payments.record')}
      form={form}
      onSave={({date: paidDate, ...payment}) =>
        recordPayment({...payment, ticketId: ticket.id, paidAt: getPaidAt(paidDate)}).unwrap()
      }>
      <RowGroup>
        <ListRow
          title={<PlateText plate={ticket.plate} state={ticket.state} />}
          subtitle={joinParts([ticket.number, ticket.violationCode])}
          trailing={
            <>
              <AppText variant="title" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
                {formatAmount(ticket.balance)}
              </AppText>
              <AppText variant="caption" color="textMuted">
                {t('review.payments.balance')}
              </AppText>
            </>
          }
        />
      </RowGroup>
      <FormAmountField
        control={form.control}
        name="amount"
        label={t('review.payments.amount')}
        hint={t('review.payments.amountHint')}
      />
      <SegmentedField
        label={t('review.payments.method')}
        options={PAYMENT_METHODS.map(value => ({
          value,
          label: t(`review.payments.methods.${value}`),
        }))}
        value={method.field.value}
        onChange={method.field.onChange}
      />
      <DateField
        label={t('review.payments.date')}
        date={date.field.value}
        onChange={date.field.onChange}
        error={date.fieldState.error?.message}
      />
      <FormTextField
        control={form.control}
        name="note"
        label={t('review.payments.note')}
        placeholder={t('common.optional')}
      />
    </FormScreen>
  );
}
