import {useNavigation} from '@react-navigation/native';
import xor from 'lodash/xor';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {ChipGroup} from '../../../components/fields/ChipGroup';
import {Field} from '../../../components/fields/Field';
import {useFreshReferenceData} from '../../../hooks/useFreshReferenceData';
import {useListZonesQuery} from '../../../redux/endpoints/referenceEndpoints';

const ALL_ZONES = 'all';

interface Props {
  zoneIds: string[];
  onChange(zoneIds: string[]): void;
  error?: string;
}

export function PermitZonesField({zoneIds, onChange, error}: Props): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {data: zones = [], isSuccess} = useListZonesQuery();
  useFreshReferenceData();
  const allZoneIds = zones.map(({id}) => id);
  const hasAllZones = allZoneIds.every(id => zoneIds.includes(id));
  const options = zones.map(({id, name}) => ({value: id, label: name}));

  function toggleOption(value: string): void {
    if (value === ALL_ZONES) {
      onChange(hasAllZones ? [] : allZoneIds);
    } else {
      onChange(xor(zoneIds, [value]));
    }
  }

  return (
    <Field label={t('admin.fields.zoneIds')} error={error}>
      <ChipGroup
        options={
          zones.length > 1
            ? [{value: ALL_ZONES, label: t('admin.permits.allZones')}, ...options]
            : options
        }
        selectedValues={hasAllZones ? [ALL_ZONES, ...zoneIds] : zoneIds}
        onPress={toggleOption}
      />
      {isSuccess && zones.length === 0 && (
        <Button
          variant="tinted"
          icon="plus"
          label={t('admin.zones.add')}
          onPress={() => navigation.navigate('ZoneForm', {})}
        />
      )}
    </Field>
  );
}
