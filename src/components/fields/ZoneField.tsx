import type {Zone} from '@curbmark/domain/reference';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {AppText} from '../AppText';
import {Icon} from '../Icon';
import {PickerField} from './PickerField';

interface Props {
  zones: Zone[];
  zone: Zone | undefined;
  onChange(zone: Zone): void;
}

export function ZoneField({zones, zone, onChange}: Props): ReactElement {
  const {t} = useTranslation();

  function selectZone(zoneId: string): void {
    const selectedZone = zones.find(({id}) => id === zoneId);
    if (selectedZone) {
      onChange(selectedZone);
    }
  }

  return (
    <PickerField
      label={t('common.zone')}
      options={zones.map(({id, name}) => ({value: id, label: name}))}
      value={zone?.id}
      onChange={selectZone}>
      <Icon name="map-marker-radius-outline" color="textMuted" />
      <AppText variant="button" style={styles.name}>
        {zone?.name}
      </AppText>
      <AppText variant="caption" color="textMuted">
        {t('common.minutes', {minutes: zone?.timeLimitMin})}
      </AppText>
    </PickerField>
  );
}

const styles = StyleSheet.create({
  name: {flex: 1},
});
