import type {TicketSearch} from '@curbmark/domain/ticketSearch';
import omit from 'lodash/omit';
import type {ReactElement} from 'react';
import {ChipGroup} from '../../../../components/fields/ChipGroup';
import type {Option} from '../../../../components/fields/PickerField';
import {useFormatter} from '../../../../context/LocaleContext';
import {joinParts} from '../../../../i18n/joinParts';
import {CHOICE_FILTER_NAMES, useFilterOptions} from '../useFilterOptions';

interface Props {
  filter: TicketSearch;
  onChange(filter: TicketSearch): void;
}

/** One chip for each filter in use. Pressing a chip removes its filter. */
export function ActiveFilterChips({filter, onChange}: Props): ReactElement {
  const {formatDate} = useFormatter();
  const options = useFilterOptions();
  const {from, to} = filter;

  const chips: Option[] = CHOICE_FILTER_NAMES.flatMap(name =>
    options[name]
      .filter(({value}) => value === filter[name])
      .map(({label}) => ({value: name, label})),
  );
  if (from && to) {
    const label = joinParts([formatDate(from), to !== from && formatDate(to)], ' – ');
    chips.unshift({value: 'dates', label});
  }

  return (
    <ChipGroup
      options={chips}
      selectedValues={chips.map(({value}) => value)}
      onPress={name => onChange(omit(filter, name === 'dates' ? ['from', 'to'] : name))}
    />
  );
}
