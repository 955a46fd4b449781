import {getReportStatus} from '@curbmark/domain/report';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ListRow} from '../../../components/ListRow';
import {REPORT_APPEARANCES} from '../../../components/reports/reportAppearances';
import {useFormatter} from '../../../context/LocaleContext';
import type {MergedReport} from '../../../database/localReports';
import {joinParts} from '../../../i18n/joinParts';

export function VehicleReportRow({report, now}: {report: MergedReport; now: Date}): ReactElement {
  const {t} = useTranslation();
  const {formatRecentTime} = useFormatter();
  const navigation = useNavigation();
  const status = getReportStatus(report);
  return (
    <ListRow
      {...REPORT_APPEARANCES[status]}
      title={t(`reports.rowTitles.${status}`, {
        time: formatRecentTime(report.releasedAt ?? report.reportedAt, now),
      })}
      subtitle={joinParts([report.locationText, report.towCompany])}
      onPress={() => navigation.navigate('ReportDetail', {reportId: report.id})}
    />
  );
}
