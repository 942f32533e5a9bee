import type { Logo } from '../domain/company';
import type { FileKey, NewFileKey } from '../domain/file-key';
import { filesOfPhoto, type Photo } from '../domain/photo';
import type { NewPlan, PagePictures, StoredPage } from '../domain/plan';
import type { OpenDatabase, SqlConnection } from '../platform/database/types';
import type { FileStore } from '../platform/files/types';
import { ActionQueue } from './action-queue';
import { addItems, listLikenesses } from './add-items';
import { addArchive, getArchive, markBackedUp } from './archive';
import {
  addOverviewPhoto,
  deleteOverviewPhoto,
  markOverviewPhoto,
} from './checklist/overview-photos';
import { getChecklist, listCheckedItems } from './checklist/queries';
import { addReading, deleteReading, setReading } from './checklist/readings';
import {
  addRooms,
  answerParts,
  deleteRoom,
  editRoom,
  moveRoom,
  setRoomNote,
} from './checklist/rooms';
import { answerRest, takeBackRest } from './checklist/rest-of-room';
import { editTemplates, listTemplates, resetTemplates } from './checklist/templates';
import {
  acceptClaims,
  listClaimedItems,
  listClaims,
  listProjectClaims,
  rejectClaims,
  restoreClaims,
} from './claims';
import { deleteAllData } from './delete-all';
import { discardDraft, getDraft, latestDraft, saveDraft } from './drafts';
import { listStops } from './earlier-visits';
import { editItems, restoreItems } from './edit-items';
import {
  setOutcome,
  deleteItem,
  placeItem,
  restoreItemStatus,
  saveItem,
  setItemStatus,
} from './item-changes';
import { getHistory } from './item-history';
import { getFirstDueDate, listHiddenPins, listItemIds, listItems } from './item-list';
import { getItem, listPins, listTrades } from './item-queries';
import { kyselyOn } from './kysely-driver';
import { getLogo, setLogo } from './logo';
import { migrate } from './migrate';
import { MIGRATIONS } from './migrations/migrations';
import { developShot, listShots } from './photos';
import { getPagePictures, listUndrawnPages, setPagePictures } from './plan-pages';
import { listDraftPins, replacePlan } from './plan-revisions';
import {
  addPlan,
  addPlans,
  deletePlan,
  filesOfPlan,
  getPlan,
  listPlans,
  renamePlan,
  reorderPlans,
  setTiles,
} from './plans';
import { createProject, deleteProject, getProject, listProjects, updateProject } from './projects';
import {
  addExport,
  deleteExport,
  listExportNames,
  listExports,
  snapshot,
  type NewExport,
} from './reports';
import { getSettings, saveSettings } from './settings';
import { changeSketch, listShapes } from './sketches';
import { addSignature, deleteSignature, listSignatures } from './signatures';
import { editSuggestions, getSuggestions, latestLocation, resetSuggestions } from './suggestions';
import { sweep } from './sweep';
import type { Change, Db } from './tables';
import { startVisit } from './visit-changes';
import { listVisits } from './visits';

export interface StoreParts {
  openDatabase: OpenDatabase;
  files: FileStore;
  now: () => Date;
  newId: () => string;
}

