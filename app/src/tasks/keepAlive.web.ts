import type {keepAlive as onPhones} from './keepAlive';

/** A browser runs the stream for as long as the tab is open, and no longer. */
export const keepAlive: typeof onPhones = {
  isAvailable: () => false,
  isRunning: () => false,
  start: async () => {},
  stop: async () => {},
};
