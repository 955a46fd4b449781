import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {DateField} from './DateField';
import {FieldRow} from './FieldRow';

/** Both dates are YYYY-MM-DD and inclusive. */
export interface DateRange {
  from: string;
  to: string;
}

interface Props {
  range: DateRange;
  onChange(range: DateRange): void;
}

/** Moving one date past the other moves both, so the range is never empty. */
export function DateRangeField({range, onChange}: Props): ReactElement {
  const {t} = useTranslation();
  return (
    <FieldRow>
      <DateField
        label={t('common.from')}
        date={range.from}
        onChange={from => onChange({from, to: from > range.to ? from : range.to})}
      />
      <DateField
        label={t('common.to')}
        date={range.to}
        onChange={to => onChange({from: to < range.from ? to : range.from, to})}
      />
    </FieldRow>
  );
}
