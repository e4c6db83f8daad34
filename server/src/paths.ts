import {fileURLToPath} from 'node:url';

// This file and the bundle in dist/server both lie two folders below the root.
const fromRoot = (path: string) =>
  fileURLToPath(new URL(`../../${path}`, import.meta.url));

export const PACKAGE_JSON = fromRoot('package.json');
export const WEB_ROOT = fromRoot('dist/web');
export const DATABASE_WORKER = fromRoot('dist/server/database-worker.mjs');
