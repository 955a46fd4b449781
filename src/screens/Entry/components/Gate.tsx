import type {Event} from '@curbmark/domain/event';
import {useEffect, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions} from 'react-native';
import {Button} from '../../../components/Button';
import {Viewfinder} from '../../../components/camera/Viewfinder';
import {ViewfinderButton} from '../../../components/camera/ViewfinderButton';
import {CameraPermissionGate} from '../../../components/CameraPermissionGate';
import {FullScreenOverlay} from '../../../components/FullScreenOverlay';
import {useServices} from '../../../context/ServicesContext';
import {useBlurEffect} from '../../../hooks/useBlurEffect';
import {useIsScreenActive} from '../../../hooks/useIsScreenActive';
import {useToday} from '../../../hooks/useToday';
import {useGetDayCountsQuery} from '../../../redux/endpoints/entryEndpoints';
import {PASS_FORMATS} from '../../../services/entry/frameScanner';
import {CodeEntrySheet} from './CodeEntrySheet';
import {DayCountsCard} from './DayCountsCard';
import {RecentScans} from './RecentScans';
import {ScanResultView} from './ScanResultView';
import {useGateScanner} from './useGateScanner';
import {WedgeInput} from './WedgeInput';

const VIEWFINDER_HEIGHT_RATIO = 0.44;

interface Props {
  event: Event;
  /** Stops scanning, so that no pass is consumed behind a sheet. */
  isPaused: boolean;
}

/** The camera, the keyboard and a hardware scanner for one event, with the day's counts. */
export function Gate({event, isPaused}: Props): ReactElement {
  const {t} = useTranslation();
  const {height} = useWindowDimensions();
  const {BarcodeCamera, keepAwake} = useServices().capabilities;
  const scanner = useGateScanner(event.id);
  const {data: counts} = useGetDayCountsQuery({eventId: event.id, today: useToday()});
  const isScreenActive = useIsScreenActive();
  const [isTyping, setIsTyping] = useState(false);
  const isScanning = isScreenActive && !isPaused && !isTyping;
  const typeAction = {label: t('entry.typeCode'), onPress: () => setIsTyping(true)};

  useBlurEffect(scanner.dismissResult);
  useEffect(() => {
    keepAwake.setKeepAwake(isScreenActive);
    return () => keepAwake.setKeepAwake(false);
  }, [isScreenActive, keepAwake]);

  return (
    <>
      <CameraPermissionGate
        deniedMessage={t('entry.cameraDenied')}
        alternative={<Button icon="keyboard-outline" {...typeAction} />}>
        <Viewfinder
          hint={t(scanner.isDeciding ? 'entry.checking' : 'entry.hint')}
          aspectRatio={1}
          style={[styles.viewfinder, {height: height * VIEWFINDER_HEIGHT_RATIO}]}
          renderCamera={cameraProps => (
            <BarcodeCamera
              {...cameraProps}
              isActive={isScanning}
              formats={PASS_FORMATS}
              onFrame={scanner.scanFrame}
            />
          )}
          buttons={<ViewfinderButton icon="keyboard-outline" {...typeAction} />}
        />
      </CameraPermissionGate>
      {counts && <DayCountsCard counts={counts} />}
      <RecentScans eventId={event.id} />
      {isScanning && <WedgeInput onScan={scanner.scanText} />}
      {isTyping && (
        <CodeEntrySheet onSubmit={scanner.scanText} onClose={() => setIsTyping(false)} />
      )}
      {scanner.shownScan && (
        <FullScreenOverlay>
          <ScanResultView
            key={scanner.shownScan.id}
            scan={scanner.shownScan}
            event={event}
            admitCount={counts?.admitCount ?? 0}
            onDismiss={scanner.dismissResult}
          />
        </FullScreenOverlay>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  viewfinder: {flexGrow: 0},
});
