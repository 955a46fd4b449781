import type {TFunction} from 'i18next';
import type {Alert} from '../database/alerts';
import type {Formatter} from './formatter';

export function describeAlert(
  t: TFunction,
  {formatAmount, formatDate, formatRecentTime}: Formatter,
  {cause, createdAt}: Alert,
): {title: string; detail: string} {
  switch (cause.kind) {
    case 'scofflaw':
      return {
        title: t(cause.bootEligible ? 'patrol.scofflawBootEligible' : 'patrol.scofflaw'),
        detail: t('patrol.scofflawDebt', {
          count: cause.unpaidCount,
          amount: formatAmount(cause.amountDue),
        }),
      };
    case 'permitExpired':
      return {
        title: t('alerts.permitExpired'),
        detail: t('alerts.ended', {name: cause.permitType, time: formatDate(cause.validTo)}),
      };
    case 'sessionExpired':
      return {
        title: t('alerts.sessionExpired'),
        detail: t('alerts.ended', {
          name: t(`patrol.sources.${cause.source}`),
          time: formatRecentTime(cause.endAt, new Date(createdAt)),
        }),
      };
  }
}
