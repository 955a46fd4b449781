import {getReportStatus, REPORT_STATUSES, type ReportStatus} from '@curbmark/domain/report';
import {MINUTE_MS} from '@curbmark/domain/time';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../../components/EmptyState';
import {ChipGroup} from '../../../components/fields/ChipGroup';
import {ListRow} from '../../../components/ListRow';
import {PlateText} from '../../../components/PlateText';
import {REPORT_APPEARANCES} from '../../../components/reports/reportAppearances';
import {StatusPill} from '../../../components/StatusPill';
import {useFormatter} from '../../../context/LocaleContext';
import {useCurrentTime} from '../../../hooks/useCurrentTime';
import {useSearchInput} from '../../../hooks/useSearchInput';
import {joinParts} from '../../../i18n/joinParts';
import type {ScreenProps} from '../../../navigation/routes';
import {useSearchReportsInfiniteQuery} from '../../../redux/endpoints/reviewEndpoints';
import {PagedListScreen} from '../components/PagedListScreen';
import {useRefetchOnDownload} from '../useRefetchOnDownload';

function ReportStatusPill({status}: {status: ReportStatus}): ReactElement {
  const {t} = useTranslation();
  return <StatusPill {...REPORT_APPEARANCES[status]} label={t(`reports.statuses.${status}`)} />;
}

export function ReportSearchScreen({navigation}: ScreenProps<'ReportSearch'>): ReactElement {
  const {t} = useTranslation();
  const {formatRecentTime} = useFormatter();
  const now = useCurrentTime(MINUTE_MS);
  const search = useSearchInput();
  const [status, setStatus] = useState<ReportStatus>();
  const query = useSearchReportsInfiniteQuery({search: search.debouncedText, status});
  useRefetchOnDownload('reports', query);
  return (
    <PagedListScreen
      title={t('review.reports.title')}
      search={{...search, placeholder: t('common.plate')}}
      query={query}
      renderRow={report => (
        <ListRow
          title={<PlateText plate={report.plate} state={report.state} />}
          subtitle={joinParts(
            [formatRecentTime(report.reportedAt, now), report.locationText],
            '\n',
          )}
          trailing={<ReportStatusPill status={getReportStatus(report)} />}
          onPress={() => navigation.navigate('ReportReview', {report})}
        />
      )}
      emptyState={
        <EmptyState
          icon="tow-truck"
          title={t('review.reports.emptyTitle')}
          message={t(status ? 'review.reports.noMatchesMessage' : 'review.reports.emptyMessage')}
          action={status && {label: t('review.filters.clear'), onPress: () => setStatus(undefined)}}
        />
      }
      listHeader={
        <ChipGroup
          options={REPORT_STATUSES.map(value => ({value, label: t(`reports.statuses.${value}`)}))}
          selectedValues={status ? [status] : []}
          onPress={value => setStatus(value === status ? undefined : value)}
        />
      }
    />
  );
}
