import {getReportStatus} from '@curbmark/domain/report';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {QueryView} from '../../components/QueryView';
import {ReportDetails} from '../../components/reports/ReportDetails';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {ConfirmSheet} from '../../components/sheets/ConfirmSheet';
import {SyncStatePill} from '../../components/SyncStatePill';
import {useServices} from '../../context/ServicesContext';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import type {ScreenProps} from '../../navigation/routes';
import {useGetReportQuery} from '../../redux/endpoints/reportEndpoints';

export function ReportDetailScreen({route}: ScreenProps<'ReportDetail'>): ReactElement {
  const {t} = useTranslation();
  const {reportService} = useServices();
  const {reportId} = route.params;
  const query = useGetReportQuery(reportId);
  const isBooted = query.data !== undefined && getReportStatus(query.data) === 'booted';
  const [isReleaseSheetOpen, setIsReleaseSheetOpen] = useState(false);

  const [releaseBoot, isReleasing] = useAsyncAction(async () => {
    await reportService.releaseBoot(reportId);
    setIsReleaseSheetOpen(false);
  });

  return (
    <Screen
      header={<ScreenHeader title={t('reports.title')} />}
      actions={[
        isBooted && {
          label: t('reports.release.action'),
          icon: 'lock-open-variant',
          variant: 'secondary',
          onPress: () => setIsReleaseSheetOpen(true),
        },
      ]}>
      <QueryView query={query}>
        {report => (
          <ReportDetails report={report}>
            <SyncStatePill syncState={report.syncState} />
          </ReportDetails>
        )}
      </QueryView>
      {isReleaseSheetOpen && (
        <ConfirmSheet
          title={t('reports.release.title')}
          message={t('reports.release.message')}
          confirmAction={{
            label: t('reports.release.confirm'),
            onPress: releaseBoot,
            isLoading: isReleasing,
          }}
          onClose={() => setIsReleaseSheetOpen(false)}
        />
      )}
    </Screen>
  );
}
