// Runs the server's tests against a throwaway PostgreSQL cluster.
//   npm run test:postgres
// Given a command, runs that instead, with DATABASE_URL set to a fresh database.
//   npm run test:postgres -- npm start
import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {fileURLToPath} from 'node:url';
import {startPostgres} from '../server/test/support/postgres';

const ROOT = fileURLToPath(new URL('..', import.meta.url));

async function run([program = '', ...words]: string[], env = {}) {
  const child = spawn(program, words, {
    cwd: ROOT,
    stdio: 'inherit',
    env: {...process.env, ...env},
  });
  // Passed on rather than obeyed, so that the cluster outlives the command.
  for (const signal of ['SIGINT', 'SIGTERM'] as const) {
    process.on(signal, () => child.kill(signal));
  }
  const [code] = await once(child, 'exit');
  return (code as number | null) ?? 1;
}

async function runServerTests(url: string) {
  // Some of the tests start the built command.
  const build = [process.execPath, 'scripts/build.mjs', '--installed'];
  const vitest = [process.execPath, 'node_modules/vitest/vitest.mjs', 'run'];
  return (
    (await run([...build, 'server'])) ||
    run([...vitest, '--project', 'server'], {TEST_DATABASE_URL: url})
  );
}

const words = process.argv.slice(2);
const command = words[0] === '--' ? words.slice(1) : words;
try {
  const {url, stop} = await startPostgres();
  process.exitCode = await (
    command.length > 0 ? run(command, {DATABASE_URL: url}) : runServerTests(url)
  ).finally(stop);
} catch (error) {
  console.error((error as Error).message);
  process.exitCode = 1;
}
