import type {StaleFeed} from '@curbmark/domain/parkingSession';
import type {PlateWarning} from '@curbmark/domain/plateWarnings';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormatter} from '../../context/LocaleContext';
import {joinParts} from '../../i18n/joinParts';
import {Banner} from '../Banner';
import type {IconName} from '../Icon';
import {PlateDifference} from './PlateDifference';
import {usePlateCheckText} from './usePlateCheckText';

const WARNING_ICONS: Record<PlateWarning['kind'], IconName> = {
  assumedState: 'help-circle',
  gracePeriod: 'timer-sand',
  otherZone: 'map-marker-alert',
  similarPlate: 'help-circle',
  staleFeed: 'cloud-alert',
  ticketedToday: 'receipt-text-check',
  unmappedSpace: 'map-marker-question',
  unmappedZone: 'map-marker-question',
};

interface Props {
  warning: PlateWarning;
  /** The plate that was checked. */
  plate: string;
  now: Date;
}

export function WarningBanner({warning, plate, now}: Props): ReactElement {
  const {t} = useTranslation();
  const {formatRecentTime} = useFormatter();
  const {describeActiveSession, describeSessionZone} = usePlateCheckText(now);

  function describeStaleFeed({name, lastActiveAt}: StaleFeed): string {
    return t('patrol.warnings.staleFeed.message', {
      name,
      time: formatRecentTime(lastActiveAt, now),
    });
  }

  function renderMessage(): ReactNode {
    switch (warning.kind) {
      case 'gracePeriod':
        return t('patrol.warnings.gracePeriod.message', {
          time: formatRecentTime(warning.graceEndAt, now),
        });
      case 'staleFeed':
        return warning.feeds.map(describeStaleFeed).join('\n');
      case 'ticketedToday': {
        const {violationCode, issuedAt, locationText} = warning.ticket;
        return joinParts([violationCode, formatRecentTime(issuedAt, now), locationText]);
      }
      case 'similarPlate':
        return (
          <>
            <PlateDifference plate={warning.session.plate ?? ''} comparedPlate={plate} />{' '}
            {t('patrol.warnings.similarPlate.message', {
              session: joinParts([warning.session.state, describeActiveSession(warning.session)]),
            })}
          </>
        );
      default:
        return t(`patrol.warnings.${warning.kind}.message`, {
          session: describeActiveSession(warning.session),
          zone: describeSessionZone(warning.session),
        });
    }
  }

  return (
    <Banner
      tone="warning"
      icon={WARNING_ICONS[warning.kind]}
      title={t(`patrol.warnings.${warning.kind}.title`)}
      message={renderMessage()}
    />
  );
}
