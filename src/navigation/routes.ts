import type {ApiKey} from '@curbmark/domain/apiKey';
import type {Event, Pass} from '@curbmark/domain/event';
import type {ImportResource} from '@curbmark/domain/imports';
import type {Officer} from '@curbmark/domain/officer';
import type {Vehicle} from '@curbmark/domain/plate';
import type {Permit, ScofflawEntry, ViolationCode, Zone} from '@curbmark/domain/reference';
import type {Registration} from '@curbmark/domain/registration/parseRegistration';
import type {ReportDraft} from '@curbmark/domain/report';
import type {StoredTicket, TicketDraft} from '@curbmark/domain/ticket';
import type {ListedReport} from '@curbmark/domain/ticketReview';
import type {BottomTabScreenProps} from '@react-navigation/bottom-tabs';
import type {CompositeScreenProps, NavigatorScreenParams} from '@react-navigation/native';
import {createStackNavigator, type StackScreenProps} from '@react-navigation/stack';

export type HomeTabParams = {
  /** With a `vehicle`, Patrol checks that plate. With null, it clears the last result. */
  Patrol: {vehicle?: Vehicle | null} | undefined;
  Tickets: undefined;
  Alerts: undefined;
  Entry: undefined;
  More: undefined;
};

export type RootStackParams = {
  ApiKeyForm: {apiKey?: ApiKey};
  ApiKeySecret: {name: string; secret: string};
  Chalk: {vehicle: Vehicle};
  ChalkTimers: undefined;
  Connect: undefined;
  EventConflicts: {eventId: string};
  EventDetail: {eventId: string};
  EventForm: {event?: Event};
  Events: undefined;
  Home: NavigatorScreenParams<HomeTabParams> | undefined;
  /** `eventId` is required for passes. */
  Import: {resource: ImportResource; eventId?: string};
  IssueTicket: {
    initialValues?: Partial<TicketDraft>;
    /** The officer saw this vehicle as Legal and chose to ticket it, so Save does not ask. */
    legalVehicle?: Vehicle;
    /** Set by ScanRegistration, and cleared once the form has used it. */
    registration?: Registration;
  };
  /** More, before a shift has started. */
  OffShiftMenu: undefined;
  OperatorSettings: undefined;
  PassBatch: {eventId: string};
  PassDetail: {event: Event; passId: string};
  Passes: {event: Event};
  PassForm: {eventId: string; pass?: Pass};
  Passkeys: undefined;
  PaymentForm: {ticket: StoredTicket};
  PermitForm: {permit?: Permit};
  Permits: undefined;
  PhotoViewer: {photoIds: string[]; initialIndex: number};
  PlateCamera: {state: string};
  PlateSearch: {initialText: string};
  PrinterSetup: undefined;
  Report: {initialValues: Partial<ReportDraft> & Pick<ReportDraft, 'action'>};
  ReportDetail: {reportId: string};
  ReportReview: {report: ListedReport};
  ReportSearch: undefined;
  Review: undefined;
  ScanRegistration: undefined;
  ScofflawForm: {entry?: ScofflawEntry};
  Scofflaws: undefined;
  Settings: undefined;
  ShiftStart: undefined;
  SignIn: undefined;
  Staff: undefined;
  StaffForm: {officer?: Officer};
  SyncStatus: undefined;
  TicketDetail: {ticketId: string; isJustIssued?: boolean};
  TicketReview: {ticketId: string};
  TicketSearch: undefined;
  TicketStatistics: undefined;
  ViolationCodeForm: {violationCode?: ViolationCode};
  ViolationCodes: undefined;
  ZoneForm: {zone?: Zone};
  Zones: undefined;
};

export const Stack = createStackNavigator<RootStackParams>();

export type ScreenProps<Name extends keyof RootStackParams> = StackScreenProps<
  RootStackParams,
  Name
>;

export type TabProps<Name extends keyof HomeTabParams> = CompositeScreenProps<
  BottomTabScreenProps<HomeTabParams, Name>,
  StackScreenProps<RootStackParams>
>;

type RootStack = typeof Stack;

declare module '@react-navigation/core' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Types useNavigation().
  interface RootNavigator extends RootStack {}
}
