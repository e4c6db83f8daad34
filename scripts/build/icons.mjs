import {readdirSync, readFileSync, writeFileSync} from 'node:fs';
import {createRequire} from 'node:module';
import {join} from 'node:path';
import subsetFont from 'subset-font';
import {APP} from './vite.mjs';

const LIBRARY = '@react-native-vector-icons/material-design-icons';
const require = createRequire(join(APP, 'package.json'));

/**
 * The whole icon font is as large as the rest of the web app, so browsers get
 * only the icons whose names the source spells out. Gives Vite's aliases.
 */
export async function subsetIcons() {
  const glyphs = require(`${LIBRARY}/glyphmaps/MaterialDesignIcons.json`);
  const source = readdirSync(join(APP, 'src'), {recursive: true})
    .filter(file => /(?<!\.generated|\.test)\.tsx?$/.test(file))
    .map(file => readFileSync(join(APP, 'src', file), 'utf8'))
    .join();
  const used = (source.match(/(?<=['"])[a-z0-9-]+(?=['"])/g) ?? [])
    .filter(name => Object.hasOwn(glyphs, name))
    .map(name => [name, glyphs[name]]);

  const font = readFileSync(
    require.resolve(`${LIBRARY}/fonts/MaterialDesignIcons.ttf`),
  );
  const text = String.fromCodePoint(...used.map(([, codePoint]) => codePoint));
  const glyphMap = join(APP, 'web/icons.generated.json');
  writeFileSync(glyphMap, JSON.stringify(Object.fromEntries(used)));
  writeFileSync(
    join(APP, 'web/icons.generated.woff2'),
    await subsetFont(font, text, {targetFormat: 'woff2'}),
  );
  return [
    {find: /^.*\/glyphmaps\/MaterialDesignIcons\.json$/, replacement: glyphMap},
    // Paper asks for the entry that carries the whole font.
    {find: new RegExp(`^${LIBRARY}$`), replacement: `${LIBRARY}/static`},
  ];
}
