import {combineSlices, configureStore, type Action, type Store} from '@reduxjs/toolkit';
import type {Services} from '../services/createServices';
import type {ReadonlyObservable} from '../services/observableValue';
import {localApi, serverApi} from './baseApis';
import {authSlice} from './slices/authSlice';
import {preferencesSlice} from './slices/preferencesSlice';
import {printerSlice} from './slices/printerSlice';
import {shiftSlice} from './slices/shiftSlice';
import {syncSlice} from './slices/syncSlice';

const rootReducer = combineSlices(
  authSlice,
  localApi,
  preferencesSlice,
  printerSlice,
  serverApi,
  shiftSlice,
  syncSlice,
);

export type RootState = ReturnType<typeof rootReducer>;

/** Services own the state; the slices mirror it for the screens. */
export function createStore(services: Services): Store<RootState> {
  const store = configureStore({
    reducer: rootReducer,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument: services},
        immutableCheck: false,
        serializableCheck: false,
      }).concat(localApi.middleware, serverApi.middleware),
  });

  function mirrorValue<Value>(
    observable: ReadonlyObservable<Value>,
    createAction: (value: Value) => Action,
  ): void {
    store.dispatch(createAction(observable.getValue()));
    observable.addListener(value => store.dispatch(createAction(value)));
  }

  const {onOffline, onOnline} = serverApi.internalActions;
  mirrorValue(services.networkType, networkType =>
    networkType === 'offline' ? onOffline() : onOnline(),
  );
  mirrorValue(services.networkType, syncSlice.actions.setNetworkType);
  mirrorValue(services.preferenceService.preferences, preferencesSlice.actions.setPreferences);
  mirrorValue(services.printerService.state, printerSlice.actions.setPrinterState);
  mirrorValue(services.printService.ticketJobs, printerSlice.actions.setTicketJobs);
  mirrorValue(services.referenceService.downloadState, syncSlice.actions.setDownloadState);
  mirrorValue(services.sessionStore.session, authSlice.actions.setSession);
  mirrorValue(services.shiftStore.latestShift, shiftSlice.actions.setLatestShift);
  mirrorValue(services.syncService.status, syncSlice.actions.setStatus);
  services.changes.addListener(topics => store.dispatch(localApi.util.invalidateTags(topics)));
  return store;
}
