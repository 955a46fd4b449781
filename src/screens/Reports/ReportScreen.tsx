import {vehicleSchema} from '@curbmark/domain/plate';
import {MAX_REPORT_PHOTOS, reportDraftSchema, type ReportDraft} from '@curbmark/domain/report';
import {skipToken} from '@reduxjs/toolkit/query';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {PhotoField} from '../../components/photos/PhotoField';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {ConfirmSheet} from '../../components/sheets/ConfirmSheet';
import {DiscardChangesGuard} from '../../components/sheets/DiscardChangesGuard';
import {useServices} from '../../context/ServicesContext';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useFormDraft} from '../../hooks/useFormDraft';
import {usePhotoInput} from '../../hooks/usePhotoInput';
import {useSchemaForm} from '../../hooks/useSchemaForm';
import type {ScreenProps} from '../../navigation/routes';
import {useCheckBootQuery} from '../../redux/endpoints/reportEndpoints';
import {generateId} from '../../services/generateId';
import {BootCheckBanner} from './components/BootCheckBanner';
import {ReportFields} from './components/ReportFields';

export function ReportScreen({navigation, route}: ScreenProps<'Report'>): ReactElement {
  const {t} = useTranslation();
  const {capabilities, reportService} = useServices();
  const {initialValues} = route.params;
  // The form has one ID for its lifetime, so saving it twice makes one report.
  const [defaultValues] = useState(() => ({id: generateId(), locationText: '', ...initialValues}));
  const form = useSchemaForm(reportDraftSchema, defaultValues);
  const draft = useFormDraft('report', form, initialValues);
  const {action, plate, state, photoIds} = form.watch();
  const {data: vehicle} = vehicleSchema.safeParse({plate, state});
  const photoInput = usePhotoInput({
    draft,
    photoIds,
    maxCount: MAX_REPORT_PHOTOS,
    onChange: newPhotoIds => form.setValue('photoIds', newPhotoIds),
  });
  const needsBootCheck = action === 'boot' && vehicle !== undefined;
  const bootCheck = useCheckBootQuery(needsBootCheck ? vehicle : skipToken);
  const [unconfirmedBoot, setUnconfirmedBoot] = useState<ReportDraft | null>(null);

  const [submitReport, isSubmitting] = useAsyncAction(async (values: ReportDraft) => {
    setUnconfirmedBoot(null);
    await reportService.submitReport({...values, ...draft.gps.coordinates});
    capabilities.haptics.triggerHaptic('success');
    navigation.replace('ReportDetail', {reportId: draft.id});
  });

  const [saveReport, isChecking] = useAsyncAction(
    form.handleSubmit(async values => {
      const check = needsBootCheck ? await bootCheck.refetch().unwrap() : null;
      if (!navigation.isFocused()) {
        // The officer discarded the form during the request.
        return;
      }
      if (check && (!check.isLive || check.eligibility !== 'eligible')) {
        setUnconfirmedBoot(values);
      } else {
        await submitReport(values);
      }
    }),
  );

  return (
    <Screen
      header={<ScreenHeader title={t('reports.title')} />}
      actions={[
        {
          label: t('common.save'),
          onPress: saveReport,
          isLoading: isChecking || isSubmitting,
          isDisabled: photoInput.isBusy,
        },
      ]}>
      <ReportFields control={form.control} gpsStatus={draft.gps.status}>
        {needsBootCheck && <BootCheckBanner check={bootCheck.currentData} />}
      </ReportFields>
      <PhotoField input={photoInput} isDisabled={isChecking || isSubmitting} />
      <DiscardChangesGuard hasChanges={draft.hasChanges} onDiscard={draft.discardDraft} />
      {unconfirmedBoot && (
        <ConfirmSheet
          title={t('reports.confirmBoot.title')}
          message={t('reports.confirmBoot.message')}
          confirmAction={{
            label: t('reports.confirmBoot.confirm'),
            variant: 'danger',
            onPress: () => submitReport(unconfirmedBoot),
          }}
          onClose={() => setUnconfirmedBoot(null)}>
          <BootCheckBanner check={bootCheck.currentData} />
        </ConfirmSheet>
      )}
    </Screen>
  );
}
