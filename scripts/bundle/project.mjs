// Where the app, its packages and the checks' output lie.
import {existsSync, readFileSync} from 'node:fs';
import {createRequire} from 'node:module';
import path from 'node:path';
import {fileURLToPath} from 'node:url';

export const PLATFORMS = ['android', 'ios'];

const ROOT_DIR = fileURLToPath(new URL('../..', import.meta.url));
export const APP_DIR = path.join(ROOT_DIR, 'app');
export const OUT_DIR = path.join(APP_DIR, 'build', 'phones');

const appRequire = createRequire(path.join(APP_DIR, 'package.json'));

export const fromRoot = file => path.relative(ROOT_DIR, file);

export const outputsOf = platform => {
  const dir = path.join(OUT_DIR, platform);
  return {
    dir,
    bundle: path.join(dir, 'index.bundle'),
    sourceMap: path.join(dir, 'index.bundle.map'),
    bytecode: path.join(dir, 'index.hbc'),
    assets: path.join(dir, 'assets'),
    codegen: path.join(dir, 'codegen'),
  };
};

export const readJson = file => JSON.parse(readFileSync(file, 'utf8'));

export const manifestOf = dir => readJson(path.join(dir, 'package.json'));

/** Searches as Node does, since a package's `exports` may hide its package.json from `resolve`. */
export const packageDir = name => {
  const dir = appRequire.resolve
    .paths(name)
    .map(modules => path.join(modules, name))
    .find(candidate => existsSync(candidate));
  if (!dir) {
    throw new Error(`${name} is not installed. Run npm ci.`);
  }
  return dir;
};

const isUnlinked = (name, platform) =>
  appRequire('./react-native.config.js').dependencies?.[name]?.platforms?.[
    platform
  ] === null;

/** The app's dependencies, but for those that react-native.config.js unlinks on this platform. */
export const dependencyDirs = platform =>
  Object.keys(manifestOf(APP_DIR).dependencies)
    .filter(name => !isUnlinked(name, platform))
    .map(packageDir);
