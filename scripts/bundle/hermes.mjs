import path from 'node:path';
import {sizeOf} from './files.mjs';
import {outputsOf, packageDir} from './project.mjs';
import {run} from './run.mjs';

const BINARIES = {
  'darwin arm64': 'osx-bin/hermesc',
  'darwin x64': 'osx-bin/hermesc',
  'linux x64': 'linux64-bin/hermesc',
  'win32 x64': 'win64-bin/hermesc.exe',
};

/** Undefined where React Native ships no compiler, as for Linux on Arm. */
export const hermesc = BINARIES[`${process.platform} ${process.arch}`];

export const compileBytecode = async platform => {
  const {bundle, bytecode} = outputsOf(platform);
  await run(path.join(packageDir('hermes-compiler'), 'hermesc', hermesc), [
    '-emit-binary',
    '-O',
    // It warns of every global that React Native supplies at run time.
    '-w',
    // As in Gradle, this moves debug information out of the bytecode.
    '-output-source-map',
    '-max-diagnostic-width=80',
    `-out=${bytecode}`,
    bundle,
  ]);
  return sizeOf([bytecode]);
};
