import type {CompleteSettings} from '@curbmark/domain/settings';
import {useState, type ReactElement} from 'react';
import {useController, type Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../../components/AppText';
import {PressableField} from '../../../components/fields/PressableField';
import {joinParts} from '../../../i18n/joinParts';
import {findTimeZone} from './timeZones';
import {TimeZoneSheet} from './TimeZoneSheet';

export function TimeZoneField({control}: {control: Control<CompleteSettings>}): ReactElement {
  const {t} = useTranslation();
  const {field, fieldState} = useController({control, name: 'timeZone'});
  const [isChoosing, setIsChoosing] = useState(false);
  const timeZone = findTimeZone(field.value);
  const valueText = timeZone
    ? joinParts([timeZone.alternativeName, timeZone.mainCities[0]])
    : field.value || t('common.choose');

  function selectTimeZone(name: string): void {
    field.onChange(name);
    setIsChoosing(false);
  }

  return (
    <>
      <PressableField
        label={t('admin.settings.timeZone')}
        valueText={valueText}
        error={fieldState.error?.message}
        onPress={() => setIsChoosing(true)}>
        <AppText variant="input" color={field.value ? 'text' : 'textMuted'}>
          {valueText}
        </AppText>
      </PressableField>
      {isChoosing && (
        <TimeZoneSheet
          selectedName={timeZone?.name}
          onSelect={selectTimeZone}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}
