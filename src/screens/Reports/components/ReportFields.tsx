import {REPORT_ACTIONS, type ReportDraft, type reportDraftSchema} from '@curbmark/domain/report';
import type {ReactElement, ReactNode} from 'react';
import {useController, type Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {z} from 'zod';
import {ChipGroup} from '../../../components/fields/ChipGroup';
import {FormTextField} from '../../../components/fields/FormTextField';
import {LocationField} from '../../../components/fields/LocationField';
import {SegmentedField} from '../../../components/fields/SegmentedField';
import {VehicleFields} from '../../../components/fields/VehicleFields';
import type {GpsReading} from '../../../hooks/useCoordinates';
import {useListRecentTowCompaniesQuery} from '../../../redux/endpoints/reportEndpoints';

const ACTION_ICONS = {boot: 'lock', tow: 'tow-truck'} as const;

interface Props {
  control: Control<ReportDraft, unknown, z.output<typeof reportDraftSchema>>;
  gpsStatus: GpsReading['status'];
  /** Shown below the action. */
  children: ReactNode;
}

export function ReportFields({control, gpsStatus, children}: Props): ReactElement {
  const {t} = useTranslation();
  const {field: action} = useController({control, name: 'action'});
  const {field: towCompany} = useController({control, name: 'towCompany'});
  const {data: recentCompanies = []} = useListRecentTowCompaniesQuery();

  return (
    <>
      <VehicleFields control={control} />
      <SegmentedField
        label={t('reports.action')}
        options={REPORT_ACTIONS.map(value => ({
          value,
          label: t(`reports.actions.${value}`),
          icon: ACTION_ICONS[value],
        }))}
        value={action.value}
        onChange={action.onChange}
      />
      {children}
      <LocationField control={control} name="locationText" gpsStatus={gpsStatus} />
      <FormTextField
        control={control}
        name="towCompany"
        label={t('reports.towCompany')}
        placeholder={action.value === 'boot' ? t('common.optional') : undefined}
        autoCapitalize="words"
      />
      {recentCompanies.length > 0 && (
        <ChipGroup
          options={recentCompanies.map(name => ({value: name, label: name}))}
          selectedValues={[towCompany.value ?? '']}
          onPress={towCompany.onChange}
        />
      )}
      <FormTextField
        control={control}
        name="notes"
        label={t('common.notes')}
        placeholder={t('reports.notesPlaceholder')}
        multiline
      />
    </>
  );
}
