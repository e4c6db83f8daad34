import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {createElement} from 'react';
import App from '../src/App';
import {launchSignedIn, pass} from './phone';

/** Does something, then lets the app answer and redraw. */
export const after = (action = () => {}) =>
  act(async () => {
    await action();
    await pass();
  });

export async function draw(services) {
  render(createElement(App, {services}));
  await after();
  await after();
  return services;
}

export const drawSignedIn = async () => draw(await launchSignedIn());

export async function press(name) {
  fireEvent.press(screen.getByRole('button', {name}));
  await after();
}

/** The stack's screens, bottom first, with the props that each was given. */
export const stack = () =>
  screen.UNSAFE_root.findAll(
    ({type}) => type.name === 'StaticContainer',
  ).flatMap(({props}) => (props.route && props.name ? [props] : []));

export const routeNames = () => stack().map(({route}) => route.name);
