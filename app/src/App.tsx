import {StatusBar} from 'react-native';
import {ThemeProvider} from 'react-native-paper';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';
import {PersistGate} from 'redux-persist/integration/react';
import './assets/i18n';
import {paperTheme} from './assets/paperTheme';
import CrashGuard from './components/CrashGuard';
import ToastHost from './components/ToastHost';
import ConfirmProvider from './contexts/ConfirmContext';
import {ServicesContext} from './contexts/ServicesContext';
import Navigator from './Navigator';
import type {Services} from './tasks/services';

const App = ({services}: {services: Services}) => (
  <ServicesContext value={services}>
    <Provider store={services.store}>
      <SafeAreaProvider>
        <ThemeProvider theme={paperTheme}>
          <StatusBar barStyle="dark-content" />
          <PersistGate persistor={services.persistor}>
            <ConfirmProvider>
              <CrashGuard>
                <Navigator />
              </CrashGuard>
            </ConfirmProvider>
          </PersistGate>
          <ToastHost />
        </ThemeProvider>
      </SafeAreaProvider>
    </Provider>
  </ServicesContext>
);

export default App;
