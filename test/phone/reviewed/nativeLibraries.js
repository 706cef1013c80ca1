// Before adding a library, read its native code for network use and its Gradle dependencies for
// permissions.
export const NATIVE_LIBRARIES = [
  // Asked for in package.json
  'expo',
  'expo-asset',
  'expo-crypto',
  'expo-document-picker',
  'expo-file-system',
  'expo-font',
  'expo-haptics',
  'expo-secure-store',
  'expo-sharing',
  'expo-splash-screen',
  'expo-sqlite',
  'expo-status-bar',
  'expo-system-ui',
  'react-native',
  'react-native-gesture-handler',
  'react-native-safe-area-context',
  'react-native-screens',
  'react-native-svg',

  // Parts of expo
  '@expo/dom-webview',
  '@expo/log-box',
  'expo-constants',
  'expo-keep-awake',
  'expo-modules-core',
  'expo-modules-jsi',
];

// Gradle fetches these, so their manifests aren't in node_modules to be scanned.
export const PERMISSIONS_THROUGH_ANDROIDX = {
  'androidx.biometric': ['android.permission.USE_BIOMETRIC', 'android.permission.USE_FINGERPRINT'],
};
