// Lint, types, then the tests of core, the server, the browser and the phones.
// Every step runs, so that one run shows every fault.
import {spawnSync} from 'node:child_process';
import {ROOT} from './support.mjs';

const STEPS = [
  'prettier --check --log-level warn .',
  'eslint --max-warnings 0 --ext .js,.cjs,.mjs,.ts,.mts,.tsx .',
  'tsc -p .',
  'tsc -p bench',
  'tsc -p app',
  'tsc -p app/tsconfig.web.json',
  'jest -c app/jest.config.js',
  'vitest run',
];

const failed = STEPS.filter(step => {
  console.log(`\n> ${step}`);
  return (
    spawnSync('npx', ['--no', '--', ...step.split(' ')], {
      cwd: ROOT,
      stdio: 'inherit',
    }).status !== 0
  );
});

failed.forEach(step => console.error(`Failed: ${step}`));
process.exitCode = failed.length > 0 ? 1 : 0;
