import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { AppProviders } from './src/components/AppProviders';
import { useStartup } from './src/hooks/useApp';
import './src/i18n';
import { AppNavigator } from './src/navigation/AppNavigator';
import { fontFiles } from './src/styles/fonts';

export default function App({ device }) {
  const [fontsLoaded, fontError] = useFonts(fontFiles);
  const startup = useStartup(device);
  // The splash screen stays up until something is drawn.
  if (!(fontsLoaded || fontError) || !(startup.data || startup.error)) return null;
  return (
    <SafeAreaProvider>
      <StatusBar style="dark" />
      <AppProviders startup={startup}>
        <AppNavigator />
      </AppProviders>
    </SafeAreaProvider>
  );
}
