import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type InitialState,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState, type ReactElement } from 'react';
import { useColorScheme } from 'react-native';
import { AddRoomsScreen } from '../screens/checklist/add-rooms-screen';
import { ChecklistScreen } from '../screens/checklist/checklist-screen';
import { EditRoomScreen } from '../screens/checklist/edit-room-screen';
import { OverviewCameraScreen } from '../screens/checklist/overview-camera-screen';
import { OverviewPhotoScreen } from '../screens/checklist/overview-photo-screen';
import { ReadingsScreen } from '../screens/checklist/readings-screen';
import { RoomScreen } from '../screens/checklist/room-screen';
import { RoomTemplateScreen } from '../screens/checklist/room-template-screen';
import { RoomTemplatesScreen } from '../screens/checklist/room-templates-screen';
import { ImportListScreen } from '../screens/import-list/import-list-screen';
import { ItemEditorScreen } from '../screens/item-editor/item-editor-screen';
import { OpenDrafts, OpenDraftsContext } from '../screens/item-editor/open-drafts';
import { PhotoViewerScreen } from '../screens/photo-viewer/photo-viewer-screen';
import { ItemListScreen } from '../screens/item-list/item-list-screen';
import { ListViewProvider } from '../screens/item-list/list-view';
import { PlanEditorScreen } from '../screens/plan-editor/plan-editor-screen';
import { PlanSetupScreen } from '../screens/plan-setup/plan-setup-screen';
import { EditProjectScreen } from '../screens/project-form/edit-project-screen';
import { NewProjectScreen } from '../screens/project-form/new-project-screen';
import { ProjectHomeScreen } from '../screens/project-home/project-home-screen';
import { ChooseProjectScreen } from '../screens/projects/choose-project-screen';
import { ReplacePlanScreen } from '../screens/replace-plan/replace-plan-screen';
import { ReadyReportsScreen } from '../screens/report/ready-reports-screen';
import { ReportScreen } from '../screens/report/report-screen';
import { ReportViewerScreen } from '../screens/report/report-viewer-screen';
import { SignScreen } from '../screens/report/sign-screen';
import { ReportedFixedScreen } from '../screens/returned-report/reported-fixed-screen';
import { ReturnedReportScreen } from '../screens/returned-report/returned-report-screen';
import type { Routes } from '../screens/routes';
import { SuggestionsScreen } from '../screens/settings/suggestions-screen';
import { EarlierPhotoScreen } from '../screens/visits/earlier-photo-screen';
import { NewVisitScreen } from '../screens/visits/new-visit-screen';
import { WalkScreen } from '../screens/visits/walk-screen';
import { useTheme } from '../ui/theme';
import { linking } from './addresses';
import { IncomingFiles } from './incoming-files';
import { Tabs } from './tabs';

const Stack = createNativeStackNavigator<Routes>();

/** A sideways drag on these screens pans or draws, and must not also go back. */
const PANNING = { gestureEnabled: false };

export function Navigation({ initialState }: { initialState?: InitialState }): ReactElement {
  const theme = useTheme();
  const base = useColorScheme() === 'dark' ? DarkTheme : DefaultTheme;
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
          <Stack.Screen name="NewProject" component={NewProjectScreen} />
          <Stack.Screen name="ChooseProject" component={ChooseProjectScreen} />
          <Stack.Screen name="ProjectHome" component={ProjectHomeScreen} />
          <Stack.Screen name="EditProject" component={EditProjectScreen} />
          <Stack.Screen name="PlanSetup" component={PlanSetupScreen} />
          <Stack.Screen name="ReplacePlan" component={ReplacePlanScreen} options={PANNING} />
          <Stack.Screen name="PlanEditor" component={PlanEditorScreen} options={PANNING} />
          <Stack.Screen name="ItemList" component={ItemListScreen} />
          <Stack.Screen name="ImportList" component={ImportListScreen} />
          <Stack.Screen
            name="ItemEditor"
            component={ItemEditorScreen}
            getId={({ params }) => params.itemId}
          />
          <Stack.Screen name="PhotoViewer" component={PhotoViewerScreen} options={PANNING} />
          <Stack.Screen name="EarlierPhoto" component={EarlierPhotoScreen} options={PANNING} />
          <Stack.Screen name="AddRooms" component={AddRoomsScreen} />
          <Stack.Screen name="Checklist" component={ChecklistScreen} />
          <Stack.Screen name="EditRoom" component={EditRoomScreen} />
          <Stack.Screen name="OverviewCamera" component={OverviewCameraScreen} options={PANNING} />
          <Stack.Screen name="OverviewPhoto" component={OverviewPhotoScreen} options={PANNING} />
          <Stack.Screen name="Readings" component={ReadingsScreen} />
          <Stack.Screen name="Room" component={RoomScreen} />
          <Stack.Screen name="RoomTemplate" component={RoomTemplateScreen} />
          <Stack.Screen name="RoomTemplates" component={RoomTemplatesScreen} />
          <Stack.Screen name="NewVisit" component={NewVisitScreen} />
          <Stack.Screen name="Walk" component={WalkScreen} />
          <Stack.Screen name="Report" component={ReportScreen} />
          <Stack.Screen name="ReadyReports" component={ReadyReportsScreen} />
          <Stack.Screen name="ReturnedReport" component={ReturnedReportScreen} />
          <Stack.Screen name="ReportedFixed" component={ReportedFixedScreen} />
          <Stack.Screen name="Sign" component={SignScreen} options={PANNING} />
          <Stack.Screen name="ReportViewer" component={ReportViewerScreen} />
          <Stack.Screen name="Suggestions" component={SuggestionsScreen} />
        </Stack.Navigator>
      </OpenDraftsContext>
      {ready && <IncomingFiles navigation={container} />}
    </NavigationContainer>
  );
}
