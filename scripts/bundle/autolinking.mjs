import {existsSync, readdirSync} from 'node:fs';
import path from 'node:path';
import {dependencyDirs, manifestOf, outputsOf, readJson} from './project.mjs';
import {runReactNative} from './run.mjs';

const PACKAGE_DIR = /^.*node_modules[\\/](?:@[^\\/]+[\\/])?[^\\/]+/;
const NATIVE_SOURCE_KEY = {android: 'sourceDir', ios: 'podspecPath'};

const hasNativeCode = dir =>
  readdirSync(dir).some(name => name.endsWith('.podspec')) ||
  existsSync(path.join(dir, 'android', 'build.gradle')) ||
  existsSync(path.join(dir, 'android', 'build.gradle.kts'));

/** Autolinking sees only app/package.json, but Metro bundles whatever is imported. */
const bundledPackageDirs = platform => {
  const {sourceMap} = outputsOf(platform);
  return existsSync(sourceMap)
    ? readJson(sourceMap).sources.flatMap(file => file.match(PACKAGE_DIR) ?? [])
    : [];
};

const nativeLibraries = platform => {
  const dirs = new Set([
    ...dependencyDirs(platform),
    ...bundledPackageDirs(platform),
  ]);
  const names = [...dirs]
    .filter(hasNativeCode)
    .map(dir => manifestOf(dir).name);
  return [...new Set(names)].filter(name => name !== 'react-native');
};

export const checkAutolinking = async platform => {
  const config = JSON.parse(await runReactNative('cli.js', ['config']));
  if (!config.project[platform]) {
    throw new Error(`React Native finds no project in app/${platform}.`);
  }

  const isLinked = name => {
    const link = config.dependencies[name]?.platforms[platform];
    return Boolean(link) && existsSync(link[NATIVE_SOURCE_KEY[platform]]);
  };
  const libraries = nativeLibraries(platform);
  const unlinked = libraries.filter(name => !isLinked(name));
  if (unlinked.length > 0) {
    throw new Error(
      `Not linked: ${unlinked.join(', ')}.\n` +
        `A native library must be in app/package.json and support ${platform}.\n` +
        `If app/react-native.config.js unlinks it, the ${platform} bundle must not import it.`,
    );
  }
  return `${libraries.length} native libraries`;
};
