import type {ScofflawEntry} from '@curbmark/domain/reference';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../../components/Banner';
import {useFormatter} from '../../../context/LocaleContext';
import {ReportBootButton} from './ReportBootButton';

export function ScofflawBanner({entry}: {entry: ScofflawEntry}): ReactElement {
  const {t} = useTranslation();
  const {formatAmount} = useFormatter();
  return (
    <Banner
      tone="danger"
      icon="alert-octagon"
      title={t(entry.bootEligible ? 'patrol.scofflawBootEligible' : 'patrol.scofflaw')}
      message={t('patrol.scofflawDebt', {
        count: entry.unpaidCount,
        amount: formatAmount(entry.amountDue),
      })}>
      <ReportBootButton entry={entry} />
    </Banner>
  );
}
