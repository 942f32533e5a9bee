import { useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

type InProject = { projectId: string };

export type Routes = {
  Tabs: undefined;
  NewProject: undefined;
  ChooseProject: undefined;
  Suggestions: undefined;
  RoomTemplates: undefined;
  /** Without a name, it is a new one. */
  RoomTemplate: { name: string } | undefined;
  ProjectHome: InProject;
  EditProject: InProject;
  PlanSetup: InProject;
  ReplacePlan: InProject & { planId: string };
  /** `show` centres on an item's pin. `place` waits for a tap to pin an item, and `copyOf` to duplicate one. */
  PlanEditor: InProject & {
    planId: string;
    show?: string;
    place?: string;
    copyOf?: string;
    mode?: 'sketch';
  };
  ItemList: InProject;
  ImportList: InProject;
  /** `isNew` starts an item, pinned at `x`, `y` if there is a `planId`. `resumed` is set at launch. */
  ItemEditor: InProject & {
    itemId: string;
    isNew?: true;
    resumed?: true;
    copyOf?: string;
    /** Opens on the camera. */
    camera?: true;
    /** What a new item from a room's checklist starts with. */
    roomId?: string;
    title?: string;
    locationNote?: string;
    planId?: string;
    x?: number;
    y?: number;
  };
  PhotoViewer: InProject & { itemId: string; photoId: string };
  EarlierPhoto: InProject & { itemId: string; photoId: string };
  Checklist: InProject;
  AddRooms: InProject;
  Room: InProject & { roomId: string };
  EditRoom: InProject & { roomId: string };
  Readings: InProject;
  /** Without a room, these two are for the meters, keys and alarms. */
  OverviewCamera: InProject & { roomId?: string };
  OverviewPhoto: InProject & { roomId?: string; photoId: string };
  NewVisit: InProject;
  Walk: InProject;
  /** `visitId` is that of a closed visit. */
  Report: InProject & { visitId?: string };
  /** `ids` are those of exports, joined by commas. */
  ReadyReports: InProject & { ids: string };
  Sign: InProject & { party?: string };
  ReturnedReport: InProject & { readingId: string };
  ReportedFixed: InProject;
  ReportViewer: InProject & { fileKey: string; fileName: string };
};

/** A screen that opens above the tabs. */
export type StackedName = Exclude<keyof Routes, 'Tabs'>;

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

export function useAppNavigation(): NativeStackNavigationProp<Routes> {
  return useNavigation();
}

/**
 * Replaces this screen with a project's home, and opens another over it. The two steps are
 * apart so that a browser's history gets an entry for each.
 */
export function goIntoProject(
  navigation: Pick<NativeStackNavigationProp<Routes>, 'replace' | 'push'>,
  projectId: string,
  screen: 'PlanSetup' | 'Checklist',
): void {
  navigation.replace('ProjectHome', { projectId });
  setTimeout(() => navigation.push(screen, { projectId }));
}
