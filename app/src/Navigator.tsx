import {
  NavigationContainer,
  useNavigationContainerRef,
  type LinkingOptions,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useEffect, useState} from 'react';
import {Platform} from 'react-native';
import {useServices} from './contexts/ServicesContext';
import type {Routes} from './routes';
import Alerts from './screens/alerts/Alerts';
import AlertSettings from './screens/AlertSettings';
import GeofenceEditor from './screens/geofenceEditor/GeofenceEditor';
import Geofences from './screens/geofences/Geofences';
import History from './screens/history/History';
import JoinTracker from './screens/JoinTracker';
import LiveMap from './screens/map/LiveMap';
import ChangeName from './screens/settings/ChangeName';
import ChangePassword from './screens/settings/ChangePassword';
import DeleteAccount from './screens/settings/DeleteAccount';
import Settings from './screens/settings/Settings';
import Sharing from './screens/sharing/Sharing';
import Sos from './screens/sos/Sos';
import TrackerDetail from './screens/TrackerDetail';
import AddTracker from './screens/trackerForm/AddTracker';
import EditTracker from './screens/trackerForm/EditTracker';
import Welcome from './screens/welcome/Welcome';
import {useAppSelector} from './store/hooks';

const Stack = createNativeStackNavigator<Routes>();

/** Makes a browser's Back button go back a screen, with no ids in the address or its history. */
const BROWSER_HISTORY: LinkingOptions<Routes> = {
  enabled: Platform.OS === 'web',
  prefixes: [],
  getPathFromState: () => '/',
  getStateFromPath: () => undefined,
};

const Navigator = () => {
  const {push} = useServices();
  const navigation = useNavigationContainerRef<Routes>();
  const isSignedIn = useAppSelector(({session}) => session.token !== null);
  const [isReady, setIsReady] = useState(false);

  // The channel holds on to a tap until this listens for it.
  useEffect(() => {
    if (!isReady || !isSignedIn) {
      return;
    }
    return push.onOpen(({kind, id, trackerId}) => {
      if (kind === 'sos') {
        navigation.navigate('Sos', {trackerId, alertId: id});
      } else if (kind === 'alert') {
        navigation.navigate('Map', {alertId: id}, {pop: true});
      }
    });
  }, [isReady, isSignedIn, navigation, push]);

  return (
    <NavigationContainer
      ref={navigation}
      linking={BROWSER_HISTORY}
      documentTitle={{enabled: false}}
      onReady={() => setIsReady(true)}>
      <Stack.Navigator screenOptions={{headerShown: false}}>
        {isSignedIn ? (
          <>
            <Stack.Group screenOptions={{animation: 'none'}}>
              <Stack.Screen name="Map" component={LiveMap} />
              <Stack.Screen name="Alerts" component={Alerts} />
              <Stack.Screen name="Settings" component={Settings} />
            </Stack.Group>
            <Stack.Screen name="AddTracker" component={AddTracker} />
            <Stack.Screen name="JoinTracker" component={JoinTracker} />
            <Stack.Screen name="TrackerDetail" component={TrackerDetail} />
            <Stack.Screen name="EditTracker" component={EditTracker} />
            <Stack.Screen name="History" component={History} />
            <Stack.Screen name="Geofences" component={Geofences} />
            <Stack.Screen name="GeofenceEditor" component={GeofenceEditor} />
            <Stack.Screen name="AlertSettings" component={AlertSettings} />
            <Stack.Screen name="Sharing" component={Sharing} />
            <Stack.Screen
              name="Sos"
              component={Sos}
              options={{animation: 'fade'}}
            />
            <Stack.Screen name="ChangeName" component={ChangeName} />
            <Stack.Screen name="ChangePassword" component={ChangePassword} />
            <Stack.Screen name="DeleteAccount" component={DeleteAccount} />
          </>
        ) : (
          <Stack.Screen name="Welcome" component={Welcome} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
};

export default Navigator;