function storeOn(connection: SqlConnection, queue: ActionQueue, { files, now, newId }: StoreParts) {
  const namedInThisRun = new Set<FileKey>();

  const newFileKey: NewFileKey = (extension) => {
    const key = `${newId()}.${extension}`;
    namedInThisRun.add(key);
    return key;
  };

  function reads<Args extends unknown[], Result>(
    query: (db: Db, ...args: Args) => Promise<Result>,
  ) {
    return (...args: Args) => queue.read((db) => query(db, ...args));
  }

  function writes<Args extends unknown[], Result>(
    action: (change: Change, ...args: Args) => Promise<Result>,
  ) {
    return (...args: Args) =>
      queue.write((db) => action({ db, now: now().toISOString(), newId }, ...args));
  }

  function discarding(keys: FileKey[]) {
    return async (error: unknown): Promise<never> => {
      await queue.discard(keys).catch(() => {});
      throw error;
    };
  }

  return {
    listProjects: reads(listProjects),
    getProject: reads(getProject),
    createProject: writes(createProject),
    updateProject: writes(updateProject),
    deleteProject: writes(deleteProject),

    listVisits: reads(listVisits),
    startVisit: writes(startVisit),
    listStops: reads(listStops),
    setOutcome: writes(setOutcome),
    getHistory: reads(getHistory),

    listPlans: reads(listPlans),
    getPlan: reads(getPlan),
    addPlan: (projectId: string, plan: NewPlan) =>
      writes(addPlan)(projectId, plan).catch(discarding(filesOfPlan(plan))),
    addPlans: (projectId: string, plans: readonly NewPlan[]) =>
      writes(addPlans)(projectId, plans).catch(discarding(plans.flatMap(filesOfPlan))),
    listUndrawnPages: reads(listUndrawnPages),
    getPagePictures: reads(getPagePictures),
    setPagePictures: (page: StoredPage, pictures: PagePictures) =>
      writes(setPagePictures)(page, pictures).finally(() =>
        queue.discard([pictures.pictureKey, pictures.thumbnailKey]).catch(() => {}),
      ),
    setTiles: (pictureKey: FileKey, tilesKey: FileKey) =>
      writes(setTiles)(pictureKey, tilesKey).finally(() =>
        queue.discard([tilesKey]).catch(() => {}),
      ),
    listDraftPins: reads(listDraftPins),
    replacePlan: writes(replacePlan),
    renamePlan: writes(renamePlan),
    reorderPlans: writes(reorderPlans),
    deletePlan: writes(deletePlan),
    listShapes: reads(listShapes),
    changeSketch: writes(changeSketch),

    listItems: reads(listItems),
    listItemIds: reads(listItemIds),
    listHiddenPins: reads(listHiddenPins),
    getFirstDueDate: reads(getFirstDueDate),
    listTrades: reads(listTrades),
    listPins: reads(listPins),
    getItem: reads(getItem),
    saveItem: writes(saveItem),
    addItems: writes(addItems),
    listLikenesses: reads(listLikenesses),
    setItemStatus: writes(setItemStatus),
    restoreItemStatus: writes(restoreItemStatus),
    editItems: writes(editItems),
    restoreItems: writes(restoreItems),
    placeItem: writes(placeItem),
    deleteItem: writes(deleteItem),
    listShots: reads(listShots),
    developShot: (shotKey: FileKey, photo: Photo) =>
      writes(developShot)(shotKey, photo).finally(() =>
        queue.discard(filesOfPhoto(photo)).catch(() => {}),
      ),

    listClaims: reads(listClaims),
    listProjectClaims: reads(listProjectClaims),
    listClaimedItems: reads(listClaimedItems),
    acceptClaims: writes(acceptClaims),
    rejectClaims: writes(rejectClaims),
    restoreClaims: writes(restoreClaims),

    getChecklist: reads(getChecklist),
    listCheckedItems: reads(listCheckedItems),
    addRooms: writes(addRooms),
    editRoom: writes(editRoom),
    moveRoom: writes(moveRoom),
    deleteRoom: writes(deleteRoom),
    setRoomNote: writes(setRoomNote),
    answerParts: writes(answerParts),
    answerRest: writes(answerRest),
    takeBackRest: writes(takeBackRest),
    addReading: writes(addReading),
    setReading: writes(setReading),
    deleteReading: writes(deleteReading),
    addOverviewPhoto: (projectId: string, roomId: string | null, photo: Photo) =>
      writes(addOverviewPhoto)(projectId, roomId, photo).catch(discarding(filesOfPhoto(photo))),
    markOverviewPhoto: writes(markOverviewPhoto),
    deleteOverviewPhoto: writes(deleteOverviewPhoto),
    listTemplates: reads(listTemplates),
    editTemplates: writes(editTemplates),
    resetTemplates: writes(resetTemplates),

    getDraft: reads(getDraft),
    latestDraft: reads(latestDraft),
    saveDraft: writes(saveDraft),
    discardDraft: writes(discardDraft),

    snapshot: reads(snapshot),
    listExports: reads(listExports),
    listExportNames: reads(listExportNames),
    addExport: (report: NewExport) => writes(addExport)(report).catch(discarding([report.fileKey])),
    deleteExport: writes(deleteExport),
    listSignatures: reads(listSignatures),
    addSignature: writes(addSignature),
    deleteSignature: writes(deleteSignature),

    getArchive: reads(getArchive),
    addArchive: writes(addArchive),
    markBackedUp: writes(markBackedUp),

    getSettings: reads(getSettings),
    saveSettings: writes(saveSettings),
    getSuggestions: reads(getSuggestions),
    editSuggestions: writes(editSuggestions),
    resetSuggestions: writes(resetSuggestions),
    latestLocation: reads(latestLocation),
    getLogo: reads(getLogo),
    setLogo: (logo: Logo | null) =>
      writes(setLogo)(logo).catch(discarding(logo ? [logo.fileKey] : [])),
    deleteAllData: () => deleteAllData(queue, files),

    newId,
    newFileKey,
    discardFiles: (keys: readonly FileKey[]) => queue.discard(keys),
    /** Lists every file, so call it once the first screen is showing. */
    sweep: () => sweep(queue, files, namedInThisRun),
    close: () => queue.read(() => connection.close()),
  };
}

export type Store = ReturnType<typeof storeOn>;

export async function openStore(parts: StoreParts): Promise<Store> {
  const connection = await parts.openDatabase();
  const db = kyselyOn(connection);
  try {
    await migrate(db, parts.files, MIGRATIONS);
  } catch (error) {
    await connection.close();
    throw error;
  }
  return storeOn(connection, new ActionQueue(db, parts.files), parts);
}
