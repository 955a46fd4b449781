import {BottomSheetModalProvider} from '@gorhom/bottom-sheet';
import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {FullScreenOverlayHost} from '../components/FullScreenOverlay';
import {useColors} from '../context/ThemeContext';
import {useAppSelector} from '../hooks/useAppSelector';
import type {RootState} from '../redux/createStore';
import {selectHasOpenShift} from '../redux/slices/shiftSlice';
import {PlateSearchScreen} from '../screens/Alerts/PlateSearchScreen';
import {SignInScreen} from '../screens/Auth/SignInScreen';
import {OffShiftMenuScreen} from '../screens/More/OffShiftMenuScreen';
import {PasskeysScreen} from '../screens/More/PasskeysScreen';
import {SettingsScreen} from '../screens/More/SettingsScreen';
import {SyncStatusScreen} from '../screens/More/SyncStatusScreen';
import {ChalkScreen} from '../screens/Patrol/Chalk/ChalkScreen';
import {ChalkTimersScreen} from '../screens/Patrol/ChalkTimers/ChalkTimersScreen';
import {PlateCameraScreen} from '../screens/Patrol/PlateCameraScreen';
import {PhotoViewerScreen} from '../screens/Photos/PhotoViewerScreen';
import {PrinterSetupScreen} from '../screens/Printer/PrinterSetupScreen';
import {ReportDetailScreen} from '../screens/Reports/ReportDetailScreen';
import {ReportScreen} from '../screens/Reports/ReportScreen';
import {ShiftStartScreen} from '../screens/Shift/ShiftStartScreen';
import {IssueTicketScreen} from '../screens/Tickets/IssueTicketScreen';
import {ScanRegistrationScreen} from '../screens/Tickets/ScanRegistrationScreen';
import {TicketDetailScreen} from '../screens/Tickets/TicketDetailScreen';
import {ADMIN_SCREENS} from './adminScreens';
import {HomeTabs} from './HomeTabs';
import {Stack} from './routes';
import {useOpenFormNavigation} from './useOpenFormNavigation';

function selectFirstRoute(state: RootState): 'SignIn' | 'ShiftStart' | 'Home' {
  const {session} = state.auth;
  if (!session) {
    return 'SignIn';
  }
  return session.officer.role === 'attendant' || selectHasOpenShift(state) ? 'Home' : 'ShiftStart';
}

export function RootNavigator(): ReactElement {
  const colors = useColors();
  const firstRoute = useAppSelector(selectFirstRoute);
  const openFormProps = useOpenFormNavigation(firstRoute);
  return (
    // The key unmounts every screen at once when the session or the shift that they need ends.
    <NavigationContainer
      key={firstRoute}
      {...openFormProps}
      theme={{...DefaultTheme, colors: {...DefaultTheme.colors, ...colors}}}>
      <BottomSheetModalProvider>
        <Stack.Navigator
          initialRouteName={firstRoute}
          screenOptions={{headerShown: false, cardStyle: styles.card}}>
          <Stack.Screen name="Chalk" component={ChalkScreen} />
          <Stack.Screen name="ChalkTimers" component={ChalkTimersScreen} />
          <Stack.Screen name="Home" component={HomeTabs} />
          <Stack.Screen name="IssueTicket" component={IssueTicketScreen} />
          <Stack.Screen name="OffShiftMenu" component={OffShiftMenuScreen} />
          <Stack.Screen name="Passkeys" component={PasskeysScreen} />
          <Stack.Screen name="PhotoViewer" component={PhotoViewerScreen} />
          <Stack.Screen name="PlateCamera" component={PlateCameraScreen} />
          <Stack.Screen name="PlateSearch" component={PlateSearchScreen} />
          <Stack.Screen name="PrinterSetup" component={PrinterSetupScreen} />
          <Stack.Screen name="Report" component={ReportScreen} />
          <Stack.Screen name="ReportDetail" component={ReportDetailScreen} />
          <Stack.Screen name="ScanRegistration" component={ScanRegistrationScreen} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen name="ShiftStart" component={ShiftStartScreen} />
          <Stack.Screen name="SignIn" component={SignInScreen} />
          <Stack.Screen name="SyncStatus" component={SyncStatusScreen} />
          <Stack.Screen name="TicketDetail" component={TicketDetailScreen} />
          {ADMIN_SCREENS}
        </Stack.Navigator>
        <FullScreenOverlayHost />
      </BottomSheetModalProvider>
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({
  card: {flex: 1},
});
