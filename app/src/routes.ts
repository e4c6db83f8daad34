import type {NativeStackScreenProps} from '@react-navigation/native-stack';

type OfTracker = {trackerId: string};

export type Routes = {
  Welcome: undefined;
  /** Centres on an alert, if one is given. */
  Map: {alertId?: string} | undefined;
  Alerts: undefined;
  Settings: undefined;
  AddTracker: undefined;
  JoinTracker: undefined;
  TrackerDetail: OfTracker;
  EditTracker: OfTracker;
  History: OfTracker;
  Geofences: OfTracker;
  GeofenceEditor: OfTracker & {geofenceId?: string};
  AlertSettings: OfTracker;
  Sharing: OfTracker;
  Sos: OfTracker & {alertId: string};
  ChangeName: undefined;
  ChangePassword: undefined;
  DeleteAccount: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<
  Routes,
  Name
>;
export type Navigation = ScreenProps<keyof Routes>['navigation'];
