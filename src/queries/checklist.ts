import type { Checklist, Part, RoomOutline } from '../domain/checklist';
import type { Markup } from '../domain/markup';
import type { NewReading } from '../domain/readings';
import type { CheckedItem, Verdict } from '../domain/room-answers';
import { roomStates, type RoomState } from '../domain/room-states';
import { useChange, useDeletion, useStored } from './stored';
import { useStops } from './visits';

export function useChecklist(projectId: string): Checklist | null | undefined {
  return useStored(['checklist', projectId], (store) => store.getChecklist(projectId));
}

export function useRoomStates(projectId: string): RoomState[] {
  return roomStates(useChecklist(projectId)?.rooms ?? [], useStops(projectId) ?? []);
}

export function useCheckedItems(projectId: string, roomName: string): CheckedItem[] | undefined {
  return useStored(['checked items', projectId, roomName], (store) =>
    store.listCheckedItems(projectId, roomName),
  );
}

interface ChecklistActions {
  addRooms(outlines: RoomOutline[]): Promise<void>;
  addReading(reading: NewReading): Promise<void>;
  setReading(id: string, value: string): Promise<void>;
  deleteReading(id: string): Promise<void>;
  markPhoto(id: string, markup: Markup): Promise<void>;
  deletePhoto(id: string): Promise<void>;
}

export function useChecklistActions(projectId: string): ChecklistActions {
  const change = useChange();
  const deletion = useDeletion();
  return {
    addRooms: (outlines) => change((store) => store.addRooms(projectId, outlines)),
    addReading: (reading) => change((store) => store.addReading(projectId, reading)),
    setReading: (id, value) => change((store) => store.setReading(projectId, id, value)),
    deleteReading: (id) => deletion((store) => store.deleteReading(projectId, id)),
    markPhoto: (id, markup) => change((store) => store.markOverviewPhoto(projectId, id, markup)),
    deletePhoto: (id) => deletion((store) => store.deleteOverviewPhoto(projectId, id)),
  };
}

interface RoomActions {
  answer(part: Part): Promise<void>;
  /** Resolves with a function that undoes it. */
  answerRest(verdict: Verdict): Promise<() => Promise<void>>;
  setNote(note: string): Promise<void>;
  edit(outline: RoomOutline): Promise<void>;
  move(step: -1 | 1): Promise<void>;
  remove(): Promise<void>;
}

export function useRoomActions(projectId: string, id: string): RoomActions {
  const change = useChange();
  const deletion = useDeletion();
  return {
    answer: (part) => change((store) => store.answerParts(projectId, id, [part])),
    async answerRest(verdict) {
      const answers = await change((store) => store.answerRest(projectId, id, verdict));
      return () => change((store) => store.takeBackRest(projectId, id, answers));
    },
    setNote: (note) => change((store) => store.setRoomNote(projectId, id, note)),
    edit: (outline) => change((store) => store.editRoom(projectId, id, outline)),
    move: (step) => change((store) => store.moveRoom(projectId, id, step)),
    remove: () => deletion((store) => store.deleteRoom(projectId, id)),
  };
}
