import type {TicketSearch} from '@curbmark/domain/ticketSearch';
import {addCalendarDays} from '@curbmark/domain/time';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../../components/Button';
import {ChipGroup} from '../../../../components/fields/ChipGroup';
import {DateRangeField} from '../../../../components/fields/DateRangeField';
import {Field} from '../../../../components/fields/Field';
import {PickerField} from '../../../../components/fields/PickerField';
import {SegmentedField} from '../../../../components/fields/SegmentedField';
import {Sheet} from '../../../../components/sheets/Sheet';
import {useToday} from '../../../../hooks/useToday';
import {useFilterOptions, type ChoiceFilterName} from '../useFilterOptions';

const ALL = 'all';

type Period = 'anyTime' | 'today' | 'dates';

interface Props {
  filter: TicketSearch;
  onChange(filter: TicketSearch): void;
  onClose(): void;
}

function getPeriod({from, to}: TicketSearch, today: string): Period {
  if (!from) {
    return 'anyTime';
  }
  return from === today && to === today ? 'today' : 'dates';
}

export function TicketFilterSheet({filter, onChange, onClose}: Props): ReactElement {
  const {t} = useTranslation();
  const options = useFilterOptions();
  const today = useToday();
  const {from, to} = filter;
  const periodRanges = {
    anyTime: {from: undefined, to: undefined},
    today: {from: today, to: today},
    dates: {from: addCalendarDays(today, -6), to: today},
  };

  function renderPicker(name: 'officerId' | 'zoneId'): ReactElement {
    return (
      <PickerField
        label={t(`review.filters.labels.${name}`)}
        options={[{value: ALL, label: t(`review.filters.all.${name}`)}, ...options[name]]}
        value={filter[name] ?? ALL}
        onChange={value => onChange({...filter, [name]: value === ALL ? undefined : value})}
      />
    );
  }

  function renderChips(name: ChoiceFilterName): ReactElement {
    return (
      <Field label={t(`review.filters.labels.${name}`)}>
        <ChipGroup
          options={options[name]}
          selectedValues={[filter[name] ?? ALL]}
          onPress={value =>
            onChange({...filter, [name]: value === filter[name] ? undefined : value})
          }
        />
      </Field>
    );
  }

  return (
    <Sheet title={t('review.filters.title')} onClose={onClose}>
      <SegmentedField<Period>
        label={t('tickets.period')}
        options={[
          {value: 'anyTime', label: t('review.filters.anyTime')},
          {value: 'today', label: t('common.today')},
          {value: 'dates', label: t('tickets.dates'), icon: 'calendar'},
        ]}
        value={getPeriod(filter, today)}
        onChange={period => onChange({...filter, ...periodRanges[period]})}
      />
      {from && to && (
        <DateRangeField range={{from, to}} onChange={range => onChange({...filter, ...range})} />
      )}
      {renderPicker('officerId')}
      {renderPicker('zoneId')}
      {renderChips('status')}
      {renderChips('paymentStatus')}
      {renderChips('flag')}
      <Button label={t('review.filters.apply')} onPress={onClose} />
    </Sheet>
  );
}
