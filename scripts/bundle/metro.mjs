import {mkdirSync} from 'node:fs';
import {filesUnder, sizeOf} from './files.mjs';
import {outputsOf} from './project.mjs';
import {runReactNative} from './run.mjs';

export const makeBundle = async (platform, entry) => {
  const {dir, bundle, sourceMap, assets} = outputsOf(platform);
  mkdirSync(dir, {recursive: true});
  await runReactNative('cli.js', [
    'bundle',
    `--platform=${platform}`,
    `--entry-file=${entry}`,
    '--dev=false',
    // Gradle and Xcode do not minify either, since Hermes compiles the result.
    '--minify=false',
    `--bundle-output=${bundle}`,
    `--sourcemap-output=${sourceMap}`,
    `--assets-dest=${assets}`,
  ]);
  return `${sizeOf([bundle])}, and ${sizeOf(filesUnder(assets))} of assets`;
};
