import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { AppProviders } from './src/components/AppProviders';
import './src/i18n';
import { AppNavigator } from './src/navigation/AppNavigator';
import { fontFiles } from './src/styles/fonts';

export default function App({ device }) {
  const [fontsLoaded, fontError] = useFonts(fontFiles);
  return (
    <SafeAreaProvider>
      <StatusBar style="dark" />
      <AppProviders device={device}>{(fontsLoaded || fontError) && <AppNavigator />}</AppProviders>
    </SafeAreaProvider>
  );
}
