import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { TabPill } from '../components/student/TabPill';
import { tabLayout } from './routeLayout';
import { STUDENT_TABS } from './routes';

const Tabs = createBottomTabNavigator();

export function StudentTabs() {
  return (
    <Tabs.Navigator
      screenLayout={tabLayout}
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabPill {...props} />}
    >
      {Object.entries(STUDENT_TABS).map(([name, load]) => (
        <Tabs.Screen key={name} name={name} getComponent={load} />
      ))}
    </Tabs.Navigator>
  );
}
