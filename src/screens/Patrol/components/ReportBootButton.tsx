import type {ScofflawEntry} from '@curbmark/domain/reference';
import {evaluateBootEligibility} from '@curbmark/domain/report';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {useListVehicleReportsQuery} from '../../../redux/endpoints/reportEndpoints';

/** Renders nothing unless the vehicle is eligible for a boot and has none on it. */
export function ReportBootButton({entry}: {entry: ScofflawEntry}): ReactElement | null {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const vehicle = {plate: entry.plate, state: entry.state};
  const {currentData: reports} = useListVehicleReportsQuery(vehicle);

  if (!reports || evaluateBootEligibility(entry, reports) !== 'eligible') {
    return null;
  }
  return (
    <Button
      variant="secondary"
      icon="lock"
      label={t('reports.reportBoot')}
      onPress={() => navigation.navigate('Report', {initialValues: {...vehicle, action: 'boot'}})}
    />
  );
}
