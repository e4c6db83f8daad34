import {createHash} from 'node:crypto';
import {writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {build} from 'vite';
import {APP, reactNativeWeb} from './vite.mjs';

const MAP = join(APP, 'src/components/map');

/** The map's page as one string, for the phones' WebView. */
export default async function buildMap() {
  const lib = {
    entry: join(MAP, 'page/main.tsx'),
    formats: ['iife'],
    name: 'map',
    cssFileName: 'map',
  };
  // Older WebViews than Vite's default are still about.
  const [{output}] = await build(
    reactNativeWeb({write: false, target: ['chrome90', 'safari15'], lib}),
  );
  const script = output
    .find(({type}) => type === 'chunk')
    .code.replaceAll('</script', '<\\/script');
  const css = output.find(({fileName}) => fileName.endsWith('.css')).source;
  const hash = createHash('sha256').update(script).digest('base64');
  const policy = `default-src 'none'; script-src 'sha256-${hash}'; style-src 'unsafe-inline'; img-src https: http: data:`;
  const page = `<!doctype html><html lang="en"><head><meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${policy}">
<meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=1">
<style>${css}</style></head><body><script>${script}</script></body></html>`;
  writeFileSync(
    join(MAP, 'page.generated.ts'),
    `export const MAP_PAGE: string = ${JSON.stringify(page)};\n`,
  );
}
