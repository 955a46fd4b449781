import type {Zone} from '@curbmark/domain/reference';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ZoneField} from '../../../../components/fields/ZoneField';
import {ConfirmSheet} from '../../../../components/sheets/ConfirmSheet';
import {useToast} from '../../../../context/ToastContext';
import {useAsyncAction} from '../../../../hooks/useAsyncAction';
import {useMapZoneCodeMutation} from '../../../../redux/endpoints/apiKeyEndpoints';
import {useListZonesQuery} from '../../../../redux/endpoints/referenceEndpoints';

interface Props {
  zoneCode: string;
  onClose(): void;
}

export function MapZoneCodeSheet({zoneCode, onClose}: Props): ReactElement | null {
  const {t} = useTranslation();
  const showToast = useToast();
  const {data: zones} = useListZonesQuery();
  const [selectedZone, setSelectedZone] = useState<Zone>();
  const [mapZoneCode] = useMapZoneCodeMutation();
  const [saveMapping, isSaving] = useAsyncAction(async (zone: Zone) => {
    await mapZoneCode({zoneId: zone.id, zoneCode}).unwrap();
    showToast({tone: 'success', text: t('connect.zoneCodes.mapped', {zoneCode, zone: zone.name})});
    onClose();
  });

  if (!zones) {
    return null;
  }
  return (
    <ConfirmSheet
      title={t('connect.zoneCodes.sheetTitle', {zoneCode})}
      message={t(zones.length > 0 ? 'connect.zoneCodes.message' : 'connect.zoneCodes.noZones')}
      confirmAction={{
        label: t('connect.zoneCodes.confirm'),
        isDisabled: !selectedZone,
        isLoading: isSaving,
        onPress: () => selectedZone && saveMapping(selectedZone),
      }}
      onClose={onClose}>
      {zones.length > 0 && (
        <ZoneField zones={zones} zone={selectedZone} onChange={setSelectedZone} />
      )}
    </ConfirmSheet>
  );
}
