import { isShot } from '../domain/photo';
import type { MediaTools } from '../media/tools';
import type { Store } from '../storage/store';

/** Makes the three sizes of saved camera shots, in the background. */
export class Darkroom {
  private working: Promise<void> = Promise.resolve();

  constructor(
    private readonly store: Store,
    private readonly media: MediaTools,
  ) {}

  /** Resolves with whether any photo changed. A shot that fails stays a photo, and is tried again. */
  develop(): Promise<boolean> {
    const developing = this.working.then(() => this.developAll()).catch(() => false);
    this.working = developing.then(() => {});
    return developing;
  }

  /** Developing removes a shot's file, so whatever would hold on to its key waits for that. */
  patientStore(): Store {
    const { store } = this;
    return {
      ...store,
      snapshot: (...which) => this.working.then(() => store.snapshot(...which)),
      getArchive: (id) => this.working.then(() => store.getArchive(id)),
      getItem: async (id) => {
        const item = await store.getItem(id);
        return item?.photos.some(isShot) ? this.working.then(() => store.getItem(id)) : item;
      },
    };
  }

  private async developAll(): Promise<boolean> {
    const keys = await this.store.listShots();
    for (const key of keys) await this.developOne(key).catch(() => {});
    return keys.length > 0;
  }

  private async developOne(key: string): Promise<void> {
    const { importPhoto } = await import('../media/photo');
    const { photoQuality } = await this.store.getSettings();
    const file = { ...(await this.media.files.open(key)), name: key };
    await this.store.developShot(key, await importPhoto(file, photoQuality, this.media));
  }
}
