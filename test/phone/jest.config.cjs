const {join} = require('node:path');

const root = join(__dirname, '../..');
const SHIPPED_UNCOMPILED =
  '(jest-)?react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|@reduxjs|immer|react-redux|lucide-react-native|react-error-boundary';

const project = platform => {
  const {watchPlugins, ...preset} = require(`jest-expo/${platform}/jest-preset`);
  const babel = {
    caller: {name: 'metro', bundler: 'metro', platform},
    configFile: join(root, 'app/babel.config.js'),
    plugins: ['@babel/plugin-transform-dynamic-import'],
  };
  return {
    ...preset,
    rootDir: root,
    roots: [__dirname],
    testMatch: ['**/*.test.tsx'],
    resolver: 'react-native-worklets/jest/resolver.js',
    transform: {'\\.(m?js|tsx?)$': ['babel-jest', babel], ...preset.transform},
    transformIgnorePatterns: [`node_modules/(?!${SHIPPED_UNCOMPILED})`],
    // Jest has no XMLHttpRequest, so axios reaches the server through its Node build.
    moduleNameMapper: {...preset.moduleNameMapper, '^axios$': require.resolve('axios')},
    setupFilesAfterEnv: [join(__dirname, 'nativeModules.tsx')],
  };
};

module.exports = {
  projects: [project('ios'), project('android')],
  globalSetup: join(__dirname, 'startSystem.cjs'),
  globalTeardown: join(__dirname, 'stopSystem.cjs'),
  testTimeout: 120_000,
  maxWorkers: 2,
};
