import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { I18nextProvider } from 'react-i18next';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { AppProviders } from './src/components/AppProviders';
import { useStartup } from './src/hooks/useApp';
import { i18n } from './src/i18n';
import { AppNavigator, NavigationFrame } from './src/navigation/AppNavigator';
import { fontFiles } from './src/styles/fonts';

export default function App({ device }) {
  const [fontsLoaded, fontError] = useFonts(fontFiles);
  const startup = useStartup(device);
  if (!fontsLoaded && !fontError) return null;

  // The outer providers load while the database opens. They draw nothing, so the splash stays up.
  return (
    <I18nextProvider i18n={i18n}>
      <NavigationFrame>
        {(startup.data || startup.error) && (
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <StatusBar style="dark" />
            <AppProviders startup={startup}>
              <AppNavigator />
            </AppProviders>
          </SafeAreaProvider>
        )}
      </NavigationFrame>
    </I18nextProvider>
  );
}
