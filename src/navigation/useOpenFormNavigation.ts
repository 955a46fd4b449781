import type {NavigationContainerProps} from '@react-navigation/native';
import {useServices} from '../context/ServicesContext';

/** Returns the container's props that reopen an interrupted Admin form, and forget a closed one. */
export function useOpenFormNavigation(
  firstRouteName: string,
): Pick<NavigationContainerProps, 'initialState' | 'onStateChange'> {
  const {openFormStore} = useServices();
  const openForm = openFormStore.getOpenForm();
  return {
    initialState: openForm
      ? {routes: [{name: firstRouteName}, ...openForm.parentRoutes, openForm.route]}
      : undefined,
    onStateChange(state) {
      const formKey = openFormStore.getOpenForm()?.route.key;
      if (formKey && state?.routes.every(({key}) => key !== formKey)) {
        openFormStore.clearOpenForm();
      }
    },
  };
}
