import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMotionAllowed } from '../hooks/useMotion';
import { useSession } from '../hooks/useSession';
import { colors } from '../styles/colors';
import { stackLayout } from './routeLayout';
import { SCREENS_BY_STAGE } from './routes';

const Stack = createNativeStackNavigator();

const theme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.page } };

export function NavigationFrame({ children }) {
  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      {children}
    </NavigationContainer>
  );
}

// Only the present stage's screens exist, so no back gesture can reach a parent screen once locked.
export function AppNavigator() {
  const { stage } = useSession();
  const animation = useMotionAllowed() ? 'default' : 'none';
  return (
    <Stack.Navigator screenLayout={stackLayout} screenOptions={{ headerShown: false, animation }}>
      {Object.entries(SCREENS_BY_STAGE[stage]).map(([name, load]) => (
        <Stack.Screen key={name} name={name} navigationKey={stage} getComponent={load} />
      ))}
    </Stack.Navigator>
  );
}
