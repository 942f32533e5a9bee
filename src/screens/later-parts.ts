import type { ComponentType } from 'react';
import { AddRoomsScreen } from './checklist/add-rooms-screen';
import { ChecklistScreen } from './checklist/checklist-screen';
import { EditRoomScreen } from './checklist/edit-room-screen';
import { OverviewCameraScreen } from './checklist/overview-camera-screen';
import { OverviewPhotoScreen } from './checklist/overview-photo-screen';
import { ReadingsScreen } from './checklist/readings-screen';
import { RoomScreen } from './checklist/room-screen';
import { RoomTemplateScreen } from './checklist/room-template-screen';
import { RoomTemplatesScreen } from './checklist/room-templates-screen';
import { ImportListScreen } from './import-list/import-list-screen';
import { ItemEditorScreen } from './item-editor/item-editor-screen';
import { PhotoViewerScreen } from './photo-viewer/photo-viewer-screen';
import { ItemListScreen } from './item-list/item-list-screen';
import { PlanEditorScreen } from './plan-editor/plan-editor-screen';
import { PlanSetupScreen } from './plan-setup/plan-setup-screen';
import { EditProjectScreen } from './project-form/edit-project-screen';
import { NewProjectScreen } from './project-form/new-project-screen';
import { ProjectHomeScreen } from './project-home/project-home-screen';
import { ChooseProjectScreen } from './projects/choose-project-screen';
import { ReplacePlanScreen } from './replace-plan/replace-plan-screen';
import { ReadyReportsScreen } from './report/ready-reports-screen';
import { ReportScreen } from './report/report-screen';
import { ReportViewerScreen } from './report/report-viewer-screen';
import { SignScreen } from './report/sign-screen';
import { ReportedFixedScreen } from './returned-report/reported-fixed-screen';
import { ReturnedReportScreen } from './returned-report/returned-report-screen';
import { SuggestionsScreen } from './settings/suggestions-screen';
import { EarlierPhotoScreen } from './visits/earlier-photo-screen';
import { NewVisitScreen } from './visits/new-visit-screen';
import { WalkScreen } from './visits/walk-screen';
import type { ScreenProps, StackedName } from './routes';

export { GestureHandlerRootView } from 'react-native-gesture-handler';
export { ProjectList } from './projects/project-list';

export const SCREENS: { [Name in StackedName]: ComponentType<ScreenProps<Name>> } = {
  AddRooms: AddRoomsScreen,
  Checklist: ChecklistScreen,
  ChooseProject: ChooseProjectScreen,
  EarlierPhoto: EarlierPhotoScreen,
  EditProject: EditProjectScreen,
  EditRoom: EditRoomScreen,
  ImportList: ImportListScreen,
  ItemEditor: ItemEditorScreen,
  ItemList: ItemListScreen,
  NewProject: NewProjectScreen,
  NewVisit: NewVisitScreen,
  OverviewCamera: OverviewCameraScreen,
  OverviewPhoto: OverviewPhotoScreen,
  PhotoViewer: PhotoViewerScreen,
  PlanEditor: PlanEditorScreen,
  PlanSetup: PlanSetupScreen,
  ProjectHome: ProjectHomeScreen,
  Readings: ReadingsScreen,
  ReadyReports: ReadyReportsScreen,
  ReplacePlan: ReplacePlanScreen,
  Report: ReportScreen,
  ReportViewer: ReportViewerScreen,
  ReportedFixed: ReportedFixedScreen,
  ReturnedReport: ReturnedReportScreen,
  Room: RoomScreen,
  RoomTemplate: RoomTemplateScreen,
  RoomTemplates: RoomTemplatesScreen,
  Sign: SignScreen,
  Suggestions: SuggestionsScreen,
  Walk: WalkScreen,
};
