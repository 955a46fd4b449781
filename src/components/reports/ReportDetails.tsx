import {getReportStatus, type TowBootReport} from '@curbmark/domain/report';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormatter} from '../../context/LocaleContext';
import {formatCoordinates} from '../../i18n/formatCoordinates';
import {AppText} from '../AppText';
import {Card} from '../Card';
import {IconTile} from '../IconTile';
import {ListRow} from '../ListRow';
import {PhotoStrip} from '../photos/PhotoStrip';
import {PlateBadge} from '../PlateBadge';
import {Row} from '../Row';
import {RowGroup} from '../RowGroup';
import {REPORT_APPEARANCES} from './reportAppearances';

interface Props {
  report: TowBootReport;
  /** Shown below the status. */
  children: ReactNode;
}

export function ReportDetails({report, children}: Props): ReactElement {
  const {t} = useTranslation();
  const {formatDateTime} = useFormatter();
  const {locationText, notes, photoId, releasedAt, towCompany} = report;
  const status = getReportStatus(report);

  return (
    <>
      <Card>
        <Row isSpread isWrapping>
          <Row>
            <IconTile {...REPORT_APPEARANCES[status]} />
            <AppText variant="title">{t(`reports.statuses.${status}`)}</AppText>
          </Row>
          <PlateBadge plate={report.plate} state={report.state} />
        </Row>
        <Row isWrapping>{children}</Row>
      </Card>
      <RowGroup>
        <ListRow
          icon="clock-outline"
          title={formatDateTime(report.reportedAt)}
          subtitle={t(`reports.reported.${report.action}`)}
        />
        {releasedAt ? (
          <ListRow
            icon="lock-open-variant"
            title={formatDateTime(releasedAt)}
            subtitle={t('reports.releaseRecorded')}
          />
        ) : null}
        {locationText ? (
          <ListRow icon="map-marker" title={locationText} subtitle={formatCoordinates(report)} />
        ) : null}
        {towCompany ? (
          <ListRow icon="tow-truck" title={towCompany} subtitle={t('reports.towCompany')} />
        ) : null}
        {notes ? <ListRow icon="note-text" title={t('common.notes')} subtitle={notes} /> : null}
      </RowGroup>
      <PhotoStrip photoIds={photoId ? [photoId] : []} />
    </>
  );
}
