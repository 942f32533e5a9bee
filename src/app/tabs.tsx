import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { ProjectsScreen } from '../screens/projects/projects-screen';
import { SettingsScreen } from '../screens/settings/settings-screen';
import { TabBar } from '../ui/tab-bar';

const Tab = createBottomTabNavigator<{ Projects: undefined; Settings: undefined }>();

function tabBar({ state, navigation }: BottomTabBarProps): ReactElement {
  return (
    <TabBar
      tabs={{ Projects: 'projects', Settings: 'settings' }}
      selected={state.routeNames[state.index]}
      onSelect={(name) => navigation.navigate(name)}
    />
  );
}

export function Tabs(): ReactElement {
  return (
    <Tab.Navigator tabBar={tabBar} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Projects" component={ProjectsScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
