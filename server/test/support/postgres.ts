import {execFileSync, spawn} from 'node:child_process';
import {once} from 'node:events';
import {
  chownSync,
  existsSync,
  mkdtempSync,
  readdirSync,
  realpathSync,
  rmSync,
} from 'node:fs';
import {createServer} from 'node:net';
import {tmpdir} from 'node:os';
import {delimiter, dirname, join} from 'node:path';

const DEBIAN_ROOT = '/usr/lib/postgresql';

function findPrograms() {
  const versions = existsSync(DEBIAN_ROOT) ? readdirSync(DEBIAN_ROOT) : [];
  const folder = [
    ...(process.env.PATH ?? '').split(delimiter),
    ...versions
      .sort((a, b) => Number(b) - Number(a))
      .map(version => join(DEBIAN_ROOT, version, 'bin')),
  ]
    .filter(each => existsSync(join(each, 'initdb')))
    // PATH may hold a link to initdb alone.
    .map(each => dirname(realpathSync(join(each, 'initdb'))))
    .find(each => existsSync(join(each, 'postgres')));
  if (!folder) {
    throw new Error(
      `PostgreSQL's initdb is neither on PATH nor under ${DEBIAN_ROOT}. On Debian: apt-get install postgresql`,
    );
  }
  return folder;
}

/** PostgreSQL refuses to run as root. */
function unprivileged() {
  if (process.getuid() !== 0) {
    return {};
  }
  const id = flag => Number(execFileSync('id', [flag, 'postgres']));
  return {uid: id('-u'), gid: id('-g')};
}

export async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const {port} = probe.address();
  await once(probe.close(), 'close');
  return port;
}

function launch(program, words, options) {
  const child = spawn(program, words, {
    ...options,
    env: {PATH: process.env.PATH, LC_ALL: 'C'},
    stdio: ['ignore', 'ignore', 'pipe'],
  });
  let log = '';
  child.stderr.on('data', text => (log = (log + text).slice(-4000)));
  return {child, exited: once(child, 'close'), log: () => log};
}

/**
 * A throwaway cluster on loopback, with fsync on. `url` is its superuser's.
 * `halt` stops it as a crash would, `resume` starts it again on the same port,
 * and `stop` ends it for good and deletes its data.
 */
export async function startPostgres() {
  const programs = findPrograms();
  const user = unprivileged();
  const folder = mkdtempSync(join(tmpdir(), 'tracker-postgres-'));
  chownSync(folder, user.uid ?? -1, user.gid ?? -1);
  const run = (name, ...words) =>
    launch(join(programs, name), ['-D', folder, ...words], {
      ...user,
      cwd: folder,
    });
  const port = await freePort();
  let running;

  const quit = () => running?.child.kill('SIGQUIT');
  const remove = () =>
    rmSync(folder, {recursive: true, force: true, maxRetries: 5});
  const cleanUp = () => {
    quit();
    remove();
  };
  process.once('exit', cleanUp);

  function resume() {
    running = run(
      'postgres',
      `--port=${port}`,
      '--listen_addresses=127.0.0.1',
      '--unix_socket_directories=',
      '--fsync=on',
      '--max_connections=300',
    );
    const {child, exited, log} = running;
    return new Promise((resolve, reject) => {
      child.stderr.on('data', () => {
        if (log().includes('ready to accept connections')) {
          resolve();
        }
      });
      exited.then(
        () => reject(new Error(`PostgreSQL did not start: ${log()}`)),
        reject,
      );
    });
  }

  async function halt() {
    quit();
    await running?.exited;
  }

  async function stop() {
    await halt();
    process.off('exit', cleanUp);
    remove();
  }

  const setUp = run(
    'initdb',
    '--username=postgres',
    '--auth=trust',
    '--encoding=UTF8',
    '--locale=C',
    '--no-sync',
  );
  const [code] = await setUp.exited;
  if (code !== 0) {
    throw new Error(`initdb failed: ${setUp.log()}`);
  }
  await resume();
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    halt,
    resume,
    stop,
  };
}
