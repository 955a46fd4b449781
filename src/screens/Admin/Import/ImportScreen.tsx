import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../../components/Banner';
import type {ButtonProps} from '../../../components/Button';
import {Screen} from '../../../components/Screen';
import {ScreenHeader} from '../../../components/ScreenHeader';
import {DiscardChangesGuard} from '../../../components/sheets/DiscardChangesGuard';
import {useAppSelector} from '../../../hooks/useAppSelector';
import type {ScreenProps} from '../../../navigation/routes';
import {selectIsOnline} from '../../../redux/slices/syncSlice';
import {ConnectionBanner} from '../components/ConnectionBanner';
import {ColumnsStep} from './components/ColumnsStep';
import {DoneStep} from './components/DoneStep';
import {FileCard} from './components/FileCard';
import {FileStep} from './components/FileStep';
import {ImportProgress} from './components/ImportProgress';
import {PreviewStep} from './components/PreviewStep';
import {hasChoices, useImportFlow} from './useImportFlow';

export function ImportScreen({navigation, route}: ScreenProps<'Import'>): ReactElement {
  const {t} = useTranslation();
  const {resource} = route.params;
  const isOnline = useAppSelector(selectIsOnline);
  const flow = useImportFlow(route.params);
  const {state, failureMessage, isBusy} = flow;
  const step = state?.step ?? 'file';
  const isUnfinished = state !== null && step !== 'done';

  function getPrimaryAction(): ButtonProps {
    const requestProps = {isLoading: isBusy, isDisabled: !isOnline};
    if (state?.step === 'done') {
      return {label: t('common.done'), onPress: navigation.goBack};
    }
    if (state?.step === 'columns') {
      const isDisabled = !isOnline || state.report.layout.columns.length === 0;
      return {
        ...requestProps,
        isDisabled,
        label: t('imports.showPreview'),
        onPress: flow.showPreview,
      };
    }
    if (state?.report.errorCount === 0) {
      const label = t('imports.importRows', {count: state.report.rowCount});
      return {...requestProps, label, onPress: flow.importRows};
    }
    const label = t('imports.chooseFile');
    return {...requestProps, label, icon: 'folder-open-outline', onPress: flow.pickFile};
  }

  return (
    // The key returns each step, and each failure, to the top of the page.
    <Screen
      key={`${step} ${failureMessage}`}
      header={<ScreenHeader title={t(`imports.titles.${resource}`)} />}
      actions={[
        state?.step === 'preview' &&
          hasChoices(state.report) && {
            label: t('imports.editColumns'),
            variant: 'secondary',
            isDisabled: isBusy,
            onPress: flow.showColumns,
          },
        getPrimaryAction(),
      ]}>
      <ImportProgress step={step} />
      {!isOnline && step !== 'done' && <ConnectionBanner />}
      {failureMessage !== null && (
        <Banner tone="danger" icon="alert-circle" title={failureMessage} />
      )}
      {isUnfinished && <FileCard state={state} onChange={flow.pickFile} />}
      {!state && <FileStep resource={resource} />}
      {state?.step === 'columns' && <ColumnsStep resource={resource} state={state} flow={flow} />}
      {state?.step === 'preview' && <PreviewStep resource={resource} report={state.report} />}
      {state?.step === 'done' && <DoneStep report={state.report} />}
      <DiscardChangesGuard hasChanges={isUnfinished && !isBusy} />
    </Screen>
  );
}
