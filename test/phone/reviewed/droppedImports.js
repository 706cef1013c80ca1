// Expo's tree shaking can drop an import that names nothing, such as `import './setUp'`.
// These modules may lose one, for the reason given.
export const MAY_LOSE_A_BARE_IMPORT = {
  'expo/src/winter/runtime.native.ts': 'It loses an import of types.',
  'expo-modules-core/src/index.ts': 'It loses types, and a polyfill that is empty on phones.',
  'react-native/Libraries/ReactNative/renderApplication.js': 'The navigator loads BackHandler too.',
  'react-native-chart-kit/dist/v2/svg-renderer/defs.js': 'React Native already has a console.',
  'react-native-chart-kit/dist/v2/svg-renderer/primitives.js':
    'React Native already has a console.',
};
