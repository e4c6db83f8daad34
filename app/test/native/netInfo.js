/* eslint-env jest */
import {createListeners} from '../../src/tasks/listeners';

const changes = createListeners();
const stateOf = type => ({type, isConnected: type !== 'none'});
let current;

export const netInfo = {
  configure: jest.fn(),
  /** As in the library, a new listener soon hears the present state. */
  addEventListener(listener) {
    Promise.resolve().then(() => listener(current));
    return changes.add(listener);
  },

  become(type) {
    current = stateOf(type);
    changes.emit(current);
  },
  reset() {
    current = stateOf('wifi');
  },
};
