import {readFileSync} from 'node:fs';
import {join} from 'node:path';
import {build} from 'esbuild';
import {ROOT} from '../support.mjs';

const {dependencies} = JSON.parse(
  readFileSync(join(ROOT, 'package.json'), 'utf8'),
);

// Workspaces are not installed with the package, so core goes into the bundle.
export default () =>
  build({
    absWorkingDir: ROOT,
    entryPoints: {
      cli: 'server/src/cli.ts',
      'database-worker': 'server/src/database/embedded/worker.ts',
    },
    outdir: 'dist/server',
    outExtension: {'.js': '.mjs'},
    bundle: true,
    splitting: true,
    format: 'esm',
    platform: 'node',
    target: 'node20',
    external: Object.keys(dependencies),
  });
