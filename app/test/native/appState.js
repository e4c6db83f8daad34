import {createListeners} from '../../src/tasks/listeners';

const changes = createListeners();

export const appState = {
  currentState: 'active',
  addEventListener: (type, listener) => ({
    remove: type === 'change' ? changes.add(listener) : () => {},
  }),

  become(state) {
    appState.currentState = state;
    changes.emit(state);
  },
  reset() {
    appState.currentState = 'active';
  },
};
