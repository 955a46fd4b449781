import {areSettingsComplete} from '@curbmark/domain/settings';
import {SYNC_MODES, type SyncMode} from '@curbmark/domain/shift';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Field} from '../../components/fields/Field';
import {ZoneField} from '../../components/fields/ZoneField';
import {ListRow} from '../../components/ListRow';
import {RowGroup} from '../../components/RowGroup';
import {Screen} from '../../components/Screen';
import {useServices} from '../../context/ServicesContext';
import {useAppSelector} from '../../hooks/useAppSelector';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useFreshReferenceData} from '../../hooks/useFreshReferenceData';
import {useSession} from '../../hooks/useSession';
import {useListZonesQuery} from '../../redux/endpoints/referenceEndpoints';
import {selectCachedAt, selectSettings} from '../../redux/slices/syncSlice';
import {DeviceCard} from './components/DeviceCard';
import {DownloadBanner} from './components/DownloadBanner';
import {GreetingHeader} from './components/GreetingHeader';
import {SetupBanner} from './components/SetupBanner';
import {SupervisorSection} from './components/SupervisorSection';

const SYNC_MODE_ICONS = {live: 'access-point', returnToBase: 'home-import-outline'} as const;

export function ShiftStartScreen(): ReactElement {
  const {t} = useTranslation();
  const {shiftService} = useServices();
  const isSupervisor = useSession().officer.role === 'supervisor';
  const hasData = useAppSelector(state => selectCachedAt(state) !== null);
  const settings = useAppSelector(selectSettings);
  const previousShift = useAppSelector(state => state.shift.latestShift);
  const {data: zones = [], isFetching} = useListZonesQuery();
  const [zoneId, setZoneId] = useState(previousShift?.currentZone.id);
  const [syncMode, setSyncMode] = useState<SyncMode>(previousShift?.syncMode ?? 'live');
  const [startShift, isStarting] = useAsyncAction(shiftService.startShift);

  const zone = zones.find(({id}) => id === zoneId) ?? zones[0];
  const isSetUp = zone !== undefined && areSettingsComplete(settings);

  useFreshReferenceData();

  return (
    <Screen
      header={<GreetingHeader />}
      actions={[
        {
          label: t('shift.start'),
          onPress: () => zone && startShift(zone, syncMode),
          isDisabled: !hasData || !isSetUp,
          isLoading: isStarting,
        },
      ]}>
      <DownloadBanner />
      {isSupervisor && <SupervisorSection />}
      {!isSupervisor && hasData && !isFetching && !isSetUp && <SetupBanner />}
      <DeviceCard />
      {zone && <ZoneField zones={zones} zone={zone} onChange={({id}) => setZoneId(id)} />}
      <Field label={t('shift.syncMode')}>
        <RowGroup>
          {SYNC_MODES.map(mode => (
            <ListRow
              key={mode}
              icon={SYNC_MODE_ICONS[mode]}
              title={t(`shift.syncModes.${mode}.name`)}
              subtitle={t(`shift.syncModes.${mode}.description`)}
              isSelected={mode === syncMode}
              onPress={() => setSyncMode(mode)}
            />
          ))}
        </RowGroup>
      </Field>
    </Screen>
  );
}
