import {readdirSync, readFileSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {brotliCompressSync, gzipSync} from 'node:zlib';
import {build} from 'vite';
import {ROOT} from '../support.mjs';
import {subsetIcons} from './icons.mjs';
import {APP, reactNativeWeb} from './vite.mjs';

const OUT_DIR = join(ROOT, 'dist/web');

export default async function buildWeb() {
  // The map is a page of its own, which shares React's chunks with the app.
  const input = ['index.html', 'map.html'].map(page => join(APP, 'web', page));
  await build(
    reactNativeWeb(
      {outDir: OUT_DIR, assetsInlineLimit: 0, rolldownOptions: {input}},
      await subsetIcons(),
    ),
  );
  for (const name of readdirSync(OUT_DIR, {recursive: true})) {
    if (/\.(js|css)$/.test(name)) {
      const path = join(OUT_DIR, name);
      const content = readFileSync(path);
      writeFileSync(`${path}.gz`, gzipSync(content));
      writeFileSync(`${path}.br`, brotliCompressSync(content));
    }
  }
}
