import path from 'node:path';
import {filesUnder} from './files.mjs';
import {APP_DIR, dependencyDirs, manifestOf, outputsOf} from './project.mjs';
import {runReactNative} from './run.mjs';

export const checkCodegen = async platform => {
  const {codegen} = outputsOf(platform);
  await runReactNative('scripts/generate-codegen-artifacts.js', [
    `--path=${APP_DIR}`,
    `--targetPlatform=${platform}`,
    `--outputPath=${codegen}`,
    // Otherwise React Native's own specs are written into node_modules.
    '--forceOutputPath',
  ]);

  // Codegen succeeds even when it passes over a library, so look for each one's output.
  const generated = filesUnder(codegen).map(file =>
    path.relative(codegen, file).split(/[\\/.]/),
  );
  const libraries = dependencyDirs(platform)
    .map(manifestOf)
    .filter(({codegenConfig}) => codegenConfig?.name);
  const missing = libraries.filter(
    ({codegenConfig}) =>
      !generated.some(parts => parts.includes(codegenConfig.name)),
  );
  if (missing.length > 0) {
    const names = missing.map(({name}) => name).join(', ');
    throw new Error(`Nothing was generated for ${names}.`);
  }
  return `${libraries.length} libraries, ${generated.length} files`;
};
