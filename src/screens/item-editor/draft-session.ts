import type { ItemDraft, ItemFields } from '../../domain/item';
import { hasChanges } from '../../domain/item-draft';
import { Listeners } from '../../domain/listeners';
import type { Markup } from '../../domain/markup';
import { photosOf, MAX_PHOTOS_PER_ITEM, type Photo } from '../../domain/photo';
import { cancelled, Problem } from '../../domain/problem';
import { Turns } from '../../domain/turns';
import type { Shutter } from '../../platform/camera/types';
import type { PickedFile } from '../../platform/pickers/types';
import type { DraftActions } from '../../queries/item-drafts';

export interface DraftState {
  draft: ItemDraft;
  /** For each photo that is picked and still being made, whether it is an after-photo. */
  arriving: readonly boolean[];
  /** Why the draft is not on disk, or null. */
  keepError: unknown;
}

/** One sitting at an item. It keeps the draft on disk as it changes, until it is saved or left. */
export class DraftSession {
  private state: DraftState;
  private readonly listeners = new Listeners();
  private readonly shutter = new Turns();
  private imports: Promise<unknown> = Promise.resolve();
  private filling: Promise<void> | undefined;
  /** Once true, nothing may write the draft again, or it would reopen at the next launch. */
  private ended = false;

  constructor(
    private readonly actions: DraftActions,
    private saved: ItemDraft,
    draft: ItemDraft,
  ) {
    this.state = { draft, arriving: [], keepError: null };
  }

  readonly getState = (): DraftState => this.state;

  readonly subscribe = this.listeners.subscribe;

  get unsaved(): boolean {
    return this.state.arriving.length > 0 || hasChanges(this.state.draft, this.saved);
  }

  /** The photos of the defect, or of its repair. */
  stage(isAfter: boolean): { photos: Photo[]; arriving: number; room: number } {
    const photos = photosOf(this.state.draft.photos, isAfter);
    const arriving = this.state.arriving.filter((stage) => stage === isAfter).length;
    return { photos, arriving, room: MAX_PHOTOS_PER_ITEM - photos.length - arriving };
  }

  /** Never rejects: a failure shows in the state, and the form carries on. */
  async keep(): Promise<void> {
    if (this.ended) return;
    const keepError = await this.actions.keep(this.state.draft).then(
      () => null,
      (error: unknown) => error,
    );
    if (keepError !== this.state.keepError) this.set({ keepError });
  }

  change(changes: { fields?: ItemFields; photos?: Photo[] }): Promise<void> {
    this.set({ draft: { ...this.state.draft, ...changes } });
    return this.keep();
  }

  /** Adds every photo that can be used, in order, and then rejects if one could not. */
  async addPhotos(files: readonly PickedFile[], isAfter = false): Promise<void> {
    const taken = files.slice(0, this.stage(isAfter).room);
    for (const file of files.slice(taken.length)) file.release();
    await Promise.all(
      taken.map((file) => this.enqueue(() => this.actions.makePhoto(file), isAfter)),
    );
    if (taken.length < files.length) {
      const detail = `${files.length - taken.length} of those you chose could not be added.`;
      throw new Problem('bad-input', `Maximum ${MAX_PHOTOS_PER_ITEM} photos.`, detail);
    }
  }

  /** Counted from the press of the shutter, so that a quick Save does not leave it behind. */
  async addShot(shoot: Shutter['shoot'], isAfter: boolean): Promise<void> {
    if (this.stage(isAfter).room <= 0) return;
    // It does not wait for the photos before it, by when the camera may point elsewhere.
    const shot = this.shutter.take(() => this.actions.keepShot(shoot));
    await Promise.all([shot, this.enqueue(() => shot, isAfter)]);
  }

  markPhoto(id: string, markup: Markup): Promise<void> {
    const isBlank = markup.marks.length === 0 && markup.caption === '';
    const photos = this.state.draft.photos.map((photo) =>
      photo.id === id ? { ...photo, markup: isBlank ? undefined : markup } : photo,
    );
    return this.change({ photos });
  }

  /** What the app fills in by itself is no change of the user's, to be asked about on leaving. */
  assume(fields: Partial<ItemFields>): void {
    this.saved = { ...this.saved, fields: { ...this.saved.fields, ...fields } };
  }

  /** A quick Save waits for what the app is still filling in. That must never reject. */
  holdSaveFor(filling: Promise<void>): void {
    this.filling = filling;
  }

  /** Resolves once every photo that is on its way has arrived or failed. */
  async arrived(): Promise<void> {
    await this.imports;
  }

  async save(): Promise<void> {
    const { arriving, draft } = this.state;
    await Promise.all([this.imports, this.filling]);
    // A photo failed, and `addPhotos` has said why. Leaving now would lose it unnoticed.
    if (this.state.draft.photos.length < draft.photos.length + arriving.length) {
      throw cancelled();
    }
    await this.endWith(() => this.actions.save(this.state.draft));
  }

  deleteItem(): Promise<void> {
    return this.endWith(() => this.actions.deleteItem(this.saved.itemId));
  }

  async discard(): Promise<void> {
    if (!this.ended) await this.endWith(() => this.actions.discard(this.saved.itemId));
  }

  private enqueue(make: () => Promise<Photo>, isAfter: boolean): Promise<void> {
    this.set({ arriving: [...this.state.arriving, isAfter] });
    const adding = this.imports.then(() => this.addPhoto(make, isAfter));
    this.imports = adding.catch(() => {});
    return adding;
  }

  private async addPhoto(make: () => Promise<Photo>, isAfter: boolean): Promise<void> {
    const photo = await make().finally(() => {
      this.set({ arriving: this.state.arriving.slice(1) });
    });
    if (this.ended) await this.actions.dropPhoto(photo);
    else
      await this.change({
        photos: [...this.state.draft.photos, isAfter ? { ...photo, isAfter } : photo],
      });
  }

  private async endWith(action: () => Promise<unknown>): Promise<void> {
    this.ended = true;
    try {
      await action();
    } catch (error) {
      this.ended = false;
      throw error;
    }
  }

  private set(changes: Partial<DraftState>): void {
    this.state = { ...this.state, ...changes };
    this.listeners.notify();
  }
}
