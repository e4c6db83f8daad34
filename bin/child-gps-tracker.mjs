#!/usr/bin/env node
import {existsSync} from 'node:fs';

const cli = new URL('../dist/server/cli.mjs', import.meta.url);

if (existsSync(cli)) {
  await import(cli.href);
} else {
  console.error(
    'child-gps-tracker is not built. Run `npm run build` in its folder.',
  );
  process.exitCode = 1;
}
