import {spawnSync} from 'node:child_process';
import {fileURLToPath} from 'node:url';

export const ROOT = fileURLToPath(new URL('..', import.meta.url));

/** Runs a command from the root, and ends this process too if it fails. */
export function run(command, parameters, options) {
  const {status, error} = spawnSync(command, parameters, {
    cwd: ROOT,
    stdio: 'inherit',
    ...options,
  });
  if (status !== 0) {
    console.error(
      `Failed: ${command} ${parameters.join(' ')} ${error?.message ?? ''}`,
    );
    process.exit(status ?? 1);
  }
}
