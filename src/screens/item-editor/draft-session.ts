import type { ItemDraft, ItemFields } from '../../domain/item';
import { hasChanges } from '../../domain/item-draft';
import { Listeners } from '../../domain/listeners';
import { MAX_PHOTOS_PER_ITEM, type Photo } from '../../domain/photo';
import { cancelled, Problem } from '../../domain/problem';
import type { PickedFile } from '../../platform/pickers/types';
import type { DraftActions } from '../../queries/item-drafts';

export interface DraftState {
  draft: ItemDraft;
  /** Photos that are picked and still being made. */
  arriving: number;
  /** Why the draft is not on disk, or null. */
  keepError: unknown;
}

/** One sitting at an item. It keeps the draft on disk as it changes, until it is saved or left. */
export class DraftSession {
  private state: DraftState;
  private readonly listeners = new Listeners();
  private imports: Promise<unknown> = Promise.resolve();
  /** Once true, nothing may write the draft again, or it would reopen at the next launch. */
  private ended = false;

  constructor(
    private readonly actions: DraftActions,
    private readonly saved: ItemDraft,
    draft: ItemDraft,
  ) {
    this.state = { draft, arriving: 0, keepError: null };
  }

  readonly getState = (): DraftState => this.state;

  readonly subscribe = this.listeners.subscribe;

  get unsaved(): boolean {
    return this.state.arriving > 0 || hasChanges(this.state.draft, this.saved);
  }

  get roomForPhotos(): number {
    return MAX_PHOTOS_PER_ITEM - this.state.draft.photos.length - this.state.arriving;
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
  async addPhotos(files: readonly PickedFile[]): Promise<void> {
    const taken = files.slice(0, this.roomForPhotos);
    for (const file of files.slice(taken.length)) file.release();
    this.set({ arriving: this.state.arriving + taken.length });

    const added = taken.map((file) => {
      const adding = this.imports.then(() => this.addPhoto(file));
      this.imports = adding.catch(() => {});
      return adding;
    });
    await Promise.all(added);
    if (taken.length < files.length) {
      const detail = `${files.length - taken.length} of those you chose could not be added.`;
      throw new Problem('bad-input', `Maximum ${MAX_PHOTOS_PER_ITEM} photos.`, detail);
    }
  }

  async save(): Promise<void> {
    const { arriving, draft } = this.state;
    await this.imports;
    // A photo failed, and `addPhotos` has said why. Leaving now would lose it unnoticed.
    if (this.state.draft.photos.length < draft.photos.length + arriving) {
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

  private async addPhoto(file: PickedFile): Promise<void> {
    const photo = await this.actions.makePhoto(file).finally(() => {
      this.set({ arriving: this.state.arriving - 1 });
    });
    if (this.ended) await this.actions.dropPhoto(photo);
    else await this.change({ photos: [...this.state.draft.photos, photo] });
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
