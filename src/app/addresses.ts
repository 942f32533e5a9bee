import {
  getPathFromState,
  getStateFromPath,
  type InitialState,
  type LinkingOptions,
} from '@react-navigation/native';
import { Platform } from 'react-native';
import type { ItemDraft } from '../domain/item';
import type { Routes, StackedName } from '../screens/routes';

const project = 'projects/:projectId';

const config = {
  screens: {
    Tabs: { path: '', screens: { Projects: '', Settings: 'settings' } },
    NewProject: 'new-project',
    ChooseProject: 'choose-project',
    Suggestions: 'settings/suggestions',
    RoomTemplates: 'settings/rooms',
    RoomTemplate: 'settings/rooms/edit',
    ProjectHome: project,
    EditProject: `${project}/edit`,
    PlanSetup: `${project}/add-plan`,
    PlanEditor: `${project}/plans/:planId`,
    ReplacePlan: `${project}/plans/:planId/replace`,
    ItemList: `${project}/items`,
    ImportList: `${project}/import-list`,
    ItemEditor: { path: `${project}/items/:itemId`, parse: { x: Number, y: Number } },
    PhotoViewer: `${project}/items/:itemId/photos/:photoId`,
    EarlierPhoto: `${project}/items/:itemId/earlier/:photoId`,
    Checklist: `${project}/checklist`,
    AddRooms: `${project}/checklist/add`,
    Room: `${project}/checklist/rooms/:roomId`,
    EditRoom: `${project}/checklist/rooms/:roomId/edit`,
    Readings: `${project}/checklist/readings`,
    OverviewCamera: `${project}/checklist/camera`,
    OverviewPhoto: `${project}/checklist/photos/:photoId`,
    NewVisit: `${project}/new-visit`,
    Walk: `${project}/walk`,
    Report: `${project}/report`,
    ReadyReports: `${project}/report/ready`,
    Sign: `${project}/report/sign`,
    ReturnedReport: `${project}/returned/:readingId`,
    ReportedFixed: `${project}/reported-fixed`,
    ReportViewer: `${project}/report/:fileKey`,
  },
} satisfies { screens: Record<keyof Routes, unknown> };

export const STACKED_NAMES = Object.keys(config.screens).filter(
  (name) => name !== 'Tabs',
) as StackedName[];

interface Place {
  name: string;
  params?: object;
}

/** A screen with those that lead to it, so that Back works after a launch or a reload. */
function stackTo(place: Place): Place[] {
  const { projectId, itemId, planId, roomId } = (place.params ?? {}) as Partial<
    Routes['ItemEditor']
  >;
  const report = { name: 'Report', params: { projectId } };
  const checklist = { name: 'Checklist', params: { projectId } };
  const room = { name: roomId ? 'Room' : 'Readings', params: { projectId, roomId } };
  const parents: Partial<Record<string, Place>> = {
    ProjectHome: { name: 'Tabs' },
    ItemEditor: planId
      ? { name: 'PlanEditor', params: { projectId, planId } }
      : roomId
        ? room
        : { name: 'ItemList', params: { projectId } },
    ImportList: { name: 'ItemList', params: { projectId } },
    PhotoViewer: { name: 'ItemEditor', params: { projectId, itemId } },
    EarlierPhoto: { name: 'ItemEditor', params: { projectId, itemId } },
    RoomTemplate: { name: 'RoomTemplates' },
    AddRooms: checklist,
    Room: checklist,
    Readings: checklist,
    EditRoom: room,
    OverviewCamera: room,
    OverviewPhoto: room,
    ReportViewer: report,
    ReadyReports: report,
    Sign: report,
  };
  if (place.name === 'Tabs') return [place];
  const home = projectId ? { name: 'ProjectHome', params: { projectId } } : { name: 'Tabs' };
  return [...stackTo(parents[place.name] ?? home), place];
}

/** The unfinished item if there is one, and otherwise Projects. */
export function launchState(draft: ItemDraft | null): InitialState {
  if (!draft) return { routes: [{ name: 'Tabs' }] };
  const { projectId, itemId, placement } = draft;
  const params = { projectId, itemId, planId: placement?.planId, resumed: true };
  return { routes: stackTo({ name: 'ItemEditor', params }) };
}

/**
 * A screen's address is the page's query, as in `/?/projects/abc`, so that any static host serves
 * it, from any folder. On a phone, links carry files and not screens.
 */
export const linking: LinkingOptions<Routes> = {
  enabled: Platform.OS === 'web',
  prefixes: [],
  getStateFromPath(address) {
    const path = /\?(\/.*)/.exec(address)?.[1] ?? '/';
    // `path` would be written back to the address bar as it is, without the query's mark.
    const { path: _path, ...place } = getStateFromPath(path, config)?.routes[0] ?? { name: 'Tabs' };
    return { routes: stackTo(place) };
  },
  getPathFromState(state) {
    const path = getPathFromState(state, config);
    return path === '/' ? location.pathname : `${location.pathname}?${path}`;
  },
};
