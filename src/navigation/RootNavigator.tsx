import {BottomSheetModalProvider} from '@gorhom/bottom-sheet';
import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {FullScreenOverlayHost} from '../components/FullScreenOverlay';
import {useColors} from '../context/ThemeContext';
import {useAppSelector} from '../hooks/useAppSelector';
import type {RootState} from '../redux/createStore';
import {selectHasOpenShift} from '../redux/slices/shiftSlice';
import {ApiKeyFormScreen} from '../screens/Admin/Connect/ApiKeyFormScreen';
import {ApiKeySecretScreen} from '../screens/Admin/Connect/ApiKeySecretScreen';
import {ConnectScreen} from '../screens/Admin/Connect/ConnectScreen';
import {ImportScreen} from '../screens/Admin/Import/ImportScreen';
import {OperatorSettingsScreen} from '../screens/Admin/OperatorSettings/OperatorSettingsScreen';
import {PermitFormScreen} from '../screens/Admin/Permits/PermitFormScreen';
import {PermitsScreen} from '../screens/Admin/Permits/PermitsScreen';
import {PaymentFormScreen} from '../screens/Admin/Review/PaymentFormScreen';
import {ReportReviewScreen} from '../screens/Admin/Review/ReportReviewScreen';
import {ReportSearchScreen} from '../screens/Admin/Review/ReportSearchScreen';
import {ReviewScreen} from '../screens/Admin/Review/ReviewScreen';
import {TicketReviewScreen} from '../screens/Admin/Review/TicketReviewScreen';
import {TicketSearchScreen} from '../screens/Admin/Review/TicketSearchScreen';
import {TicketStatisticsScreen} from '../screens/Admin/Review/TicketStatisticsScreen';
import {ScofflawFormScreen} from '../screens/Admin/Scofflaws/ScofflawFormScreen';
import {ScofflawsScreen} from '../screens/Admin/Scofflaws/ScofflawsScreen';
import {StaffFormScreen} from '../screens/Admin/Staff/StaffFormScreen';
import {StaffScreen} from '../screens/Admin/Staff/StaffScreen';
import {ViolationCodeFormScreen} from '../screens/Admin/ViolationCodes/ViolationCodeFormScreen';
import {ViolationCodesScreen} from '../screens/Admin/ViolationCodes/ViolationCodesScreen';
import {ZoneFormScreen} from '../screens/Admin/Zones/ZoneFormScreen';
import {ZonesScreen} from '../screens/Admin/Zones/ZonesScreen';
import {PlateSearchScreen} from '../screens/Alerts/PlateSearchScreen';
import {SignInScreen} from '../screens/Auth/SignInScreen';
import {OffShiftMenuScreen} from '../screens/More/OffShiftMenuScreen';
import {PasskeysScreen} from '../screens/More/PasskeysScreen';
import {SettingsScreen} from '../screens/More/SettingsScreen';
import {SyncStatusScreen} from '../screens/More/SyncStatusScreen';
import {ChalkScreen} from '../screens/Patrol/Chalk/ChalkScreen';
import {ChalkTimersScreen} from '../screens/Patrol/ChalkTimers/ChalkTimersScreen';
import {PhotoViewerScreen} from '../screens/Photos/PhotoViewerScreen';
import {PrinterSetupScreen} from '../screens/Printer/PrinterSetupScreen';
import {ReportDetailScreen} from '../screens/Reports/ReportDetailScreen';
import {ReportScreen} from '../screens/Reports/ReportScreen';
import {ShiftStartScreen} from '../screens/Shift/ShiftStartScreen';
import {IssueTicketScreen} from '../screens/Tickets/IssueTicketScreen';
import {TicketDetailScreen} from '../screens/Tickets/TicketDetailScreen';
import {HomeTabs} from './HomeTabs';
import {Stack} from './routes';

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
  return (
    // The key unmounts every screen at once when the session or the shift that they need ends.
    <NavigationContainer
      key={firstRoute}
      theme={{...DefaultTheme, colors: {...DefaultTheme.colors, ...colors}}}>
      <BottomSheetModalProvider>
        <Stack.Navigator
          initialRouteName={firstRoute}
          screenOptions={{headerShown: false, cardStyle: styles.card}}>
          <Stack.Screen name="ApiKeyForm" component={ApiKeyFormScreen} />
          <Stack.Screen name="ApiKeySecret" component={ApiKeySecretScreen} />
          <Stack.Screen name="Chalk" component={ChalkScreen} />
          <Stack.Screen name="ChalkTimers" component={ChalkTimersScreen} />
          <Stack.Screen name="Connect" component={ConnectScreen} />
          <Stack.Screen name="Home" component={HomeTabs} />
          <Stack.Screen name="Import" component={ImportScreen} />
          <Stack.Screen name="IssueTicket" component={IssueTicketScreen} />
          <Stack.Screen name="OffShiftMenu" component={OffShiftMenuScreen} />
          <Stack.Screen name="OperatorSettings" component={OperatorSettingsScreen} />
          <Stack.Screen name="Passkeys" component={PasskeysScreen} />
          <Stack.Screen name="PaymentForm" component={PaymentFormScreen} />
          <Stack.Screen name="PermitForm" component={PermitFormScreen} />
          <Stack.Screen name="Permits" component={PermitsScreen} />
          <Stack.Screen name="PhotoViewer" component={PhotoViewerScreen} />
          <Stack.Screen name="PlateSearch" component={PlateSearchScreen} />
          <Stack.Screen name="PrinterSetup" component={PrinterSetupScreen} />
          <Stack.Screen name="Report" component={ReportScreen} />
          <Stack.Screen name="ReportDetail" component={ReportDetailScreen} />
          <Stack.Screen name="ReportReview" component={ReportReviewScreen} />
          <Stack.Screen name="ReportSearch" component={ReportSearchScreen} />
          <Stack.Screen name="Review" component={ReviewScreen} />
          <Stack.Screen name="ScofflawForm" component={ScofflawFormScreen} />
          <Stack.Screen name="Scofflaws" component={ScofflawsScreen} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen name="ShiftStart" component={ShiftStartScreen} />
          <Stack.Screen name="SignIn" component={SignInScreen} />
          <Stack.Screen name="Staff" component={StaffScreen} />
          <Stack.Screen name="StaffForm" component={StaffFormScreen} />
          <Stack.Screen name="SyncStatus" component={SyncStatusScreen} />
          <Stack.Screen name="TicketDetail" component={TicketDetailScreen} />
          <Stack.Screen name="TicketReview" component={TicketReviewScreen} />
          <Stack.Screen name="TicketSearch" component={TicketSearchScreen} />
          <Stack.Screen name="TicketStatistics" component={TicketStatisticsScreen} />
          <Stack.Screen name="ViolationCodeForm" component={ViolationCodeFormScreen} />
          <Stack.Screen name="ViolationCodes" component={ViolationCodesScreen} />
          <Stack.Screen name="ZoneForm" component={ZoneFormScreen} />
          <Stack.Screen name="Zones" component={ZonesScreen} />
        </Stack.Navigator>
        <FullScreenOverlayHost />
      </BottomSheetModalProvider>
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({
  card: {flex: 1},
});
