/* eslint-env jest */

/** The native side of react-native-background-actions. */
export const backgroundService = {
  native: {
    start: jest.fn(async options => {
      if (backgroundService.isRefused) {
        throw new Error('ForegroundServiceStartNotAllowedException');
      }
      backgroundService.running = options;
    }),
    stop: jest.fn(async () => {
      backgroundService.running = null;
    }),
    addListener() {},
    removeListeners() {},
  },
  reset() {
    Object.assign(backgroundService, {running: null, isRefused: false});
  },
};
