module.exports = {
  presets: ['module:@react-native/babel-preset'],
  // React Native's preset cannot compile `export * as`, which core uses.
  plugins: ['@babel/plugin-transform-export-namespace-from'],
};
