import type {Vehicle} from '@curbmark/domain/plate';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {VerdictCard} from '../../../components/plateCheck/VerdictCard';
import {WarningBanner} from '../../../components/plateCheck/WarningBanner';
import {ConfirmSheet} from '../../../components/sheets/ConfirmSheet';
import {useAppSelector} from '../../../hooks/useAppSelector';
import {selectIsOnline} from '../../../redux/slices/syncSlice';
import type {PlateRecheck} from '../../../services/plateCheck/recheck';

export interface RecheckSheetProps {
  vehicle: Vehicle;
  recheck: PlateRecheck;
  onAnswer(shouldIssue: boolean): void;
}

export function RecheckSheet({vehicle, recheck, onAnswer}: RecheckSheetProps): ReactElement {
  const {t} = useTranslation();
  const cachedFreshness = useAppSelector(selectIsOnline) ? 'unconfirmed' : 'offline';
  const {status, assumedStateSession, evidence} = recheck;
  const checkedAt = new Date(evidence.checkedAt);
  const reason = assumedStateSession ? 'assumedState' : 'legal';

  return (
    <ConfirmSheet
      title={t(`patrol.recheck.${reason}.title`)}
      message={t(`patrol.recheck.${reason}.message`)}
      confirmAction={{
        label: t('patrol.recheck.issue'),
        variant: 'dangerSecondary',
        onPress: () => onAnswer(true),
      }}
      cancelLabel={t('patrol.recheck.cancel')}
      onClose={() => onAnswer(false)}>
      {assumedStateSession ? (
        <WarningBanner
          warning={{kind: 'assumedState', session: assumedStateSession}}
          plate={vehicle.plate}
          now={checkedAt}
        />
      ) : (
        <VerdictCard
          vehicle={vehicle}
          status={status}
          freshness={evidence.cachedAt ? cachedFreshness : 'live'}
          cachedAt={evidence.cachedAt ?? evidence.checkedAt}
          now={checkedAt}
        />
      )}
    </ConfirmSheet>
  );
}
