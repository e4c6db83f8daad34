// Checks as much of the Android and iOS release builds as runs without their SDKs.
// Usage: node scripts/bundle.mjs [entry file, relative to app/]
import {existsSync, rmSync} from 'node:fs';
import path from 'node:path';
import {checkAutolinking} from './bundle/autolinking.mjs';
import {checkCodegen} from './bundle/codegen.mjs';
import {checkGradlePaths} from './bundle/gradlePaths.mjs';
import {compileBytecode, hermesc} from './bundle/hermes.mjs';
import {makeBundle} from './bundle/metro.mjs';
import {APP_DIR, OUT_DIR, PLATFORMS, fromRoot} from './bundle/project.mjs';

const report = (status, name, detail) =>
  console.log(`${status.padEnd(5)}${name.padEnd(21)}${detail}`);

/** A failure does not stop the other checks, so that one run shows every fault. */
const check = async (name, work) => {
  try {
    report('ok', name, await work());
    return true;
  } catch (error) {
    report('FAIL', name, error.message.replaceAll('\n', '\n     '));
    process.exitCode = 1;
    return false;
  }
};

const checkPlatform = async (platform, entry) => {
  const bundled = await check(`${platform} bundle`, () =>
    makeBundle(platform, entry),
  );

  if (!bundled) {
    report('skip', `${platform} bytecode`, 'there is no bundle');
  } else if (!hermesc) {
    const host = `${process.platform} ${process.arch}`;
    report('skip', `${platform} bytecode`, `hermesc is not built for ${host}`);
  } else {
    await check(`${platform} bytecode`, () => compileBytecode(platform));
  }

  await check(`${platform} autolinking`, () => checkAutolinking(platform));
  await check(`${platform} codegen`, () => checkCodegen(platform));
};

const entry = path.resolve(APP_DIR, process.argv[2] ?? 'index.js');
if (!existsSync(entry)) {
  console.error(`There is no entry file at ${fromRoot(entry)}.`);
  process.exit(1);
}

rmSync(OUT_DIR, {recursive: true, force: true});
await check('gradle paths', checkGradlePaths);
for (const platform of PLATFORMS) {
  await checkPlatform(platform, entry);
}

console.log(
  process.exitCode
    ? '\nThe phone builds have faults: see FAIL above.'
    : `\nThe bundles are in ${fromRoot(OUT_DIR)}. No native code was compiled.`,
);
