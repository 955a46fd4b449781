import {StackActions, useNavigation} from '@react-navigation/native';
import type {ReactElement, ReactNode} from 'react';
import {useFormState, type FieldPath, type FieldValues, type UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Screen} from '../../../components/Screen';
import {ScreenHeader} from '../../../components/ScreenHeader';
import {DiscardChangesGuard} from '../../../components/sheets/DiscardChangesGuard';
import {useToast} from '../../../context/ToastContext';
import {useAppSelector} from '../../../hooks/useAppSelector';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {getFailureMessage} from '../../../i18n/getFailureMessage';
import {selectIsOnline} from '../../../redux/slices/syncSlice';
import {convertToFailure} from '../../../services/errors';
import {useFormRestoration} from '../useFormRestoration';
import {ConnectionBanner} from './ConnectionBanner';
import {DeleteButton, type Deletion} from './DeleteButton';

const DUPLICATE_ERROR_CODES = ['duplicateCode', 'duplicateName', 'duplicateVehicle', 'emailInUse'];

interface Props<Input extends FieldValues, Output> {
  title: string;
  /** From useSchemaForm. */
  form: UseFormReturn<Input, unknown, Output>;
  /** Must reject on failure, as a mutation's `unwrap()` does. */
  onSave(values: Output): Promise<unknown>;
  /** The field that shows the server's refusal of a duplicate. */
  uniqueField?: FieldPath<Input>;
  /** Replaces "Save". */
  saveLabel?: string;
  /** Replaces "Saved." in the toast. */
  getSavedText?(values: Output): string;
  /** Omitted for a new record. */
  deletion?: Deletion;
  children: ReactNode;
}

/** A form for a server record. It closes after a successful save or deletion. */
export function FormScreen<Input extends FieldValues, Output>({
  title,
  form,
  onSave,
  uniqueField,
  saveLabel,
  getSavedText,
  deletion,
  children,
}: Props<Input, Output>): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const isOnline = useAppSelector(selectIsOnline);
  const {dirtyFields} = useFormState({control: form.control});
  useFormRestoration(form);

  async function closeAfterRequest(request: Promise<unknown>, toastText: string): Promise<void> {
    await request;
    showToast({tone: 'success', text: toastText});
    // The user can leave while the request is pending.
    if (navigation.isFocused()) {
      navigation.dispatch(StackActions.pop());
    }
  }

  async function saveValues(values: Output): Promise<void> {
    try {
      await closeAfterRequest(onSave(values), getSavedText?.(values) ?? t('admin.saved'));
    } catch (error) {
      const failure = convertToFailure(error);
      if (!uniqueField || !DUPLICATE_ERROR_CODES.includes(failure.code)) {
        throw error;
      }
      form.setError(uniqueField, {message: getFailureMessage(t, failure)}, {shouldFocus: true});
    }
  }

  const [saveForm, isSaving] = useAsyncAction(
    form.handleSubmit(saveValues, () => showToast({tone: 'warning', text: t('admin.invalidForm')})),
  );

  return (
    <Screen
      header={<ScreenHeader title={title} />}
      actions={[
        {
          label: saveLabel ?? t('common.save'),
          onPress: saveForm,
          isLoading: isSaving,
          isDisabled: !isOnline,
        },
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
