import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type InitialState,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState, type ReactElement } from 'react';
import { OpenDrafts, OpenDraftsContext } from '../screens/item-editor/open-drafts';
import { ListViewProvider } from '../screens/item-list/list-view';
import { LaterScreen } from '../screens/later';
import type { Routes, StackedName } from '../screens/routes';
import { useScheme, useTheme } from '../ui/theme';
import { linking, STACKED_NAMES } from './addresses';
import { IncomingFiles } from './incoming-files';
import { Tabs } from './tabs';

const Stack = createNativeStackNavigator<Routes>();

/** A sideways drag on these screens pans or draws, and must not also go back. */
const PANNING: StackedName[] = [
  'ReplacePlan',
  'PlanEditor',
  'PhotoViewer',
  'EarlierPhoto',
  'OverviewCamera',
  'OverviewPhoto',
  'Sign',
];

const itemIdOf = ({ params }: { params?: object }): string =>
  (params as Routes['ItemEditor']).itemId;

export function Navigation({ initialState }: { initialState?: InitialState }): ReactElement {
  const theme = useTheme();
  const base = useScheme() === 'dark' ? DarkTheme : DefaultTheme;
  const colors = {
    ...base.colors,
    background: theme.ground,
    card: theme.surface,
    border: theme.rule,
  };
  const container = useNavigationContainerRef<Routes>();
  const [drafts] = useState(() => new OpenDrafts());
  const [ready, setReady] = useState(false);

  return (
    <NavigationContainer
      ref={container}
      theme={{ ...base, colors }}
      linking={linking}
      initialState={initialState}
      documentTitle={{ enabled: false }}
      onReady={() => setReady(true)}
    >
      <OpenDraftsContext value={drafts}>
        <Stack.Navigator
          screenOptions={{ headerShown: false }}
          layout={({ children }) => <ListViewProvider>{children}</ListViewProvider>}
        >
          <Stack.Screen name="Tabs" component={Tabs} />
          {STACKED_NAMES.map((name) => (
            <Stack.Screen
              key={name}
              name={name}
              component={LaterScreen}
              options={PANNING.includes(name) ? { gestureEnabled: false } : undefined}
              getId={name === 'ItemEditor' ? itemIdOf : undefined}
            />
          ))}
        </Stack.Navigator>
      </OpenDraftsContext>
      {ready && <IncomingFiles navigation={container} />}
    </NavigationContainer>
  );
}
