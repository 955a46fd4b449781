import {useEffect, useEffectEvent, useState} from 'react';
import {useServices} from '../context/ServicesContext';
import {useAsyncAction} from './useAsyncAction';
import {useForegroundEffect} from './useForegroundEffect';
import type {FormDraft} from './useFormDraft';

type PhotoPermission = 'camera' | 'storage';

interface Options {
  draft: FormDraft;
  photoIds?: string[];
  maxCount: number;
  onChange(photoIds: string[]): void;
}

export interface PhotoInput {
  photoIds: string[];
  maxCount: number;
  /** A photo is being taken or resized. Saving the form now would leave it out. */
  isBusy: boolean;
  deniedPermission: PhotoPermission | null;
  takePhoto(): void;
  pickPhotos(): void;
  removePhoto(photoId: string): void;
}

/** The state and the commands of a form's PhotoField. */
export function usePhotoInput({draft, photoIds = [], maxCount, onChange}: Options): PhotoInput {
  const {capabilities, photoService} = useServices();
  const {permissions} = capabilities;
  const [deniedPermission, setDeniedPermission] = useState<PhotoPermission | null>(null);

  const [addPhotos, isBusy] = useAsyncAction(
    async (requiredPermissions: PhotoPermission[], getPhotoIds: () => Promise<string[]>) => {
      for (const name of requiredPermissions) {
        if (!(await permissions.requestPermission(name))) {
          setDeniedPermission(name);
          return;
        }
      }
      setDeniedPermission(null);
      // An unchanged form has no draft yet, and the app is about to enter the background.
      await draft.saveDraft();
      onChange([...photoIds, ...(await getPhotoIds())]);
    },
  );

  const recoverPhoto = useEffectEvent(() =>
    addPhotos([], () => photoService.recoverPhoto(draft.id)),
  );
  useEffect(() => {
    if (draft.isRestored) {
      recoverPhoto();
    }
  }, [draft.isRestored]);

  useForegroundEffect(async () => {
    if (deniedPermission && (await permissions.hasPermission(deniedPermission))) {
      setDeniedPermission(null);
    }
  });

  return {
    photoIds,
    maxCount,
    isBusy,
    deniedPermission,
    takePhoto: () => addPhotos(['camera', 'storage'], () => photoService.takePhoto(draft.id)),
    pickPhotos: () =>
      addPhotos(['storage'], () => photoService.pickPhotos(maxCount - photoIds.length)),
    removePhoto: photoId => onChange(photoIds.filter(id => id !== photoId)),
  };
}
