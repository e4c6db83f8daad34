import {logFault} from '../log';

/** Runs a job now, and again `pauseMs` after each run ends. Gives the way to stop it. */
export function repeat(
  name: string,
  pauseMs: number,
  job: () => unknown,
): () => Promise<void> {
  let timer: NodeJS.Timeout | undefined;
  let stopped = false;
  async function run() {
    try {
      await job();
    } catch (error) {
      logFault(name, error);
    }
    if (!stopped) {
      timer = setTimeout(() => (running = run()), pauseMs);
    }
  }
  let running = run();
  return () => {
    stopped = true;
    clearTimeout(timer);
    return running;
  };
}
