import type {ChalkDraft} from '@curbmark/domain/chalk';
import type {TicketDraft} from '@curbmark/domain/ticket';
import {MINUTE_MS} from '@curbmark/domain/time';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../../components/Banner';
import type {ButtonProps} from '../../../components/Button';
import {Screen} from '../../../components/Screen';
import {useFormatter} from '../../../context/LocaleContext';
import {useServices} from '../../../context/ServicesContext';
import {useToast} from '../../../context/ToastContext';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useCurrentTime} from '../../../hooks/useCurrentTime';
import {joinParts} from '../../../i18n/joinParts';
import type {CompletedRecheck} from '../../../services/chalk/chalkService';
import type {ChalkTimer} from '../../../services/chalk/chalkTimers';
import {ChalkHeader} from './ChalkHeader';
import {RecheckBanner} from './RecheckBanner';
import {useRearDialScroll} from './useRearDialScroll';
import {VehicleGoneSheet} from './VehicleGoneSheet';
import {WheelField} from './WheelField';

interface Props {
  timer: ChalkTimer;
  onIssueTicket(initialValues: Partial<TicketDraft>): void;
  onNewMark(initialValues: Partial<ChalkDraft>): void;
  onDone(): void;
}

export function RecheckForm({timer, onIssueTicket, onNewMark, onDone}: Props): ReactElement {
  const {t} = useTranslation();
  const {formatRecentTime} = useFormatter();
  const {capabilities, chalkService} = useServices();
  const showToast = useToast();
  const now = useCurrentTime(MINUTE_MS);
  const [frontPos, setFrontPos] = useState<number>();
  const [rearPos, setRearPos] = useState<number>();
  const [recheck, setRecheck] = useState<CompletedRecheck>();
  const [isGoneSheetOpen, setIsGoneSheetOpen] = useState(false);
  const scrollRef = useRearDialScroll(frontPos, rearPos);
  const {mark, vehicle} = timer;
  const positions = frontPos && rearPos ? {frontPos, rearPos} : null;

  function startNewMark(): void {
    onNewMark({...positions, locationText: mark.locationText ?? ''});
  }

  const [comparePositions, isComparing] = useAsyncAction(async () => {
    const completedRecheck = positions && (await chalkService.recheckVehicle(vehicle, positions));
    if (!completedRecheck) {
      showToast({tone: 'warning', text: t('chalk.markEnded')});
      startNewMark();
      return;
    }
    const isViolation = completedRecheck.result.kind === 'violation';
    capabilities.haptics.triggerHaptic(isViolation ? 'warning' : 'success');
    setRecheck(completedRecheck);
  });

  const [issueTicket] = useAsyncAction(async (violation: CompletedRecheck) =>
    onIssueTicket(await chalkService.getTicketValues(violation)),
  );

  function getActions(): ButtonProps[] {
    switch (recheck?.result.kind) {
      case undefined:
        return [
          {
            label: t('chalk.gone.action'),
            variant: 'secondary',
            onPress: () => setIsGoneSheetOpen(true),
          },
          {
            label: t('chalk.compare'),
            onPress: comparePositions,
            isDisabled: !positions,
            isLoading: isComparing,
          },
        ];
      case 'violation':
        return [
          {
            label: t('tickets.issueTicket'),
            variant: recheck.timer.ticketNumber ? 'secondary' : 'primary',
            onPress: () => issueTicket(recheck),
          },
        ];
      case 'withinLimit':
        return [{label: t('common.done'), onPress: onDone}];
      case 'moved':
        return [
          {label: t('common.done'), variant: 'secondary', onPress: onDone},
          {label: t('chalk.newMark'), onPress: startNewMark},
        ];
    }
  }

  return (
    // The key resets the scroll position, so that the result is in view on a small screen.
    <Screen
      key={recheck ? 'result' : 'entry'}
      header={<ChalkHeader vehicle={vehicle} />}
      scrollRef={scrollRef}
      actions={getActions()}>
      {recheck ? (
        <RecheckBanner recheck={recheck} />
      ) : (
        <Banner
          tone="accent"
          icon="tire"
          title={t('chalk.recheckHint')}
          message={joinParts([
            t('chalk.chalkedAt', {time: formatRecentTime(mark.markedAt, now)}),
            mark.locationText,
          ])}
        />
      )}
      <WheelField name="frontPos" value={frontPos} onChange={setFrontPos} recheck={recheck} />
      <WheelField name="rearPos" value={rearPos} onChange={setRearPos} recheck={recheck} />
      {isGoneSheetOpen && (
        <VehicleGoneSheet
          timer={timer}
          onCleared={onDone}
          onClose={() => setIsGoneSheetOpen(false)}
        />
      )}
    </Screen>
  );
}
