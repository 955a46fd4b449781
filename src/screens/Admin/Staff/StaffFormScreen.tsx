import {officerInputSchema, ROLES} from '@curbmark/domain/officer';
import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Field} from '../../../components/fields/Field';
import {FieldRow} from '../../../components/fields/FieldRow';
import {FormTextField} from '../../../components/fields/FormTextField';
import {ListRow} from '../../../components/ListRow';
import {RowGroup} from '../../../components/RowGroup';
import {useRecordId} from '../../../hooks/useRecordId';
import {useSchemaForm} from '../../../hooks/useSchemaForm';
import type {ScreenProps} from '../../../navigation/routes';
import {useSaveOfficerMutation} from '../../../redux/endpoints/staffEndpoints';
import {FormScreen} from '../components/FormScreen';
import {FormSwitchField} from '../components/FormSwitchField';
import {ROLE_ICONS} from './components/roleIcons';

const NEW_OFFICER = {name: '', badgeNo: '', email: '', role: 'officer', active: true} as const;

export function StaffFormScreen({route}: ScreenProps<'StaffForm'>): ReactElement {
  const {t} = useTranslation();
  const {officer} = route.params;
  const id = useRecordId(officer);
  const form = useSchemaForm(officerInputSchema, officer ?? NEW_OFFICER);
  const {control} = form;
  const {field: roleField} = useController({control, name: 'role'});
  const [saveOfficer] = useSaveOfficerMutation();

  return (
    <FormScreen
      title={officer ? t('staff.editTitle') : t('staff.newTitle')}
      form={form}
      uniqueField="email"
      onSave={values => saveOfficer({...values, id}).unwrap()}>
      <FieldRow weights={[2, 1]}>
        <FormTextField
          control={control}
          name="name"
          label={t('staff.name')}
          autoCapitalize="words"
        />
        <FormTextField
          control={control}
          name="badgeNo"
          label={t('staff.badgeNo')}
          autoCapitalize="characters"
        />
      </FieldRow>
      <FormTextField
        control={control}
        name="email"
        label={t('common.email')}
        hint={t('staff.emailHint')}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <Field label={t('staff.role')} hint={officer && t('staff.roleHint')}>
        <RowGroup>
          {ROLES.map(role => (
            <ListRow
              key={role}
              icon={ROLE_ICONS[role]}
              title={t(`staff.roles.${role}.name`)}
              subtitle={t(`staff.roles.${role}.description`)}
              isSelected={role === roleField.value}
              onPress={() => roleField.onChange(role)}
            />
          ))}
        </RowGroup>
      </Field>
      {officer && (
        <FormSwitchField
          control={control}
          name="active"
          label={t('staff.active')}
          hint={t('staff.activeHint')}
        />
      )}
    </FormScreen>
  );
}
