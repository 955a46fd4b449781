import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../../components/AppText';
import {ListRow} from '../../../components/ListRow';
import {RowGroup} from '../../../components/RowGroup';
import {useSetupSteps} from './useSetupSteps';

const STEP_LINKS = {
  settings: {icon: 'office-building-cog', route: 'OperatorSettings'},
  zone: {icon: 'map-marker-radius', route: 'Zones'},
  violationCode: {icon: 'gavel', route: 'ViolationCodes'},
  staff: {icon: 'account-group', route: 'Staff'},
} as const;

export function SetupChecklist(): ReactElement | null {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const steps = useSetupSteps();
  if (!steps) {
    return null;
  }
  const doneCount = steps.filter(step => step.isDone).length;
  return (
    <RowGroup
      title={t('admin.setup.title')}
      action={
        <AppText variant="label" color="textMuted">
          {t('admin.setup.progress', {doneCount, stepCount: steps.length})}
        </AppText>
      }>
      {steps.map(({name, isDone}) => (
        <ListRow
          key={name}
          icon={isDone ? 'check-bold' : STEP_LINKS[name].icon}
          tone={isDone ? 'success' : 'accent'}
          title={t(`admin.setup.${name}.title`)}
          subtitle={isDone ? t('admin.setup.done') : t(`admin.setup.${name}.hint`)}
          onPress={() => navigation.navigate(STEP_LINKS[name].route)}
        />
      ))}
    </RowGroup>
  );
}
