import {Socket} from 'node:net';
import {join, relative} from 'node:path';
import {CommandError} from '../../errors';
import type {Address} from '../connect';

/** Systems cut a longer socket path short, to somewhere outside the folder. */
const MAX_PATH_BYTES = 103;

export function socketPath(dataDir: string): string {
  const absolute = join(dataDir, 'socket');
  const path = [absolute, `./${relative('', absolute)}`].find(
    each => Buffer.byteLength(each) <= MAX_PATH_BYTES,
  );
  if (!path) {
    throw new CommandError(
      `${dataDir} is too long a path for the database's socket. Choose a shorter DATA_DIR, or start from a folder near it.`,
    );
  }
  return path;
}

/** The embedded database speaks PostgreSQL's protocol, so one driver serves both. */
export function socketAddress(dataDir: string): Address {
  const path = socketPath(dataDir);
  return {
    user: 'postgres',
    ssl: false,
    // The driver would look for a socket named after its host and port.
    stream: () => {
      const socket = new Socket();
      socket.connect = () =>
        Socket.prototype.connect.call(socket, {path} as never);
      return socket;
    },
  };
}
