const inFolder = (folder, ...names) => names.map((name) => `${folder}/${name}`);

const nativeSpecs = (...names) =>
  inFolder('react-native/src/private/specs_DEPRECATED/modules', ...names);

// Every bundled module that names a network API, with the reason that it sends nothing.
export const NETWORK_MODULES = [
  {
    reason: 'They only publish the APIs, as globals and exports that lint bars from the app.',
    modules: [
      'expo/src/winter/runtime.native.ts',
      'react-native/Libraries/Core/setUpXHR.js',
      'react-native/index.js',
    ],
  },
  {
    reason: 'They are fetch, XMLHttpRequest and WebSocket themselves, idle until called.',
    modules: [
      ...inFolder(
        'expo/src/winter/fetch',
        'ExpoFetchModule.ts',
        'FetchErrors.ts',
        'FetchResponse.ts',
        'createBlob.ts',
        'fetch.ts',
        'index.ts',
      ),
      ...inFolder(
        'react-native/Libraries',
        'Network/RCTNetworking.android.js',
        'Network/RCTNetworking.ios.js',
        'Network/XMLHttpRequest.js',
        'Network/fetch.js',
        'WebSocket/WebSocket.js',
      ),
      ...nativeSpecs(
        'NativeNetworkingAndroid.js',
        'NativeNetworkingIOS.js',
        'NativeWebSocketModule.js',
      ),
      'whatwg-fetch/dist/fetch.umd.js',
    ],
  },
  {
    reason: 'They are Linking itself, and no other module names openURL.',
    modules: [
      'react-native/Libraries/Linking/Linking.js',
      ...nativeSpecs('NativeIntentAndroid.js', 'NativeLinkingManager.js'),
    ],
  },
  {
    reason: 'It only listens for incoming links, and ignores them: the app sets no `linking`.',
    modules: ['@react-navigation/native/lib/module/useLinking.native.js'],
  },
  {
    reason: 'They define Image.prefetch, which no other module names.',
    modules: [
      ...inFolder('react-native/Libraries/Image', 'Image.android.js', 'Image.ios.js'),
      ...nativeSpecs('NativeImageLoaderAndroid.js', 'NativeImageLoaderIOS.js'),
    ],
  },
  {
    reason: 'It loads the parts of a split bundle, and a phone’s release bundle is one file.',
    modules: ['expo/src/async-require/fetchAsync.native.ts'],
  },
  {
    reason: 'They “download” the fonts, which in a release build are files inside the app.',
    modules: [
      ...inFolder('expo-asset/build', 'Asset.js', 'ExpoAsset.js'),
      'expo-font/build/FontLoader.js',
    ],
  },
  {
    reason: 'They offer uploads and downloads, which lint bars. The app only uses local files.',
    modules: inFolder(
      'expo-file-system/src',
      'ExpoFileSystem.ts',
      'File.ts',
      'NetworkTasks.ts',
      'index.ts',
    ),
  },
  {
    reason: 'They offer SvgUri and its kin, which fetch a drawing. Nothing else names them.',
    modules: inFolder(
      'react-native-svg/src',
      'ReactNativeSVG.ts',
      'deprecated.tsx',
      'utils/fetchData.ts',
      'xml.tsx',
    ),
  },
  {
    reason: 'It downloads only in parse(), given `download`. The app only calls unparse().',
    modules: ['papaparse/papaparse.min.js'],
  },
  {
    reason: 'They connect expo-sqlite’s inspector, which it starts only when __DEV__ is true.',
    modules: inFolder(
      '@expo/devtools/build',
      'DevToolsPluginClient.js',
      'WebSocketWithReconnect.js',
    ),
  },
];
