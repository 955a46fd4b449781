import {normalizePlate, vehicleSchema, type Vehicle} from '@curbmark/domain/plate';
import {useIsFocused} from '@react-navigation/native';
import {useEffect, useEffectEvent, useRef, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ScrollView} from 'react-native';
import {HomeHeader} from '../../components/HomeHeader';
import {PlateSearchLink} from '../../components/PlateSearchLink';
import {Screen} from '../../components/Screen';
import {useServices} from '../../context/ServicesContext';
import type {PlateCheckRecord} from '../../database/plateChecks';
import {useAppSelector} from '../../hooks/useAppSelector';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useBackButton} from '../../hooks/useBackButton';
import {useSchemaForm} from '../../hooks/useSchemaForm';
import {useShift} from '../../hooks/useShift';
import type {TabProps} from '../../navigation/routes';
import {selectSettings} from '../../redux/slices/syncSlice';
import {ChalkTimersCard} from './ChalkTimers/ChalkTimersCard';
import {DraftBanner} from './components/DraftBanner';
import {PlateEntry} from './components/PlateEntry';
import {PlateResult} from './components/PlateResult';
import {RecentChecks} from './components/RecentChecks';
import {ShiftSummary} from './components/ShiftSummary';

export function PatrolScreen({navigation, route}: TabProps<'Patrol'>): ReactElement {
  const {t} = useTranslation();
  const {capabilities, plateCheckService} = useServices();
  const {currentZone} = useShift();
  const emptyVehicle = {plate: '', state: useAppSelector(selectSettings)?.defaultState ?? ''};
  const form = useSchemaForm(vehicleSchema, emptyVehicle);
  const [lastCheck, setLastCheck] = useState<PlateCheckRecord | null>(null);
  const [spaceNumber, setSpaceNumber] = useState<string | null>(null);
  const scrollRef = useRef<ScrollView>(null);

  // A result disappears as soon as the fields name another vehicle.
  const vehicle = {plate: normalizePlate(form.watch('plate')), state: form.watch('state')};
  const check =
    lastCheck?.plate === vehicle.plate && lastCheck.state === vehicle.state ? lastCheck : null;

  function showCheck(newCheck: PlateCheckRecord): void {
    capabilities.haptics.triggerHaptic(newCheck.verdict === 'legal' ? 'success' : 'warning');
    setLastCheck(newCheck);
  }

  const [checkVehicle] = useAsyncAction(async ({plate, state}: Vehicle) => {
    form.reset({plate, state});
    showCheck(await plateCheckService.checkPlate({plate, state}));
    setSpaceNumber(null);
    scrollRef.current?.scrollTo({y: 0, animated: false});
  });

  const [storeRevisedCheck] = useAsyncAction(plateCheckService.reviseCheck);

  function reviseCheck(revisedCheck: PlateCheckRecord): void {
    showCheck(revisedCheck);
    storeRevisedCheck(revisedCheck);
  }

  function clearCheck(): void {
    form.reset(emptyVehicle);
    setLastCheck(null);
    scrollRef.current?.scrollTo({y: 0, animated: false});
  }
  useBackButton(clearCheck, useIsFocused() && check !== null);

  // Typing over a checked plate starts the next vehicle, which must not inherit a visitor's state.
  function handlePlateChange(text: string): void {
    if (check && text.length <= 1) {
      form.setValue('state', emptyVehicle.state);
    }
  }

  const requestedVehicle = route.params?.vehicle;
  const onVehicleRequested = useEffectEvent((newVehicle: Vehicle | null) =>
    newVehicle ? checkVehicle(newVehicle) : clearCheck(),
  );
  useEffect(() => {
    if (requestedVehicle !== undefined) {
      onVehicleRequested(requestedVehicle);
      navigation.setParams({vehicle: undefined});
    }
  }, [navigation, requestedVehicle]);

  return (
    <Screen
      header={
        <HomeHeader
          title={currentZone.name}
          subtitle={t('patrol.timeLimit', {minutes: currentZone.timeLimitMin})}
        />
      }
      scrollRef={scrollRef}
      actions={
        check
          ? [
              {
                label: t('chalk.title'),
                variant: 'secondary',
                onPress: () => navigation.navigate('Chalk', {vehicle}),
              },
              {
                label: t('reports.bootOrTow'),
                variant: 'secondary',
                onPress: () =>
                  navigation.navigate('Report', {initialValues: {...vehicle, action: 'boot'}}),
              },
              {
                label: t('tickets.issueTicket'),
                variant: check.verdict === 'legal' ? 'secondary' : 'primary',
                onPress: () =>
                  navigation.navigate('IssueTicket', {
                    initialValues: {...vehicle, spaceNumber},
                    legalVehicle: check.verdict === 'legal' ? vehicle : undefined,
                  }),
              },
            ]
          : []
      }>
      <PlateEntry
        control={form.control}
        hasResult={check !== null}
        onPlateChange={handlePlateChange}
        onSubmit={form.handleSubmit(values => checkVehicle(values))}
        onClear={clearCheck}
        onOpenCamera={() =>
          navigation.navigate('PlateCamera', {state: check ? emptyVehicle.state : vehicle.state})
        }
      />
      <DraftBanner />
      {check ? (
        <PlateResult
          key={check.checkedAt}
          check={check}
          spaceNumber={spaceNumber}
          onSpaceNumberChange={setSpaceNumber}
          onCheckChange={reviseCheck}
        />
      ) : (
        <>
          <ShiftSummary />
          <ChalkTimersCard />
          <PlateSearchLink initialText={vehicle.plate} />
          <RecentChecks onSelect={checkVehicle} />
        </>
      )}
    </Screen>
  );
}
