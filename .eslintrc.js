module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: [
    'dist/',
    'app/build/',
    'data/',
    '*.generated.ts',
    'app/ios/',
    'app/android/',
  ],
  overrides: [
    {files: ['*.js'], parserOptions: {requireConfigFile: false}},
    {
      files: ['*.cjs', '*.mjs', '*.mts'],
      parser: '@typescript-eslint/parser',
      parserOptions: {sourceType: 'module', ecmaVersion: 'latest'},
    },
    {
      files: ['{bin,scripts,server,core,e2e,bench}/**'],
      env: {node: true, es2022: true},
    },
  ],
};
