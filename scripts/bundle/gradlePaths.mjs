import {existsSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {APP_DIR, fromRoot} from './project.mjs';

const ANDROID_DIR = path.join(APP_DIR, 'android');
const GRADLE_FILES = ['settings.gradle', 'build.gradle', 'app/build.gradle'];

// Their defaults point into app/node_modules, which npm workspaces leave empty.
const HOISTED_SETTINGS = [
  'reactNativeDir',
  'codegenDir',
  'cliFile',
  'hermesCommand',
];

const COMMENT_LINE = /^\s*\/\/.*$/gm;
const PATH_LITERAL =
  /(?<=\b(?:files?|includeBuild)\(["'])[^"']+|(?<=["'])(?:\.\.?|\$rootDir)\/[^"']*/g;

const codeOf = file => readFileSync(file, 'utf8').replace(COMMENT_LINE, '');

const pathsIn = file =>
  (codeOf(file).match(PATH_LITERAL) ?? []).map(literal => ({
    file,
    literal,
    target: path.resolve(
      path.dirname(file),
      literal
        .replace('$rootDir', () => ANDROID_DIR)
        // The package holds every system's compiler, so any one shows that the path is right.
        .replace('%OS-BIN%', 'linux64-bin'),
    ),
  }));

export const checkGradlePaths = () => {
  const paths = GRADLE_FILES.flatMap(name =>
    pathsIn(path.join(ANDROID_DIR, name)),
  );
  const appGradle = path.join(ANDROID_DIR, 'app', 'build.gradle');
  const faults = [
    ...paths
      .filter(({target}) => !existsSync(target))
      .map(
        ({file, literal}) =>
          `${fromRoot(file)} names ${literal}, which does not exist.`,
      ),
    ...HOISTED_SETTINGS.filter(
      name => !new RegExp(`\\b${name}\\s*=`).test(codeOf(appGradle)),
    ).map(name => `${fromRoot(appGradle)} does not set ${name}.`),
  ];
  if (faults.length > 0) {
    throw new Error(faults.join('\n'));
  }
  return `${paths.length} paths exist`;
};
