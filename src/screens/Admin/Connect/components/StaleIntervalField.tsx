import {MINUTE_MS} from '@curbmark/domain/time';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {PickerField} from '../../../../components/fields/PickerField';
import {useFormatter} from '../../../../context/LocaleContext';

const USUAL_INTERVALS_MIN = [5, 15, 30, 60, 240, 720, 1440];
const NEVER = 'never';

interface Props {
  intervalMin: number | null;
  onChange(intervalMin: number | null): void;
}

export function StaleIntervalField({intervalMin, onChange}: Props): ReactElement {
  const {t} = useTranslation();
  const {formatDuration} = useFormatter();
  // The API accepts any interval, so the current one may not be a usual one.
  const intervals = new Set([...USUAL_INTERVALS_MIN, ...(intervalMin ? [intervalMin] : [])]);
  const options = [...intervals]
    .sort((a, b) => a - b)
    .map(minutes => ({
      value: String(minutes),
      label: t('connect.staleInterval.after', {duration: formatDuration(minutes * MINUTE_MS)}),
    }));
  return (
    <PickerField
      label={t('connect.staleInterval.label')}
      hint={t('connect.staleInterval.hint')}
      options={[...options, {value: NEVER, label: t('connect.staleInterval.never')}]}
      value={String(intervalMin ?? NEVER)}
      onChange={value => onChange(value === NEVER ? null : Number(value))}
    />
  );
}
