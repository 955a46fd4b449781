import {useEffect, useEffectEvent, useState} from 'react';
import type {UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useServices} from '../context/ServicesContext';
import {useToast} from '../context/ToastContext';
import type {Draft, DraftKind, DraftValues} from '../database/drafts';
import {getFailureMessage} from '../i18n/getFailureMessage';
import {convertToFailure} from '../services/errors';
import {useCoordinates, type GpsReading} from './useCoordinates';

export interface FormDraft {
  id: string;
  isRestored: boolean;
  /** True once a draft may be stored. Leaving the form must then call `discardDraft`. */
  hasChanges: boolean;
  /** Stored with the draft, so that a restored form keeps the vehicle's position. */
  gps: GpsReading;
  saveDraft(): Promise<void>;
  discardDraft(): Promise<void>;
}

/**
 * Stores `form` after each change, because Android may end the process at any time.
 * `initialValues` has an `id` only when it comes from a stored draft.
 */
export function useFormDraft<Kind extends DraftKind>(
  kind: Kind,
  {getValues, subscribe}: Pick<UseFormReturn<DraftValues[Kind]>, 'getValues' | 'subscribe'>,
  initialValues: Partial<Draft['values']>,
): FormDraft {
  const {t} = useTranslation();
  const {draftService} = useServices();
  const showToast = useToast();
  const gps = useCoordinates(initialValues);
  const isRestored = initialValues.id !== undefined;
  const [hasChanges, setHasChanges] = useState(isRestored);
  const {id} = getValues();

  function showFailure(error: unknown): void {
    showToast({tone: 'danger', text: getFailureMessage(t, convertToFailure(error))});
  }

  function saveDraft(): Promise<void> {
    setHasChanges(true);
    const values = {...getValues(), ...gps.coordinates};
    return draftService.saveDraft({kind, values} as Draft).catch(showFailure);
  }

  const onValuesChange = useEffectEvent(saveDraft);
  useEffect(() => {
    // The form also notifies when a field mounts, which changes no value.
    let previousJson = JSON.stringify(getValues());
    return subscribe({
      formState: {values: true},
      callback({values}) {
        const json = JSON.stringify(values);
        if (json !== previousJson) {
          previousJson = json;
          onValuesChange();
        }
      },
    });
  }, [getValues, subscribe]);

  return {
    id,
    isRestored,
    hasChanges,
    gps,
    saveDraft,
    discardDraft: () => draftService.discardDraft(id).catch(showFailure),
  };
}
