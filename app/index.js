import {createElement} from 'react';
import {AppRegistry} from 'react-native';
import {name} from './app.json';
import App from './src/App';
import {startServices} from './src/tasks/services';

// Outside React: alerts must keep coming, and background taps be heard, with no screen mounted.
const services = startServices();

AppRegistry.registerComponent(name, () => () => createElement(App, {services}));
