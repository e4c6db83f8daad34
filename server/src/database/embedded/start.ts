import {once} from 'node:events';
import {Worker} from 'node:worker_threads';
import {CommandError} from '../../errors';
import {logFault} from '../../log';
import {DATABASE_WORKER} from '../../paths';
import {socketPath} from './socket';

export type WorkerOptions = {
  /** Null keeps the database in memory. */
  folder: string | null;
  socket: string;
};

const RESTART_MS = 2000;

/**
 * Runs the embedded database in a thread of its own, where a big query cannot
 * stall the server, and starts it again if it dies, as it does on a full disk.
 */
export async function startEmbedded(dataDir: string, folder: string | null) {
  const workerData: WorkerOptions = {folder, socket: socketPath(dataDir)};
  let running: Worker | undefined;
  let restart: NodeJS.Timeout | undefined;
  let keepAlive = false;

  const launch = () =>
    new Promise<void>((resolve, reject) => {
      const worker = new Worker(DATABASE_WORKER, {workerData, execArgv: []});
      let cause = 'it gave no reason';
      running = worker;
      worker.on('error', error => (cause = error.message));
      worker.on('message', (message: string) =>
        message === 'ready' ? resolve() : (cause = message),
      );
      worker.on('exit', () => {
        running = undefined;
        reject(
          new CommandError(`The database in ${dataDir} did not open: ${cause}`),
        );
        if (keepAlive) {
          logFault('the embedded database stopped', cause);
          restart = setTimeout(() => launch().catch(() => {}), RESTART_MS);
        }
      });
    });

  await launch();
  keepAlive = true;
  return async () => {
    keepAlive = false;
    clearTimeout(restart);
    if (running) {
      running.postMessage('stop');
      await once(running, 'exit');
    }
  };
}
