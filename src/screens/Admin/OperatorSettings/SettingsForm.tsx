import {completeSettingsSchema, type Settings} from '@curbmark/domain/settings';
import pick from 'lodash/pick';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FieldRow} from '../../../components/fields/FieldRow';
import {FormTextField} from '../../../components/fields/FormTextField';
import {StateField} from '../../../components/fields/StateField';
import {useSchemaForm} from '../../../hooks/useSchemaForm';
import {useSaveSettingsMutation} from '../../../redux/endpoints/adminEndpoints';
import {FormScreen} from '../components/FormScreen';
import {SettingsSection} from './SettingsSection';
import {TicketPreviewSection} from './TicketPreviewSection';
import {TimeZoneField} from './TimeZoneField';

export function SettingsForm({settings}: {settings: Settings}): ReactElement {
  const {t} = useTranslation();
  const [saveSettings] = useSaveSettingsMutation();
  const form = useSchemaForm(completeSettingsSchema, {
    ...settings,
    timeZone: settings.timeZone ?? '',
    defaultState: settings.defaultState ?? '',
  });
  const {control} = form;
  // Sending only the edited fields keeps what another supervisor changed in the meantime.
  const editedFields = Object.keys(form.formState.dirtyFields);

  return (
    <FormScreen
      title={t('admin.settings.title')}
      form={form}
      onSave={values => saveSettings(pick(values, editedFields)).unwrap()}>
      <SettingsSection title={t('admin.settings.operator')}>
        <FormTextField
          control={control}
          name="operatorName"
          label={t('admin.settings.operatorName')}
          hint={t('admin.settings.operatorNameHint')}
          autoCapitalize="words"
        />
        <TimeZoneField control={control} />
        <FieldRow weights={[3, 2]}>
          <StateField
            control={control}
            name="defaultState"
            label={t('admin.settings.defaultState')}
          />
          <FormTextField
            control={control}
            name="currency"
            label={t('admin.settings.currency')}
            autoCapitalize="characters"
            autoCorrect={false}
            maxLength={3}
          />
        </FieldRow>
      </SettingsSection>
      <SettingsSection title={t('admin.settings.payment')}>
        <FormTextField
          control={control}
          name="paymentDueDays"
          isInteger
          label={t('admin.settings.paymentDueDays')}
        />
        <FormTextField
          control={control}
          name="paymentUrlTemplate"
          label={t('admin.settings.paymentUrl')}
          hint={t('admin.settings.paymentUrlHint')}
          placeholder={t('common.optional')}
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
        />
        <FormTextField
          control={control}
          name="noticeText"
          label={t('admin.settings.noticeText')}
          hint={t('admin.settings.noticeTextHint')}
          placeholder={t('common.optional')}
          multiline
        />
      </SettingsSection>
      <TicketPreviewSection control={control} />
      <SettingsSection
        title={t('admin.settings.retention')}
        note={t('admin.settings.retentionNote')}>
        <FormTextField
          control={control}
          name="plateReadRetentionDays"
          isInteger
          label={t('admin.settings.plateReadRetention')}
        />
        <FormTextField
          control={control}
          name="sessionRetentionDays"
          isInteger
          label={t('admin.settings.sessionRetention')}
        />
      </SettingsSection>
    </FormScreen>
  );
}
