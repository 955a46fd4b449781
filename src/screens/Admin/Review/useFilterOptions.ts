import {PATROL_ROLES} from '@curbmark/domain/officer';
import {PAYMENT_STATUSES} from '@curbmark/domain/payment';
import {REVIEW_FLAGS} from '@curbmark/domain/ticket';
import {useTranslation} from 'react-i18next';
import type {Option} from '../../../components/fields/PickerField';
import {useListZonesQuery} from '../../../redux/endpoints/referenceEndpoints';
import {useListOfficersQuery} from '../../../redux/endpoints/staffEndpoints';

export const CHOICE_FILTER_NAMES = [
  'officerId',
  'zoneId',
  'status',
  'paymentStatus',
  'flag',
] as const;
export type ChoiceFilterName = (typeof CHOICE_FILTER_NAMES)[number];

/** The options of each ticket filter that is a choice. */
export function useFilterOptions(): Record<ChoiceFilterName, Option[]> {
  const {t} = useTranslation();
  const {data: officers = []} = useListOfficersQuery();
  const {data: zones = []} = useListZonesQuery();
  return {
    officerId: officers
      .filter(({role}) => PATROL_ROLES.includes(role))
      .map(({id, name}) => ({value: id, label: name})),
    zoneId: zones.map(({id, name}) => ({value: id, label: name})),
    status: (['issued', 'voided'] as const).map(value => ({
      value,
      label: t(`tickets.statuses.${value}`),
    })),
    paymentStatus: PAYMENT_STATUSES.map(value => ({
      value,
      label: t(`review.paymentStatuses.${value}`),
    })),
    flag: (['any', ...REVIEW_FLAGS] as const).map(value => ({
      value,
      label: t(`review.flags.${value}.label`),
    })),
  };
}
