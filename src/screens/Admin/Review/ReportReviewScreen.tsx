import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../../components/AppText';
import {ReportDetails} from '../../../components/reports/ReportDetails';
import {Screen} from '../../../components/Screen';
import {ScreenHeader} from '../../../components/ScreenHeader';
import type {ScreenProps} from '../../../navigation/routes';

export function ReportReviewScreen({route}: ScreenProps<'ReportReview'>): ReactElement {
  const {t} = useTranslation();
  const {report} = route.params;
  return (
    <Screen header={<ScreenHeader title={t('reports.title')} />}>
      <ReportDetails report={report}>
        <AppText variant="caption" color="textMuted">
          {t('common.officerWithBadge', {name: report.officerName, badgeNo: report.badgeNo})}
        </AppText>
      </ReportDetails>
    </Screen>
  );
}
