import type {Zone} from '@curbmark/domain/reference';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ListRow} from '../../../components/ListRow';
import {QueryView} from '../../../components/QueryView';
import {RowGroup} from '../../../components/RowGroup';
import {Sheet} from '../../../components/sheets/Sheet';
import {useServices} from '../../../context/ServicesContext';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useShift} from '../../../hooks/useShift';
import {useListZonesQuery} from '../../../redux/endpoints/referenceEndpoints';

export function ChangeZoneRow(): ReactElement {
  const {t} = useTranslation();
  const {shiftService} = useServices();
  const {currentZone} = useShift();
  const zonesQuery = useListZonesQuery();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [changeZone] = useAsyncAction(async (zone: Zone) => {
    await shiftService.changeZone(zone);
    setIsSheetOpen(false);
  });

  function renderZone(zone: Zone): ReactElement {
    return (
      <ListRow
        key={zone.id}
        icon="map-marker-radius"
        title={zone.name}
        subtitle={t('patrol.timeLimit', {minutes: zone.timeLimitMin})}
        isSelected={zone.id === currentZone.id}
        onPress={() => changeZone(zone)}
      />
    );
  }

  return (
    <>
      <ListRow
        icon="map-marker-radius"
        title={t('more.changeZone')}
        subtitle={currentZone.name}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title={t('more.changeZone')} onClose={() => setIsSheetOpen(false)}>
          <QueryView query={zonesQuery}>
            {zones => <RowGroup>{zones.map(renderZone)}</RowGroup>}
          </QueryView>
        </Sheet>
      )}
    </>
  );
}
