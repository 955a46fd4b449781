import {useNavigation, useRoute} from '@react-navigation/native';
import isEmpty from 'lodash/isEmpty';
import isEqual from 'lodash/isEqual';
import omitBy from 'lodash/omitBy';
import takeWhile from 'lodash/takeWhile';
import {useEffect, useEffectEvent} from 'react';
import type {FieldPath, FieldPathValue, FieldValues, UseFormReturn} from 'react-hook-form';
import {useServices} from '../../context/ServicesContext';

/** Stores the edited fields of `form`, and applies them again when the navigator reopens its route. */
export function useFormRestoration<Input extends FieldValues, Output>(
  form: UseFormReturn<Input, unknown, Output>,
): void {
  const {openFormStore} = useServices();
  const navigation = useNavigation();
  const route = useRoute();
  const {subscribe} = form;

  const restoreValues = useEffectEvent(() => {
    const openForm = openFormStore.getOpenForm();
    if (openForm?.route.key !== route.key) {
      return;
    }
    for (const [name, value] of Object.entries(openForm.editedValues)) {
      form.setValue(name as FieldPath<Input>, value as FieldPathValue<Input, FieldPath<Input>>, {
        shouldDirty: true,
      });
    }
  });

  const storeValues = useEffectEvent((values: FieldValues) => {
    const {defaultValues} = form.formState;
    const editedValues = omitBy(values, (value, name) => isEqual(value, defaultValues?.[name]));
    if (isEmpty(editedValues)) {
      openFormStore.clearOpenForm();
      return;
    }
    const routes = navigation.getState()?.routes ?? [];
    const parentRoutes = takeWhile(routes.slice(1), ({key}) => key !== route.key);
    openFormStore.setOpenForm({parentRoutes, route, editedValues});
  });

  useEffect(() => {
    restoreValues();
    return subscribe({formState: {values: true}, callback: ({values}) => storeValues(values)});
  }, [subscribe]);
}
