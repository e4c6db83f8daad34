import {execFile, spawn} from 'node:child_process';
import {once} from 'node:events';
import {fileURLToPath} from 'node:url';
import {clientOf} from './client';

export const COMMAND = fileURLToPath(
  new URL('../../../bin/child-gps-tracker.mjs', import.meta.url),
);

/** Runs the built `child-gps-tracker` to its end. */
export const runCommand = (words, env) =>
  new Promise(resolve =>
    execFile(
      process.execPath,
      [COMMAND, ...words],
      {env: {...process.env, ...env}},
      (error, stdout, stderr) =>
        resolve({code: error?.code ?? 0, stdout, stderr}),
    ),
  );

/** Starts the built server in a process of its own. */
export async function startProcess(env) {
  const child = spawn(process.execPath, [COMMAND], {
    env: {...process.env, ...env},
  });
  const exited = once(child, 'exit');
  const kill = () => child.kill('SIGKILL');
  process.once('exit', kill);
  exited.then(() => process.off('exit', kill));
  let log = '';
  const url = await new Promise((resolve, reject) => {
    for (const output of [child.stdout, child.stderr]) {
      output.on('data', text => {
        log += text;
        const [, address] = /running at (\S+)/.exec(log) ?? [];
        if (address) {
          resolve(address);
        }
      });
    }
    exited.then(() => reject(new Error(`The server did not start: ${log}`)));
  });
  return {
    ...clientOf(url),
    pid: child.pid,
    log: () => log,
    stop(signal = 'SIGTERM') {
      child.kill(signal);
      return exited;
    },
  };
}
