import type { Generated, Kysely } from 'kysely';
import type { Room, RoomOutline } from '../domain/checklist';
import type { Claim } from '../domain/claim';
import type { Logo } from '../domain/company';
import type { CalendarDay, Instant } from '../domain/dates';
import type { FileKey } from '../domain/file-key';
import { type Item, type ItemFields } from '../domain/item';
import type { Photo } from '../domain/photo';
import type { NewPlan } from '../domain/plan';
import { type ProjectKind, type Project } from '../domain/project';
import type { Reading } from '../domain/readings';
import type { ReportExport } from '../domain/report';
import type { Settings } from '../domain/settings';
import type { Shape } from '../domain/shape';
import type { Signature } from '../domain/signature';

export interface PlacementColumns {
  planId: string | null;
  x: number | null;
  y: number | null;
}

export type PhotoColumns = Omit<Photo, 'markup' | 'isAfter' | 'visitDay' | 'visitNumber'> & {
  markupJson: string | null;
  isAfter: 0 | 1;
};

/** The tables as the last migration leaves them. */
export interface Tables {
  files: { key: FileKey; referenceCount: number; isVerified: 0 | 1 };
  foundFiles: { fileKey: FileKey };
  settings: Settings & { id: 1 };
  projects: Omit<Project, 'inspectionDate' | 'preparedBy' | 'kind'> & {
    kind: Generated<ProjectKind>;
    lastItemNumber: Generated<number>;
    backedUpAt: Generated<Instant | null>;
  };
  suggestionEdits: { id: string; title: string; trade: string; isHidden: 0 | 1 };
  logos: Logo & { id: 1 };
  signatures: Omit<Signature, 'isOutdated'> & {
    sequence: Generated<number>;
    visitId: string;
    isOutdated: Generated<0 | 1>;
  };
  visits: {
    id: string;
    projectId: string;
    inspectionDate: CalendarDay;
    preparedBy: string;
    startedAt: Instant;
    number: Generated<number>;
    closedAt: Instant | null;
    closedName: string | null;
    closedAddress: string | null;
    closedClient: string | null;
    closedNotes: string | null;
    itemCount: Generated<number>;
    openCount: Generated<number>;
  };
  plans: { id: string; projectId: string; createdAt: Instant };
  planRevisions: Omit<NewPlan, 'sheet'> & {
    visitId: string;
    planId: string;
    sortOrder: number;
    tilesKey: Generated<FileKey | null>;
    sheetX: number;
    sheetY: number;
    sheetWidth: number;
    sheetHeight: number;
  };
  shapes: Shape & { visitId: string; planId: string };
  items: { id: string; projectId: string; number: number; createdAt: Instant };
  itemRecords: ItemFields &
    PlacementColumns & {
      visitId: string;
      itemId: string;
      number: number;
      foldedTrade: string;
      outcome: Item['outcome'];
      /** Also the `rejectedAt` of the claims that the outcome rejected. */
      outcomeAt: Instant | null;
      completedAt: Instant | null;
      updatedAt: Instant;
    };
  /** With the columns that `item-index.ts` derives. */
  itemIndex: { projectId: string; number: number };
  unindexedItems: { itemId: string };
  reopenings: {
    itemId: string;
    visitId: string;
    completedAt: Instant;
    reopenedAt: Instant;
    closingNote: string;
  };
  photos: PhotoColumns & { visitId: string; itemId: string; sortOrder: number };
  claims: Omit<Claim, 'isFixed'> & { sequence: Generated<number>; isFixed: 0 | 1 };
  drafts: PlacementColumns & {
    sequence: Generated<number>;
    itemId: string;
    visitId: string;
    fieldsJson: string;
  };
  draftPhotos: PhotoColumns & { itemId: string; sortOrder: number };
  checklistRooms: Omit<Room, 'parts' | 'photos'> & { visitId: string; sortOrder: number };
  checklistParts: {
    visitId: string;
    roomId: string;
    name: string;
    faults: string | null;
    sortOrder: number;
  };
  readings: Reading & { visitId: string; sortOrder: number };
  overviewPhotos: Omit<PhotoColumns, 'isAfter'> & {
    sequence: Generated<number>;
    visitId: string;
    roomId: string | null;
  };
  roomTemplates: RoomOutline & { id: string; isHidden: 0 | 1 };
  reportExports: Omit<ReportExport, 'includedComplete'> & {
    sequence: Generated<number>;
    includedComplete: 0 | 1;
  };
}

export type Db = Kysely<Tables>;

/** What an action that writes is given: its transaction, and one moment for all that it dates. */
export interface Change {
  db: Db;
  now: Instant;
  newId: () => string;
}
