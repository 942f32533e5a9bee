import type { NewPlan } from '../domain/plan';
import { NO_ROOMS, type RoomMap } from '../domain/rooms/room-map';
import { Shared, type Share } from '../domain/shared';
import { openPlanDetail, type PlanDetail } from '../media/plan-detail';
import type { MediaTools } from '../media/tools';
import type { HeldUri } from '../platform/files/types';

type SheetFile = Pick<NewPlan, 'fileKey' | 'pdfPage'>;

const idOf = ({ fileKey, pdfPage }: SheetFile): string => `${fileKey} ${pdfPage}`;

/** Opens a plan's file once for all who draw it or look for its rooms, since that is the slow part. */
export class PlanSheets {
  private readonly details = new Shared<string, PlanDetail>((detail) => detail.close());
  /** A stored file never changes, so these are never out of date. */
  private readonly rooms = new Map<string, RoomMap>();
  private readonly previews = new Map<string, HeldUri>();
  private showing = Promise.resolve();

  constructor(private readonly media: MediaTools) {}

  hold(file: SheetFile): Share<PlanDetail> {
    return this.details.hold(idOf(file), () =>
      this.showing.then(() => openPlanDetail(file.fileKey!, file.pdfPage, this.media)),
    );
  }

  async roomsOf(file: SheetFile, unwanted?: AbortSignal): Promise<RoomMap> {
    const id = idOf(file);
    if (file.pdfPage !== null && !this.rooms.has(id)) {
      const { value: detail, release } = this.hold(file);
      try {
        const { findRooms } = await detail;
        while (!this.rooms.has(id) && !unwanted?.aborted) {
          const found = await findRooms();
          if (found) this.rooms.set(id, found);
        }
      } finally {
        release();
      }
    }
    return this.rooms.get(id) ?? NO_ROOMS;
  }

  /** Passes what an import drew to the screen that opens next. No file is opened until it shows. */
  leavePreview(file: SheetFile, preview: HeldUri, showing: Promise<void>): void {
    this.showing = showing;
    this.takePreview(file)?.release();
    this.previews.set(idOf(file), preview);
  }

  /** Whoever takes it releases it. */
  takePreview(file: SheetFile): HeldUri | undefined {
    const preview = this.previews.get(idOf(file));
    this.previews.delete(idOf(file));
    return preview;
  }
}
