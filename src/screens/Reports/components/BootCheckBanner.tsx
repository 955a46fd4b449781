import {MINUTE_MS} from '@curbmark/domain/time';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../../components/Banner';
import {useFormatter} from '../../../context/LocaleContext';
import {useCurrentTime} from '../../../hooks/useCurrentTime';
import {joinParts} from '../../../i18n/joinParts';
import type {BootCheck} from '../../../services/reports/checkBoot';

const APPEARANCES = {
  eligible: {tone: 'success', icon: 'check-circle'},
  notEligible: {tone: 'danger', icon: 'alert-octagon'},
  noBalance: {tone: 'danger', icon: 'alert-octagon'},
  alreadyBooted: {tone: 'danger', icon: 'lock-alert'},
  unconfirmed: {tone: 'warning', icon: 'cloud-off-outline'},
} as const;

/** `check` is undefined while the first request runs. */
export function BootCheckBanner({check}: {check: BootCheck | undefined}): ReactElement {
  const {t} = useTranslation();
  const {formatAmount, formatRecentTime} = useFormatter();
  const now = useCurrentTime(MINUTE_MS);

  if (!check) {
    return (
      <Banner
        tone="neutral"
        icon="cloud-search"
        title={t('reports.bootCheck.checking')}
        message={t('common.loading')}
      />
    );
  }
  const {eligibility, scofflawEntry, isLive, cachedAt} = check;
  const result = isLive || eligibility === 'alreadyBooted' ? eligibility : 'unconfirmed';
  const debtText = scofflawEntry
    ? t('patrol.scofflawDebt', {
        count: scofflawEntry.unpaidCount,
        amount: formatAmount(scofflawEntry.amountDue),
      })
    : t('patrol.noScofflawRecord');

  return (
    <Banner
      {...APPEARANCES[result]}
      title={t(`reports.bootCheck.${result}`)}
      message={
        cachedAt &&
        joinParts([
          !isLive && eligibility === 'notEligible' && t('reports.bootCheck.notEligible'),
          debtText,
          !isLive && t('reports.bootCheck.cached', {time: formatRecentTime(cachedAt, now)}),
        ])
      }
    />
  );
}
