import {StackActions, useNavigation} from '@react-navigation/native';
import type {ReactElement, ReactNode} from 'react';
import {useFormState, type FieldValues, type UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Screen} from '../../../components/Screen';
import {ScreenHeader} from '../../../components/ScreenHeader';
import {DiscardChangesGuard} from '../../../components/sheets/DiscardChangesGuard';
import {useToast} from '../../../context/ToastContext';
import {useAppSelector} from '../../../hooks/useAppSelector';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {selectIsOnline} from '../../../redux/slices/syncSlice';
import {ConnectionBanner} from './ConnectionBanner';
import {DeleteButton, type Deletion} from './DeleteButton';

interface Props<Input extends FieldValues, Output> {
  title: string;
  /** From useSchemaForm. */
  form: UseFormReturn<Input, unknown, Output>;
  /** Must reject on failure, as a mutation's `unwrap()` does. */
  onSave(values: Output): Promise<unknown>;
  /** Omitted for a new record. */
  deletion?: Deletion;
  children: ReactNode;
}

/** A form for a server record. It closes after a successful save or deletion. */
export function FormScreen<Input extends FieldValues, Output>({
  title,
  form,
  onSave,
  deletion,
  children,
}: Props<Input, Output>): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const isOnline = useAppSelector(selectIsOnline);
  const {dirtyFields} = useFormState({control: form.control});

  async function closeAfterRequest(request: Promise<unknown>, toastText: string): Promise<void> {
    await request;
    showToast({tone: 'success', text: toastText});
    // The user can leave while the request is pending.
    if (navigation.isFocused()) {
      navigation.dispatch(StackActions.pop());
    }
  }

  const [saveForm, isSaving] = useAsyncAction(
    form.handleSubmit(
      values => closeAfterRequest(onSave(values), t('admin.saved')),
      () => showToast({tone: 'warning', text: t('admin.invalidForm')}),
    ),
  );

  return (
    <Screen
      header={<ScreenHeader title={title} />}
      actions={[
        {label: t('common.save'), onPress: saveForm, isLoading: isSaving, isDisabled: !isOnline},
      ]}>
      {!isOnline && <ConnectionBanner />}
      {children}
      {deletion && isOnline && (
        <DeleteButton
          {...deletion}
          onDelete={() => closeAfterRequest(deletion.onDelete(), t('admin.deleted'))}
        />
      )}
      <DiscardChangesGuard hasChanges={Object.keys(dirtyFields).length > 0} />
    </Screen>
  );
}
