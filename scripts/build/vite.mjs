import {join} from 'node:path';
import {ROOT} from '../support.mjs';

export const APP = join(ROOT, 'app');

const plain = ['.tsx', '.ts', '.mjs', '.js', '.jsx', '.json'];

/** What Vite needs to build React Native code for a browser. */
export const reactNativeWeb = (build, alias = []) => ({
  configFile: false,
  logLevel: 'error',
  root: join(APP, 'web'),
  mode: 'production',
  define: {
    global: 'globalThis',
    __DEV__: 'false',
    'process.env.NODE_ENV': '"production"',
  },
  oxc: {jsx: {runtime: 'automatic', development: false}},
  resolve: {
    extensions: [...plain.map(extension => `.web${extension}`), ...plain],
    alias: [
      {find: /^react-native$/, replacement: 'react-native-web'},
      ...alias,
    ],
  },
  build: {
    ...build,
    // React Native libraries ship JSX in .js files.
    rolldownOptions: {moduleTypes: {'.js': 'jsx'}, ...build.rolldownOptions},
  },
});
