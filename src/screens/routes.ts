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
    planId?: string;
    x?: number;
    y?: number;
  };
  PhotoViewer: InProject & { itemId: string; photoId: string };
  NewVisit: InProject;
  Walk: InProject;
  /** `visitId` is that of a closed visit. */
  Report: InProject & { visitId?: string };
  /** `ids` are those of exports, joined by commas. */
  ReadyReports: InProject & { ids: string };
  Sign: InProject;
  ReturnedReport: InProject & { readingId: string };
  ReportedFixed: InProject;
  ReportViewer: InProject & { fileKey: string; fileName: string };
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

export function useAppNavigation(): NativeStackNavigationProp<Routes> {
  return useNavigation();
}

/**
 * Replaces this screen with a project's home, and opens Plan Setup over it. The two steps are
 * apart so that a browser's history gets an entry for each.
 */
export function goToPlanSetup(
  navigation: Pick<NativeStackNavigationProp<Routes>, 'replace' | 'push'>,
  projectId: string,
): void {
  navigation.replace('ProjectHome', { projectId });
  setTimeout(() => navigation.push('PlanSetup', { projectId }));
}
