import type {ReactElement} from 'react';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';
import type {DeviceCapabilities} from './capabilities/DeviceCapabilities';
import {ErrorBoundary} from './components/ErrorBoundary';
import {LocaleProvider} from './context/LocaleContext';
import {ServicesContext, useServices} from './context/ServicesContext';
import {ThemeProvider} from './context/ThemeContext';
import {ToastProvider} from './context/ToastContext';
import {useAppSelector} from './hooks/useAppSelector';
import {useForegroundEffect} from './hooks/useForegroundEffect';
import {useStartup} from './hooks/useStartup';
import {resolveLanguage} from './i18n/createI18n';
import {RootNavigator} from './navigation/RootNavigator';
import {selectSettings} from './redux/slices/syncSlice';
import {RecoveryScreen} from './screens/Startup/RecoveryScreen';
import {SplashScreen} from './screens/Startup/SplashScreen';

function StartedApp(): ReactElement {
  const {capabilities, openFormStore, printerService, syncService} = useServices();
  const {theme, language} = useAppSelector(state => state.preferences);
  const settings = useAppSelector(selectSettings);
  useForegroundEffect(syncService.resumeSync);
  useForegroundEffect(printerService.refreshStatus);

  return (
    <ThemeProvider theme={theme}>
      <LocaleProvider
        language={resolveLanguage(language, capabilities.deviceInfo.languageCode)}
        settings={settings}>
        <ErrorBoundary
          // Reopening a form that caused the error would repeat it.
          onError={openFormStore.clearOpenForm}
          renderFallback={resetError => <RecoveryScreen onRetry={resetError} />}>
          <ToastProvider>
            <RootNavigator />
          </ToastProvider>
        </ErrorBoundary>
      </LocaleProvider>
    </ThemeProvider>
  );
}

export function App({capabilities}: {capabilities: DeviceCapabilities}): ReactElement {
  const startup = useStartup(capabilities);
  const {languageCode, windowMetrics} = capabilities.deviceInfo;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={windowMetrics}>
        {startup.status === 'loading' && <SplashScreen />}
        {startup.status === 'failed' && (
          <ThemeProvider theme="system">
            <LocaleProvider language={resolveLanguage('system', languageCode)} settings={null}>
              <RecoveryScreen failure={startup.failure} onRetry={startup.retryStartup} />
            </LocaleProvider>
          </ThemeProvider>
        )}
        {startup.status === 'ready' && (
          <ServicesContext value={startup.services}>
            <Provider store={startup.store}>
              <StartedApp />
            </Provider>
          </ServicesContext>
        )}
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
