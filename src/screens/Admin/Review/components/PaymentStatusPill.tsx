import type {PaymentStatus} from '@curbmark/domain/payment';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StatusPill, type StatusPillProps} from '../../../../components/StatusPill';

const APPEARANCES: Record<PaymentStatus, Omit<StatusPillProps, 'label'>> = {
  unpaid: {tone: 'accent', icon: 'clock-outline'},
  overdue: {tone: 'danger', icon: 'alert-circle'},
  paid: {tone: 'success', icon: 'check-circle'},
};

export function PaymentStatusPill({status}: {status: PaymentStatus}): ReactElement {
  const {t} = useTranslation();
  return <StatusPill label={t(`review.paymentStatuses.${status}`)} {...APPEARANCES[status]} />;
}
