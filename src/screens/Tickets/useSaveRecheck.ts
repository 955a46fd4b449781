import type {PlateCheckEvidence} from '@curbmark/domain/plateStatus';
import {useRoute} from '@react-navigation/native';
import {useState} from 'react';
import {useServices} from '../../context/ServicesContext';
import type {ScreenProps} from '../../navigation/routes';
import type {ParkedVehicle} from '../../services/plateCheck/plateCheckService';
import type {PlateRecheck} from '../../services/plateCheck/recheck';
import type {RecheckSheetProps} from './components/RecheckSheet';

interface SaveRecheck {
  /** Checks the plate again and, if the driver may have paid, waits for the officer's answer. */
  recheckVehicle(
    vehicle: ParkedVehicle,
  ): Promise<{shouldIssue: boolean; plateCheck: PlateCheckEvidence | null}>;
  /** The props of the RecheckSheet to show, while an answer is awaited. */
  recheckQuestion: RecheckSheetProps | null;
}

export function useSaveRecheck(): SaveRecheck {
  const {capabilities, plateCheckService} = useServices();
  const {legalVehicle} = useRoute<ScreenProps<'IssueTicket'>['route']>().params;
  const [recheckQuestion, setRecheckQuestion] = useState<RecheckSheetProps | null>(null);

  function needsConfirmation({plate, state}: ParkedVehicle, recheck: PlateRecheck): boolean {
    const wasSeenLegal = legalVehicle?.plate === plate && legalVehicle.state === state;
    return recheck.status.verdict === 'legal'
      ? !wasSeenLegal
      : recheck.assumedStateSession !== null;
  }

  async function requestConfirmation(
    vehicle: ParkedVehicle,
    recheck: PlateRecheck,
  ): Promise<boolean> {
    capabilities.haptics.triggerHaptic('warning');
    const shouldIssue = await new Promise<boolean>(onAnswer =>
      setRecheckQuestion({vehicle, recheck, onAnswer}),
    );
    setRecheckQuestion(null);
    return shouldIssue;
  }

  return {
    recheckQuestion,
    async recheckVehicle(vehicle) {
      const recheck = await plateCheckService.recheckPlate(vehicle);
      const shouldAsk = recheck !== null && needsConfirmation(vehicle, recheck);
      return {
        shouldIssue: shouldAsk ? await requestConfirmation(vehicle, recheck) : true,
        plateCheck: recheck?.evidence ?? null,
      };
    },
  };
}
